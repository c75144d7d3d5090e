import { Q } from '@nozbe/watermelondb';
import { addDays, localDate } from '../../rules/calendar';
import { byId } from '../../rules/lists';
import { sevenDayPeriod, sevenDays, toMinutes, totalsIn } from '../../rules/screenTime';
import type { Session } from '../../rules/sessions';
import type { WeeklyNote } from '../../rules/weeklyNotes';
import type { Reading } from '../store';
import { readChildren } from './children';
import { type MomentView, readMoments } from './moments';
import { childSessionsIn, hasHistory } from './sessions';

const NOTES_PER_PAGE = 4;

export interface SessionView extends Session {
  minutes: number;
  moment: MomentView | null;
}

export interface NoteView extends WeeklyNote {
  text: string;
}

/** The last seven days of one child: the active one, if this one is null or has been deleted. */
export async function readFamily(reading: Reading, childId: string | null) {
  const { db, now, zone } = reading;
  const children = await readChildren(reading);
  const child = children.all.find(({ id }) => id === childId) ?? children.active;
  const today = localDate(now, zone);
  const period = sevenDayPeriod(today, zone);
  const sessions = await childSessionsIn(db, child.id, period);
  const moments = byId((await readMoments(reading)).all);

  const view = (session: Session): SessionView => ({
    ...session,
    minutes: toMinutes(session.lockedUntil - session.lockedAt),
    moment: moments.get(session.momentId ?? '') ?? null,
  });
  return {
    children,
    child,
    today,
    days: sevenDays(sessions, today, zone),
    totals: totalsIn(period, sessions),
    sessions: sessions.sort((a, b) => b.lockedAt - a.lockedAt).map(view),
    hasHistory: await hasHistory(db, child.id),
  };
}

const noteView = ({ presentation }: Reading, note: WeeklyNote): NoteView => ({
  ...note,
  text: presentation.noteText(note),
});

/** A child's newest notes. */
export async function readNotes(reading: Reading, childId: string, pages: number) {
  const shown = pages * NOTES_PER_PAGE;
  const rows = await reading.db.rows(
    'weeklyNotes',
    Q.where('childId', childId),
    Q.sortBy('weekStart', Q.desc),
    Q.take(shown + 1),
  );
  return {
    notes: rows.slice(0, shown).map((note) => noteView(reading, note)),
    hasMore: rows.length > shown,
  };
}

/**
 * The note generated this Sunday, until the end of Monday. The weekly notification names no child,
 * so if `childId` has no such note, this returns another child's.
 */
export async function readNewNote(reading: Reading, childId: string) {
  const { db, now, zone } = reading;
  const earliestWeekStart = addDays(localDate(now, zone), -7);
  const notes = await db.rows('weeklyNotes', Q.where('weekStart', Q.gte(earliestWeekStart)));
  const note = notes.find((candidate) => candidate.childId === childId) ?? notes[0];
  return note ? readNote(reading, note.id) : null;
}

export async function readNote(reading: Reading, noteId: string) {
  const note = await reading.db.find('weeklyNotes', noteId);
  const child = (await readChildren(reading)).all.find(({ id }) => id === note?.childId);
  return note && child ? { note: noteView(reading, note), child } : null;
}
