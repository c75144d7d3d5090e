import type { DataPorts, Reading, Store } from '../store';
import { readChildren } from './children';
import { readFamily, readNewNote, readNote, readNotes } from './family';
import { readHome, readPinnedApps, readTaps } from './home';
import { readMoments } from './moments';
import { readPremium } from './premium';
import { readQuota } from './quota';
import { readSettings, readSetup } from './settings';

export function createQueries(store: Store, { device, touchLock }: DataPorts) {
  const query =
    <Args extends unknown[], Result>(read: (reading: Reading, ...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      store.read((reading) => read(reading, ...args));

  return {
    home: query(readHome),
    children: query(readChildren),
    family: query(readFamily),
    notes: query(readNotes),
    note: query(readNote),
    newNote: query(readNewNote),
    moments: query(readMoments),
    pinnedApps: query(readPinnedApps),
    premium: query(readPremium),
    quota: query(readQuota),
    settings: query(readSettings),
    setup: query(readSetup),

    /** The card to show now. It waits until our app is in front and the parent has the phone. */
    milestone: async () => {
      const { due } = await store.read(readTaps);
      const { state } = await touchLock.getStatus();
      return device.isAppInFront() && (state === 'hidden' || state === 'placed') ? due : null;
    },
  };
}

export type Queries = ReturnType<typeof createQueries>;
export type QueryValue<Name extends keyof Queries> = Awaited<ReturnType<Queries[Name]>>;
