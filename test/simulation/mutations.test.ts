// Each test introduces one defect, and expects the simulation to report the matching invariant.
import { invariants } from './invariants/definitions';
import { runSimulation } from './runSimulation';
import { Simulation } from './simulation';

/** An upper bound: a run stops at its first violation. */
const MAX_STEP_COUNT = 60_000;

let simulation: Simulation;

beforeEach(() => {
  simulation = new Simulation(1);
});

async function expectViolation(description: string) {
  await expect(runSimulation(simulation, MAX_STEP_COUNT)).rejects.toThrow(
    `Invariant violated: ${description}`,
  );
}

/** Passes every window that the engine requests, or null for none, through `transform`. */
function transformWindows(transform) {
  const { phone } = simulation;
  const showWindow = phone.showWindow.bind(phone);
  phone.showWindow = (window) => showWindow(transform(window));
}

/** Passes every record that the app reads from the journal through `transform`. */
function transformRecords(transform) {
  simulation.app.bridge.readJournal = (engine) => engine.readJournal().flatMap(transform);
}

test('detects a shield that covers only half of the screen', async () => {
  transformWindows((window) => {
    if (!window?.shield) return window;
    const frame = { ...window.frame, height: window.frame.height / 2 };
    return { ...window, frame, captureTouches: false };
  });
  await expectViolation(invariants.touchesBlocked);
});

test('detects a caught tap that unlocks', async () => {
  const { phone, model } = simulation;
  phone.lockEvents.subscribe(({ type }) => {
    if (type === 'tapCaught' && model.activeLock?.tapTimes.length === 20) phone.engine.unlock();
  });
  await expectViolation(invariants.noUnintendedUnlock);
});

test('detects key events that do not reach the engine', async () => {
  const { phone } = simulation;
  const listenerFor = phone.listenerFor.bind(phone);
  phone.listenerFor = (input) => (input === 'keys' ? null : listenerFor(input));
  await expectViolation(invariants.emergencyHoldUnlocks);
});

test('detects a shield that remains after an unlock', async () => {
  const { phone } = simulation;
  transformWindows((window) => window && { ...window, shield: window.shield || phone.shielded });
  await expectViolation(invariants.shieldRemoved);
});

test('detects a window that remains above the keyguard', async () => {
  const { phone, model } = simulation;
  phone.set({ lockScreen: true });
  transformWindows((window) =>
    model.activeLock && phone.state.keyguardLocked ? phone.ours.window : window,
  );
  await expectViolation(invariants.pinPadUncovered);
});

test('detects a volume that is not restored', async () => {
  const { phone } = simulation;
  const setState = phone.set.bind(phone);
  phone.set = (values) => {
    const isRestore = values.volume > phone.state.volume + 1;
    if (!isRestore) setState(values);
  };
  await expectViolation(invariants.volumeRestored);
});

test('detects a brightness override on the unlocked ghost', async () => {
  transformWindows((window) => window && { ...window, lowestBrightness: true });
  await expectViolation(invariants.brightnessRestored);
});

test('detects a rotation lock on the unlocked ghost', async () => {
  transformWindows((window) => window && { ...window, holdRotation: true });
  await expectViolation(invariants.rotationRestored);
});

test('detects a session that is imported twice', async () => {
  transformRecords((record) => [record, { ...record, sessionId: `copy-${record.sessionId}` }]);
  await expectViolation(invariants.noDoubleCounting);
});

test('detects taps that are counted twice', async () => {
  transformRecords((record) => ({ ...record, tapsCaught: 2 * record.tapsCaught }));
  await expectViolation(invariants.noDoubleCounting);
});

test('detects heartbeats that are not written', async () => {
  const { disk } = simulation;
  const append = disk.append.bind(disk);
  disk.append = (file, text) => text.includes('"heartbeat"') || append(file, text);
  await expectViolation(invariants.boundedDataLoss);
});

test('detects records that are acknowledged before they are committed', async () => {
  simulation.app.bridge.readJournal = (engine) => {
    const records = engine.readJournal();
    engine.acknowledge(records.map(({ id }) => id));
    return records;
  };
  await expectViolation(invariants.boundedDataLoss);
});

test('detects a session that is stored with the wrong time', async () => {
  transformRecords((record) => ({ ...record, lockedAt: record.lockedAt + 1 }));
  await expectViolation(invariants.historyAccurate);
});

test('detects a daily quota that is too high by one', async () => {
  simulation.app.entitlements.nextPurchase = 'cancelled';
  simulation.app.bridge.setPlan = (engine, plan) =>
    engine.setPlan({ ...plan, cap: { ...plan.cap, perDay: plan.cap.perDay + 1 } });
  await expectViolation(invariants.quotaNotExceeded);
});

test('detects an exception inside the engine', async () => {
  simulation.disk.newId = () => {
    throw new Error('newId failed');
  };
  await expectViolation(invariants.noEngineError);
});
