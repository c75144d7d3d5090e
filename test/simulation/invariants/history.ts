import type { Session } from '../../../src/rules/sessions';
import { MINUTE } from '../../support/time';
import type { Simulation } from '../simulation';
import { checkWeeklyNotes } from './aggregates';
import { type ExpectedSession, MAX_LOSS_MS } from './referenceModel';

const CALM_END_MS = 2 * MINUTE;

/** The range of values that the database may hold for `expected` after a journal import. */
function getBounds(expected: ExpectedSession, now: number) {
  const { startedAt, endedAt, isTruncated, durableUntil, tapTimes } = expected;
  const max = { durationMs: (endedAt ?? now) - startedAt, tapCount: tapTimes.length };
  if (endedAt !== null && !isTruncated) return { min: max, max };

  const cutoff = isTruncated ? (durableUntil ?? startedAt) : now - MAX_LOSS_MS;
  const tapCount = tapTimes.filter((time) => time < cutoff).length;
  return { min: { durationMs: cutoff - startedAt, tapCount }, max };
}

function checkSession(simulation: Simulation, actual: Session, expected: ExpectedSession) {
  const { phone, checkInvariant } = simulation;
  const { min, max } = getBounds(expected, phone.now);
  const { childId, lockedAt, lockedUntil, tapsCaught, endReason } = actual;
  const durationMs = lockedUntil - lockedAt;
  const details = { actual, expected, min, max };

  checkInvariant('noDoubleCounting', durationMs <= max.durationMs, details);
  checkInvariant('noDoubleCounting', tapsCaught <= max.tapCount, details);
  checkInvariant('boundedDataLoss', durationMs >= min.durationMs, details);
  checkInvariant('boundedDataLoss', tapsCaught >= min.tapCount, details);
  checkInvariant('historyAccurate', childId === expected.childId, details);
  checkInvariant('historyAccurate', lockedAt === expected.lockedAtWallMs, details);

  // A kill can follow the final write and precede the `ended` event that the model observes.
  const isEndReasonValid = expected.isTruncated
    ? endReason === 'crash' || (endReason !== null && durationMs === max.durationMs)
    : endReason === expected.endReason;
  checkInvariant('historyAccurate', isEndReasonValid, details);
}

async function checkSessions(simulation: Simulation, sessionsById: Map<string, Session>) {
  const { app, model, checkInvariant } = simulation;
  const childIds = new Set((await app.db.rows('children')).map(({ id }) => id));
  const unexpectedSessions = new Map(sessionsById);

  for (const expected of model.sessions) {
    const actual = sessionsById.get(expected.id);
    const isChildDeleted = !childIds.has(expected.childId);
    unexpectedSessions.delete(expected.id);
    if (actual) {
      checkSession(simulation, actual, expected);
      checkInvariant('historyAccurate', !isChildDeleted, actual);
    } else {
      const wasNeverPersisted = expected.isTruncated && expected.durableUntil === null;
      checkInvariant('boundedDataLoss', isChildDeleted || wasNeverPersisted, expected);
    }
  }
  checkInvariant('noDoubleCounting', unexpectedSessions.size === 0, unexpectedSessions);
}

/** The total includes the sessions of deleted children, which have no row. */
async function checkTotalTaps(simulation: Simulation, sessionsById: Map<string, Session>) {
  const { app, model, phone, checkInvariant } = simulation;
  const { totalTapsCaught } = await app.db.single('stats');
  let minTotal = 0;
  let maxTotal = 0;
  for (const expected of model.sessions) {
    const storedTapCount = sessionsById.get(expected.id)?.tapsCaught;
    minTotal += storedTapCount ?? getBounds(expected, phone.now).min.tapCount;
    maxTotal += storedTapCount ?? expected.tapTimes.length;
  }
  checkInvariant('noDoubleCounting', totalTapsCaught <= maxTotal, { totalTapsCaught, maxTotal });
  checkInvariant('boundedDataLoss', totalTapsCaught >= minTotal, { totalTapsCaught, minTotal });
}

function checkCalmEnds({ model, checkInvariant }: Simulation, sessions: Session[]) {
  const lockIndexes = new Map(model.sessions.map(({ id }, index) => [id, index]));
  const emergencies = sessions.filter(({ endReason }) => endReason === 'emergency');
  for (const session of sessions) {
    const recentEmergencies = emergencies.filter(
      ({ childId, endedAt }) =>
        childId === session.childId &&
        endedAt <= session.endedAt &&
        session.endedAt - endedAt <= CALM_END_MS,
    );
    // A clock that was set back can give a later emergency unlock an earlier timestamp. History
    // has only timestamps, so `calmEnd` then depends on the order of the imports.
    const isAmbiguous =
      session.endReason === 'timer' &&
      recentEmergencies.some(({ id }) => lockIndexes.get(id) > lockIndexes.get(session.id));
    if (isAmbiguous) continue;

    const expectedCalmEnd = session.endReason === 'timer' && recentEmergencies.length === 0;
    checkInvariant('historyAccurate', session.calmEnd === expectedCalmEnd, session);
  }
}

/** Compares the database with the reference model. Valid only directly after a successful sync. */
export async function checkHistory(simulation: Simulation) {
  const sessions = await simulation.app.db.rows('sessions');
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  await checkSessions(simulation, sessionsById);
  await checkTotalTaps(simulation, sessionsById);
  checkCalmEnds(simulation, sessions);
  await checkWeeklyNotes(simulation, sessions);
}

/** Checks that a kill at this instant would lose at most MAX_LOSS_MS of the active lock. */
export function checkHeartbeatAge({ model, phone, checkInvariant }: Simulation) {
  const { activeLock, isPractice } = model;
  if (!activeLock || isPractice || activeLock.rejectedAt !== null) return;
  const heartbeatAgeMs = phone.now - (activeLock.persistedAt ?? activeLock.startedAt);
  checkInvariant('boundedDataLoss', heartbeatAgeMs <= MAX_LOSS_MS, { heartbeatAgeMs });
}
