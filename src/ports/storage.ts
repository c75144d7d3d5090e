import type { DatabaseAdapter } from '@nozbe/watermelondb';

export interface Storage {
  adapter: DatabaseAdapter;
  /** Resolves once every finished write would survive the end of the process. */
  flush(): Promise<void>;
}
