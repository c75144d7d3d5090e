import { randomUUID } from 'node:crypto';
import { Database } from '@nozbe/watermelondb';
import type { Engine } from '../../dev/engine/types';
import type { PretendPhone } from '../../dev/model/pretendPhone';
import { createData, type Data } from '../../src/data';
import { modelClasses } from '../../src/data/store/models';
import { Reader } from '../../src/data/store/reader';
import type { Plan } from '../../src/ports/plan';
import type { TouchLock } from '../../src/ports/touchLock';
import { PremiumRequired } from '../../src/rules/limits';
import { createFakePorts } from '../support/fakePorts';
import { presentation } from '../support/presentation';
import { SqliteStorage } from '../support/sqliteStorage';
import type { SimulatedDisk } from './simulatedDisk';

class InjectedFault extends Error {}

function rethrowUnexpected(error: unknown): undefined {
  if (!(error instanceof InjectedFault || error instanceof PremiumRequired)) throw error;
}

/** The real data layer on SQLite. A process kill discards all of it except the database. */
export class SimulatedApp {
  /** Simulates bridge latency: the engine keeps running between two calls from JavaScript. */
  afterEngineCall: (() => void) | null = null;
  /** The engine calls of the data layer. A mutation test replaces one of them. */
  readonly bridge = {
    getStatus: (engine: Engine) => engine.getStatus(),
    setPlan: (engine: Engine, plan: Plan) => engine.setPlan(plan),
    readJournal: (engine: Engine) => engine.readJournal(),
    acknowledge: (engine: Engine, recordIds: string[]) => engine.acknowledge(recordIds),
  };

  private readonly dbName = `file:${randomUUID()}?mode=memory&cache=shared`;
  private readonly ports = createFakePorts(new SqliteStorage(this.dbName));
  readonly entitlements = this.ports.entitlements;
  /** For the invariant checks. No fault is injected into it. */
  readonly db = new Reader(new Database({ adapter: this.ports.storage.adapter, modelClasses }));
  private data: Data | null = null;

  constructor(
    private readonly phone: PretendPhone,
    private readonly disk: SimulatedDisk,
  ) {
    this.ports.clock.now = () => phone.wallMs;
    this.ports.clock.zone = () => phone.state.zone;
    phone.deaths.subscribe(() => (this.data = null));
  }

  /** Resolves with undefined if `task` was killed, met a full disk or needed Premium. */
  runTask<Result>(task: (data: Data) => Promise<Result>) {
    return task(this.data ?? this.startDataLayer()).catch(rethrowUnexpected);
  }

  private startDataLayer() {
    const { phone } = this;
    // Reading `engine` starts the process, and a scheduled kill can end it during start-up.
    const { ours: process, engine } = phone;
    const assertAlive = () => {
      if (phone.ours !== process) throw new InjectedFault('The process was killed');
    };
    const ports = {
      ...this.ports,
      storage: this.createStorage(assertAlive),
      touchLock: this.createTouchLock(engine, assertAlive),
    };
    const data = createData(ports, () => presentation, rethrowUnexpected);
    if (phone.ours === process) this.data = data;
    return data;
  }

  private createTouchLock(engine: Engine, assertAlive: () => void) {
    const { bridge } = this;
    const callEngine = async <Result>(call: () => Result) => {
      assertAlive();
      const result = call();
      this.afterEngineCall?.();
      assertAlive();
      return result;
    };
    return {
      getStatus: () => callEngine(() => bridge.getStatus(engine)),
      setPlan: (plan) => callEngine(() => bridge.setPlan(engine, plan)),
      readJournal: () => callEngine(() => bridge.readJournal(engine)),
      acknowledge: (recordIds) => callEngine(() => bridge.acknowledge(engine, recordIds)),
    } as TouchLock;
  }

  private createStorage(assertAlive: () => void) {
    const storage = new SqliteStorage(this.dbName);
    const { batch } = storage.adapter;
    storage.adapter.batch = (operations, callback) => {
      assertAlive();
      let batchResult;
      const succeeded = this.disk.performWrite('database', (extent) => {
        // SQLite rolls back an incomplete transaction. The Node adapter calls back synchronously.
        if (extent === 'complete') batch(operations, (result) => (batchResult = result));
      });
      callback(succeeded ? batchResult : { error: new InjectedFault('The batch failed') });
    };
    return storage;
  }
}
