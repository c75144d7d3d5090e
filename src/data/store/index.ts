import { Database } from '@nozbe/watermelondb';
import type { Ports } from '../../ports';
import type { Plan } from '../../ports/plan';
import type { Wording } from '../../rules/wording';
import { modelClasses } from './models';
import { createQueue } from './queue';
import { Reader } from './reader';
import { seed } from './seed';
import { Transaction } from './transaction';

export type DataPorts = Pick<
  Ports,
  'clock' | 'device' | 'entitlements' | 'notifier' | 'storage' | 'touchLock'
>;

/** Words in the phone's present language, and the overlay's colours. */
export type Presentation = Wording & Pick<Plan, 'words' | 'colours'>;

/** What a query works with. The time is read once, so all its parts agree on it. */
export interface Reading {
  db: Reader;
  now: number;
  zone: string;
  presentation: Presentation;
}

export interface Writing extends Reading {
  db: Transaction;
}

/** Reads and writes take turns, so a query never sees half of a change. */
export function createStore({ storage, clock }: DataPorts, present: () => Presentation) {
  const database = new Database({ adapter: storage.adapter, modelClasses });
  const enqueue = createQueue();
  let seeded = false;

  async function begin<Db extends Reader>(db: Db) {
    if (!seeded) {
      const seeding = new Transaction(database);
      await seed(seeding, clock.now());
      await seeding.commit();
      seeded = true;
    }
    return { db, now: clock.now(), zone: clock.zone(), presentation: present() };
  }

  return {
    read: <Result>(query: (reading: Reading) => Promise<Result>) =>
      enqueue(async () => query(await begin(new Reader(database)))),

    write: <Result>(command: (writing: Writing) => Promise<Result>) =>
      enqueue(async () => {
        const writing = await begin(new Transaction(database));
        const result = await command(writing);
        await writing.db.commit();
        return result;
      }),
  };
}

export type Store = ReturnType<typeof createStore>;
