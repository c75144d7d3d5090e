import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { migrations } from '../src/data/migrations';
import { schema } from '../src/data/schema';
import type { Storage } from '../src/ports/storage';

export const storage: Storage = {
  // The JSI adapter is a separate native project, which autolinking does not build.
  adapter: new SQLiteAdapter({ dbName: 'touchlock', schema, migrations, jsi: false }),
  // SQLite has committed a write by the time it resolves.
  flush: () => Promise.resolve(),
};
