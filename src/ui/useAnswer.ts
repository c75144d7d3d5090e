import { useEffect, useReducer, useState } from 'react';
import { usePorts } from './ports';

type Answer<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'error'; value?: undefined }
  | { status: 'ready'; value: Value };

/**
 * Asks the phone something, and asks again whenever the app comes back to the front. The last
 * answer stays while a new one is on its way, or if none comes. `ask` must be memoised.
 */
export function useAnswer<Value>(ask: () => Promise<Value>) {
  const { device } = usePorts();
  const [answer, setAnswer] = useState<Answer<Value>>({ status: 'loading' });
  const [timesAsked, askAgain] = useReducer((times: number) => times + 1, 0);

  useEffect(
    () =>
      device.onFrontChange((inFront) => {
        if (inFront) askAgain();
      }),
    [device],
  );

  useEffect(() => {
    let wanted = true;
    ask().then(
      (value) => {
        if (wanted) setAnswer({ status: 'ready', value });
      },
      () => {
        if (wanted) setAnswer((last) => (last.status === 'ready' ? last : { status: 'error' }));
      },
    );
    return () => {
      wanted = false;
    };
  }, [ask, timesAsked]);

  function retry() {
    if (answer.status === 'error') setAnswer({ status: 'loading' });
    askAgain();
  }

  return { ...answer, retry };
}
