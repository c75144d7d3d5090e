import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';

import { migrations } from '../../src/data/migrations';
import { schema } from '../../src/data/schema';
import type { Storage } from '../../src/ports/storage';
import type { Desk } from '../desk/desk';
import type { Link } from './link';

interface Loki {
  saveDatabase(done: (error?: Error) => void): void;
}

/** Loki saves now and then. A phone's SQLite has saved a write, or failed, by the time it answers. */
class WriteThroughAdapter extends LokiJSAdapter {
  constructor(private readonly desk: Desk) {
    super({
      schema,
      migrations,
      dbName: desk.extras.databaseName,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false },
    });
  }

  override batch(operations: BatchOperation[], done: ResultCallback<void>) {
    this.writeThrough((written) => super.batch(operations, written), done);
  }

  override setLocal(key: string, value: string, done: ResultCallback<void>) {
    this.writeThrough((written) => super.setLocal(key, value, written), done);
  }

  override removeLocal(key: string, done: ResultCallback<void>) {
    this.writeThrough((written) => super.removeLocal(key, written), done);
  }

  save() {
    return new Promise<void>((resolve, reject) => {
      this.unsafeExecute(
        { loki: (loki: Loki) => loki.saveDatabase((error) => (error ? reject(error) : resolve())) },
        (result) => 'error' in result && reject(result.error),
      );
    });
  }

  private writeThrough(write: (written: ResultCallback<void>) => void, done: ResultCallback<void>) {
    if (this.desk.phone.state.diskFull) {
      done({ error: new Error('The disk is full.') });
      return;
    }
    write((result) => {
      this.save().then(
        () => done(result),
        (cause: unknown) => done({ error: new Error('The write was not saved.', { cause }) }),
      );
    });
  }
}

export function pretendStorage({ desk }: Link): Storage {
  const adapter = new WriteThroughAdapter(desk);
  return { adapter, flush: () => adapter.save() };
}
