import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** WatermelonDB wipes a database that it has no steps to upgrade, so every version needs its own. */
export const migrations = schemaMigrations({ migrations: [] });
