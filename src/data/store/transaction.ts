import type { Model } from '@nozbe/watermelondb';
import { type DirtyRaw, sanitizedRaw } from '@nozbe/watermelondb/RawRecord';
import { byId } from '../../rules/lists';
import type { Fields, Row, Singles, Table } from '../rows';
import { columns } from '../schema';
import { toRaw } from './models';
import { fetchByIds, Reader } from './reader';

interface Change {
  table: Table;
  stored: Model | undefined;
  /** Null removes the row. */
  raw: DirtyRaw | null;
}

function alters({ table, stored, raw }: Change) {
  if (!stored || !raw) return Boolean(stored ?? raw);
  const before: DirtyRaw = stored._raw;
  return Object.keys(columns[table]).some((name) => before[name] !== raw[name]);
}

/** Collects changes and writes them as one batch. Until then, only reads by id see them. */
export class Transaction extends Reader {
  private readonly pending = new Map<Table, Map<string, object | null>>();

  /** Adds each row, or replaces the one that has its id. */
  put<T extends Table>(table: T, rows: Row<T>[]) {
    for (const row of rows) this.pendingIn(table).set(row.id, row);
  }

  remove(table: Table, ids: string[]) {
    for (const id of ids) this.pendingIn(table).set(id, null);
  }

  async change<T extends keyof Singles>(table: T, fields: Partial<Fields<T>>) {
    this.put(table, [{ ...(await this.single(table)), ...fields }]);
  }

  override async find<T extends Table>(table: T, id: string) {
    const row = this.pending.get(table)?.get(id) as Row<T> | null | undefined;
    return row === undefined ? super.find(table, id) : (row ?? undefined);
  }

  /** All or nothing. Rows that are already as they should be cause no write. */
  async commit() {
    const changes = await this.changes();
    if (changes.length === 0) return;

    // WatermelonDB alters its cached records before the batch, and leaves them so if it fails.
    const before = changes.flatMap(({ stored }) =>
      stored ? { stored, raw: { ...stored._raw } } : [],
    );
    try {
      await this.database.write(() =>
        this.database.batch(changes.flatMap((each) => this.prepare(each) ?? [])),
      );
    } catch (error) {
      for (const { stored, raw } of before) stored._raw = raw;
      throw error;
    }
  }

  private pendingIn(table: Table) {
    const rows = this.pending.get(table) ?? new Map<string, object | null>();
    this.pending.set(table, rows);
    return rows;
  }

  private async changes() {
    const changes: Change[] = [];
    for (const [table, rows] of this.pending) {
      const collection = this.database.get(table);
      const stored = byId(
        await fetchByIds([...rows.keys()], (ids) => collection.query(ids).fetch()),
      );
      for (const [id, row] of rows) {
        changes.push({ table, stored: stored.get(id), raw: row && toRaw(table, row) });
      }
    }
    return changes.filter(alters);
  }

  private prepare({ table, stored, raw }: Change) {
    const collection = this.database.get(table);
    if (!raw) return stored?.prepareDestroyPermanently();
    if (!stored) return collection.prepareCreateFromDirtyRaw(raw);
    return stored.prepareUpdate(() => {
      stored._raw = sanitizedRaw(raw, collection.schema);
    });
  }
}
