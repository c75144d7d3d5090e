import { runSimulation } from './runSimulation';
import { Simulation } from './simulation';

async function runSeed(seed, minStepCount) {
  const simulation = new Simulation(seed);
  await runSimulation(simulation, minStepCount);
  return simulation;
}

test('weeks of simulated use with injected faults violate no invariant', async () => {
  const { counters } = await runSeed(1, 20_000);

  expect(counters.toObject().days).toBeGreaterThan(14);
  expect(Object.keys(counters.toObject())).toEqual(
    expect.arrayContaining([
      'process kills',
      'torn records',
      'disk full at journal write',
      'disk full at database write',
      'rejected windows',
      'fault revokePermission',
      'fault receiveCall',
      'fault changeClock',
      'fault changeZone',
      'rotations',
      'locks ended by unlock',
      'locks ended by emergency',
      'locks ended by timer',
      'locks ended by crash',
    ]),
  );
});

test('the same seed replays the same steps', async () => {
  const first = await runSeed(2, 1000);
  const second = await runSeed(2, 1000);

  expect(second.formatTrace()).toBe(first.formatTrace());
  expect(second.counters.toObject()).toEqual(first.counters.toObject());
});

test('a failure reports its seed and the command that replays it', async () => {
  const simulation = new Simulation(7);
  simulation.phone.failures.push('NullPointerException');

  await expect(runSimulation(simulation, 500)).rejects.toThrow(
    /^Seed 7 failed at step 1\..*Replay: npm run simulate -- --seed 7 --steps 500$/s,
  );
});
