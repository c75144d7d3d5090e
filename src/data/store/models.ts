import { Model } from '@nozbe/watermelondb';
import { type DirtyRaw } from '@nozbe/watermelondb/RawRecord';
import type { Row, Table } from '../rows';
import { columns } from '../schema';

/** Records never leave the store, which deals in plain rows, so the models need no fields. */
export const modelClasses = Object.keys(columns).map(
  (name) =>
    class extends Model {
      static override table = name;
    },
);

export function toRaw(table: Table, row: object): DirtyRaw {
  const raw: Record<string, unknown> = { ...row };
  for (const name in columns[table]) {
    if (columns[table][name]?.isJson) raw[name] = JSON.stringify(raw[name]);
  }
  return raw;
}

export function toRows<T extends Table>(table: T, raws: Record<string, unknown>[]) {
  const fields = Object.entries(columns[table]);
  return raws.map((raw) => {
    const row: Record<string, unknown> = { id: raw.id };
    for (const [name, { type, isJson }] of fields) {
      // SQLite has no booleans.
      if (type === 'boolean') row[name] = Boolean(raw[name]);
      else row[name] = isJson ? JSON.parse(String(raw[name])) : raw[name];
    }
    return row as unknown as Row<T>;
  });
}
