import { type Database, Q } from '@nozbe/watermelondb';
import type { Row, Singles, Table } from '../rows';
import { toRows } from './models';

export const SINGLE_ID = 'only';

/** Ids are written into the SQL, whose length SQLite limits. */
const IDS_PER_QUERY = 500;

export async function fetchByIds<Item>(
  ids: string[],
  fetch: (clause: Q.Clause) => Promise<Item[]>,
) {
  const found: Item[] = [];
  for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
    found.push(...(await fetch(Q.where('id', Q.oneOf(ids.slice(start, start + IDS_PER_QUERY))))));
  }
  return found;
}

export class Reader {
  constructor(protected readonly database: Database) {}

  /** Raw rows pass by WatermelonDB's record cache, which would hold on to all history ever read. */
  async rows<T extends Table>(table: T, ...clauses: Q.Clause[]): Promise<Row<T>[]> {
    const raws = await this.database.get(table).query(clauses).unsafeFetchRaw();
    return toRows(table, raws as Record<string, unknown>[]);
  }

  async first<T extends Table>(table: T, ...clauses: Q.Clause[]): Promise<Row<T> | undefined> {
    return (await this.rows(table, ...clauses, Q.take(1)))[0];
  }

  find<T extends Table>(table: T, id: string) {
    return this.first(table, Q.where('id', id));
  }

  findAll<T extends Table>(table: T, ids: string[]) {
    return fetchByIds(ids, (clause) => this.rows(table, clause));
  }

  async get<T extends Table>(table: T, id: string): Promise<Row<T>> {
    const row = await this.find(table, id);
    if (!row) throw new Error(`There is no row ${id} in ${table}`);
    return row;
  }

  single<T extends keyof Singles>(table: T) {
    return this.get(table, SINGLE_ID);
  }
}
