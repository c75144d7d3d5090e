// One fixed hand-over under the simulation's invariants, for cases that a random workload can miss.
import { packages } from '../../dev/model/packages';
import { at, LONDON, MINUTE, SECOND } from '../support/time';
import { killTimings } from './simulatedDisk';
import { Simulation } from './simulation';
import { tapContent } from './workload/childActions';
import { checkRecovery } from './workload/day';
import { holdKey, pressItem } from './workload/input';

function createSimulation(londonTime = '2027-01-06 09:00') {
  const simulation = new Simulation(1);
  simulation.phone.set({ zone: LONDON, bootedAt: at(londonTime) - simulation.phone.now });
  return simulation;
}

/** A 1-minute lock with an import, an emergency unlock, and a 2-minute relock that fades out. */
async function runHandOver(simulation: Simulation) {
  const { phone } = simulation;
  await simulation.syncDatabase();
  simulation.runStep('open the video', () => phone.apps.open(packages.video));
  simulation.runStep('quickStart cartoon', () => phone.quickStart('cartoon'));
  simulation.runStep('lock', () => phone.engine.lock());
  tapContent(simulation);
  simulation.advanceTime(55 * SECOND);
  await simulation.syncDatabase();

  holdKey(simulation, 'volumeDown', () => simulation.advanceTime(5 * SECOND));
  simulation.advanceTime(3 * SECOND);
  pressItem(simulation, 'endGently');
  tapContent(simulation);
  simulation.advanceTime(2 * MINUTE + 5 * SECOND);
  await simulation.syncDatabase();
}

async function readFamily({ app }: Simulation) {
  return app.runTask(({ queries }) => queries.family(null));
}

test('without a fault, the hand-over stores an emergency unlock and a timer end', async () => {
  const simulation = createSimulation();
  await runHandOver(simulation);

  expect((await readFamily(simulation)).sessions).toMatchObject([
    { minutes: 2, endReason: 'timer' },
    { minutes: 1, endReason: 'emergency' },
  ]);
});

test.each(killTimings)('a kill %s each write in turn violates no invariant', async (timing) => {
  const baseline = createSimulation();
  await runHandOver(baseline);

  for (let writeNumber = 1; writeNumber <= baseline.disk.writeCount; writeNumber++) {
    const simulation = createSimulation();
    simulation.disk.scheduleKill(writeNumber, timing);
    await runHandOver(simulation);
    await checkRecovery(simulation);
    expect(simulation.counters.toObject()['process kills']).toBe(1);
  }
});

test.each([
  ['midnight', '2027-01-06 23:58', [2, 1]],
  ['the start of DST', '2027-03-28 00:58', [0, 3]],
  ['the end of DST', '2027-10-31 01:58 +01:00', [0, 3]],
])('a hand-over across %s has its minutes on the right days', async (_, time, expected) => {
  const simulation = createSimulation(time);
  await runHandOver(simulation);

  const { days } = await readFamily(simulation);
  expect(days.slice(-2).map(({ minutes }) => minutes)).toEqual(expected);
});
