import { createContext, use, useEffect, useState } from 'react';
import type { Data } from '.';
import type { Queries, QueryValue } from './queries';

export const DataContext = createContext<Data | null>(null);

export function useData() {
  const data = use(DataContext);
  if (!data) throw new Error('useData needs a DataContext above it');
  return data;
}

export type QueryState<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'error'; value?: undefined; retry: () => void }
  | { status: 'ready'; value: Value };

/**
 * Reads a query, and again after every write and sync. When the arguments change, the old value
 * stays until the new one is there, so that a list does not blink.
 */
export function useQuery<Name extends keyof Queries>(
  name: Name,
  ...args: Parameters<Queries[Name]>
) {
  type Value = QueryValue<Name>;
  const data = useData();
  const [state, setState] = useState<QueryState<Value>>({ status: 'loading' });
  const argsText = JSON.stringify(args);

  useEffect(() => {
    const query = data.queries[name] as (...args: unknown[]) => Promise<Value>;
    let wanted = true;
    let shown: string | undefined;

    const show = (value: Value) => {
      const text = JSON.stringify(value);
      if (wanted && text !== shown) setState({ status: 'ready', value });
      shown = text;
    };
    const fail = () => {
      // A failed refresh must not take away a form that the parent is typing in.
      if (wanted && shown === undefined) setState({ status: 'error', retry: read });
    };
    const read = () => void query(...(JSON.parse(argsText) as unknown[])).then(show, fail);

    read();
    const unsubscribe = data.onChange(read);
    return () => {
      wanted = false;
      unsubscribe();
    };
  }, [data, name, argsText]);

  return state;
}
