// Recomputes the weekly notes and the chart from the stored sessions, without the app's rules.
import { DateTime } from 'luxon';
import type { QueryValue } from '../../../src/data/queries';
import type { Session } from '../../../src/rules/sessions';
import type { WeeklyNote } from '../../../src/rules/weeklyNotes';
import { DAY, MINUTE } from '../../support/time';
import type { Simulation } from '../simulation';

/** A change of zone can extend a week by up to 26 hours. */
const MAX_NOTE_DELAY_MS = 9 * DAY;

function sumMinutes(sessions: Session[], from: number, until: number) {
  let totalMs = 0;
  for (const { lockedAt, lockedUntil } of sessions) {
    totalMs += Math.max(0, Math.min(lockedUntil, until) - Math.max(lockedAt, from));
  }
  return Math.round(totalMs / MINUTE);
}

const coversSession = (note: WeeklyNote, { childId, lockedAt }: Session) =>
  note.childId === childId && note.from <= lockedAt && lockedAt < note.until;

export async function checkWeeklyNotes(simulation: Simulation, sessions: Session[]) {
  const { app, phone, checkInvariant } = simulation;
  const notes = await app.db.rows('weeklyNotes');

  for (const session of sessions) {
    const coveringNotes = notes.filter((note) => coversSession(note, session));
    const isNoteDue = phone.wallMs - session.lockedAt >= MAX_NOTE_DELAY_MS;
    checkInvariant('noDoubleCounting', coveringNotes.length <= 1, coveringNotes);
    checkInvariant('historyAccurate', coveringNotes.length > 0 || !isNoteDue, { session, notes });
  }

  for (const note of notes) {
    const childSessions = sessions.filter(({ childId }) => childId === note.childId);
    const expectedMinutes = sumMinutes(childSessions, note.from, note.until);
    const expectedTaps = childSessions
      .filter((session) => coversSession(note, session))
      .reduce((total, { tapsCaught }) => total + tapsCaught, 0);
    checkInvariant('historyAccurate', note.minutes === expectedMinutes, { note, expectedMinutes });
    checkInvariant('historyAccurate', note.taps === expectedTaps, { note, expectedTaps });
  }
}

export async function checkChart(simulation: Simulation, { child, days }: QueryValue<'family'>) {
  const { app, phone, checkInvariant } = simulation;
  const sessions = (await app.db.rows('sessions')).filter(({ childId }) => childId === child.id);
  for (const day of days) {
    const noon = DateTime.fromISO(`${day.date}T12:00`, { zone: phone.state.zone });
    const from = noon.startOf('day').toMillis();
    const until = noon.endOf('day').toMillis() + 1;
    const expectedMinutes = sumMinutes(sessions, from, until);
    checkInvariant('historyAccurate', day.minutes === expectedMinutes, { day, expectedMinutes });
  }
}
