import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { logger } from '@nozbe/watermelondb/utils/common';
import { migrations } from '../../src/data/migrations';
import { schema } from '../../src/data/schema';
import type { Storage } from '../../src/ports/storage';

logger.silence();

/** Real SQLite, whose writes a test can count or spoil. */
export class SqliteStorage implements Storage {
  readonly adapter: SQLiteAdapter;
  /** Called before each batch. If it throws, the batch fails. */
  beforeWrite: (() => void) | null = null;

  constructor(dbName = ':memory:') {
    this.adapter = new SQLiteAdapter({ dbName, schema, migrations });
    const batch = this.adapter.batch.bind(this.adapter);
    this.adapter.batch = (operations, callback) => {
      this.beforeWrite?.();
      batch(operations, callback);
    };
  }

  flush = () => Promise.resolve();
}
