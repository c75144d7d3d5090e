import { DateTime } from 'luxon';
import { DAY, HOUR, MINUTE, SECOND } from '../../support/time';
import type { Simulation } from '../simulation';
import { performAppAction } from './appActions';
import { clearFaults, dismissInterruptions, injectFault } from './faults';
import { simulateHandOver, simulatePractice } from './handOver';

/** Returns the time of a DST transition within 7 days of `now`, or null if there is none. */
function findDstTransition(now: DateTime) {
  if (now.plus({ days: 7 }).offset === now.offset) return null;
  let time = now.startOf('hour');
  while (time.offset === now.offset) time = time.plus({ minutes: 30 });
  return time;
}

/** Stops shortly before a DST transition, midnight or 19:00, so that the next lock can span it. */
function advanceToTimeBoundary(simulation: Simulation) {
  const { phone, random } = simulation;
  const now = DateTime.fromMillis(phone.wallMs, { zone: phone.state.zone });
  const midnight = now.plus({ days: 1 }).startOf('day');
  const boundary = findDstTransition(now) ?? midnight.set({ hour: random.pickItem([0, 0, 19]) });
  const leadTimeMs = random.nextInt(0, 2 * MINUTE);
  simulation.advanceTime(Math.max(0, boundary.toMillis() - phone.wallMs - leadTimeMs));
}

export async function simulateDay(simulation: Simulation) {
  const { random } = simulation;
  // Without the background sync, records accumulate in the journal.
  const hasBackgroundSync = random.nextBoolean(0.65);
  const handOverCount = random.nextInt(1, 10);
  for (let index = 0; index < handOverCount; index++) {
    if (random.nextBoolean(0.75)) clearFaults(simulation);
    dismissInterruptions(simulation);
    if (random.nextBoolean(0.2)) injectFault(simulation);
    if (random.nextBoolean(0.5)) await performAppAction(simulation);

    if (random.nextBoolean(0.05)) await simulatePractice(simulation);
    else await simulateHandOver(simulation);

    if (random.nextBoolean(0.2)) injectFault(simulation);
    if (hasBackgroundSync) await simulation.syncDatabase();
    simulation.advanceTime(random.nextInt(0, HOUR));
  }

  if (random.nextBoolean(0.5)) advanceToTimeBoundary(simulation);
  else simulation.advanceTime(random.nextInt(8 * HOUR, random.pickItem([1, 1, 3, 20]) * DAY));
}

/** Clears every fault, and checks that one sync then imports and acknowledges every ended session. */
export async function checkRecovery(simulation: Simulation) {
  simulation.disk.cancelKill();
  clearFaults(simulation);
  dismissInterruptions(simulation);
  const isSynced = await simulation.syncDatabase();
  const endedRecords = simulation.phone.engine.readJournal().filter(({ endReason }) => endReason);
  simulation.checkInvariant('historyAccurate', isSynced === true, { isSynced });
  simulation.checkInvariant('historyAccurate', endedRecords.length === 0, endedRecords);
  simulation.advanceTime(5 * SECOND);
}
