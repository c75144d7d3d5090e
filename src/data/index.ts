import { createCommands } from './commands';
import { exportFile } from './move/exportFile';
import { createQueries } from './queries';
import { createStore, type DataPorts, type Presentation } from './store';
import { createSync, type OnProblem } from './sync';
import { follow } from './sync/follow';

/** Make one for each process: the screens and the headless task share it. */
export function createData(ports: DataPorts, present: () => Presentation, onProblem: OnProblem) {
  const store = createStore(ports, present);
  const sync = createSync(store, ports, onProblem);
  return {
    queries: createQueries(store, ports),
    commands: createCommands(store, sync, ports),
    sync: sync.everything,
    follow: () => follow(store, sync, ports, onProblem),
    /** Fires when any query may give something new. */
    onChange: sync.onChange,
    exportFile: async () => {
      // A phone too full to take in the journal can still hand over what it has.
      await sync.catchUp().catch(onProblem);
      return store.read(exportFile);
    },
  };
}

export type Data = ReturnType<typeof createData>;
