import { idsOf } from '../../rules/lists';
import { reportOf } from '../../rules/sessions';
import { addHistory } from '../commands/history';
import type { DataPorts, Store } from '../store';

/** The engine forgets a record only once it is on disk here, so a kill at any point loses none. */
export async function importJournal(store: Store, { storage, touchLock }: DataPorts) {
  const records = await touchLock.readJournal();
  if (records.length === 0) return;

  await store.write(async ({ db }) =>
    addHistory(db, {
      reports: records.map(reportOf),
      keptTaps: [],
      childIds: new Set(idsOf(await db.rows('children'))),
      momentIds: new Set(idsOf(await db.rows('moments'))),
    }),
  );
  await storage.flush();
  await touchLock.acknowledge(idsOf(records));
}
