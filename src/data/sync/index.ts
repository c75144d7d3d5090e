import type { WeeklyNotice } from '../../ports/notifier';
import type { Plan } from '../../ports/plan';
import type { Unsubscribe } from '../../ports/subscription';
import { recordStoreAnswer } from '../commands/premium';
import { mirrorCount } from '../commands/quota';
import type { DataPorts, Store } from '../store';
import { createQueue } from '../store/queue';
import { importJournal } from './importJournal';
import { readPlan } from './readPlan';
import { writeNotes } from './writeNotes';

/** Hears of a failure that no caller is waiting for. */
export type OnProblem = (error: unknown) => void;

/** Passes a value on only if it differs from the last that was accepted. */
function whenChanged<Value>(send: (value: Value) => Promise<boolean>) {
  let accepted: string | undefined;
  return async (value: Value) => {
    const text = JSON.stringify(value);
    if (text === accepted) return;
    accepted = undefined;
    if (await send(value)) accepted = text;
  };
}

export function createSync(store: Store, ports: DataPorts, onProblem: OnProblem) {
  const { entitlements, notifier, storage, touchLock } = ports;
  const enqueue = createQueue();
  const listeners = new Set<() => void>();
  const sendPlan = whenChanged(async (plan: Plan) => (await touchLock.setPlan(plan)) === 'done');
  const sendNotice = whenChanged(async (notice: WeeklyNotice | null) => {
    await notifier.scheduleWeekly(notice);
    return true;
  });

  const takeIn = [
    () => importJournal(store, ports),
    async () => {
      const { counted } = await touchLock.getStatus();
      await store.write((writing) => mirrorCount(writing, counted));
    },
  ];
  const handOut = [
    // The plan names a child, who must be on disk before the engine can write history for them.
    () => storage.flush(),
    async () => sendPlan(await store.read(readPlan)),
    async () => sendNotice(await store.write(writeNotes)),
  ];

  /** Every step runs though another fails: a full disk must not keep the plan from the engine. */
  const run = (steps: (() => Promise<void>)[]) =>
    enqueue(async () => {
      const failures: unknown[] = [];
      for (const step of steps) await step().catch((error: unknown) => failures.push(error));
      for (const listener of [...listeners]) listener();
      if (failures.length > 0) throw failures[0];
    });

  const catchUp = () => run([...takeIn, ...handOut]);

  /** Never rejects, since the write itself stands. The next sync makes up for what fails here. */
  const afterWrite = () => run(handOut).catch(onProblem);

  async function refreshPremium() {
    // A store that is absent or offline is no fault: the cached entitlement stands.
    const answer = await entitlements.checkEntitlements().catch(() => null);
    if (!answer) return;
    const changed = await store.write((writing) => recordStoreAnswer(writing, answer));
    if (changed) await afterWrite();
  }

  return {
    catchUp,
    afterWrite,
    onChange: (listener: () => void): Unsubscribe => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Only a headless task waits for the store, because Android stops JavaScript when it ends. */
    everything: async ({ waitForStore = false } = {}) => {
      const refreshed = refreshPremium().catch(onProblem);
      try {
        await catchUp();
      } finally {
        if (waitForStore) await refreshed;
      }
    },
  };
}

export type Sync = ReturnType<typeof createSync>;
