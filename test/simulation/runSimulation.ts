import { DateTime } from 'luxon';
import { DAY } from '../support/time';
import type { Simulation } from './simulation';
import { checkRecovery, simulateDay } from './workload/day';

function countTotals({ counters, model, phone, stepCount }: Simulation) {
  counters.increment('steps', stepCount);
  counters.increment('days', Math.round(phone.now / DAY));
  counters.increment('locks', model.sessions.length);
  for (const session of model.sessions) {
    const start = DateTime.fromMillis(session.lockedAtWallMs, { zone: session.zone });
    const end = start.plus((session.endedAt ?? phone.now) - session.startedAt);
    if (session.endReason) counters.increment(`locks ended by ${session.endReason}`);
    if (start.day !== end.day) counters.increment('locks across midnight');
    if (start.offset !== end.offset) counters.increment('locks across a DST transition');
  }
}

/**
 * Simulates whole days until `minStepCount` is reached. A failure rejects with the seed, the last
 * steps and the command that replays them.
 */
export async function runSimulation(simulation: Simulation, minStepCount: number) {
  try {
    await simulation.syncDatabase();
    while (simulation.stepCount < minStepCount) await simulateDay(simulation);
    await checkRecovery(simulation);
  } catch (cause) {
    const { seed, stepCount } = simulation;
    const lines = [
      `Seed ${seed} failed at step ${stepCount}. ${cause.message}`,
      simulation.formatTrace(),
      `Replay: npm run simulate -- --seed ${seed} --steps ${minStepCount}`,
    ];
    throw new Error(lines.join('\n'), { cause });
  } finally {
    countTotals(simulation);
  }
}
