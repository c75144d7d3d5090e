import { Q } from '@nozbe/watermelondb';
import type { WeeklyNotice } from '../../ports/notifier';
import { addDays } from '../../rules/calendar';
import { byId, lowest } from '../../rules/lists';
import { buildWeeklyNotes, earliestInstantOf, earliestWeekOf } from '../../rules/weeklyNotes';
import { sessionsSince } from '../queries/sessions';
import type { Writing } from '../store';

/**
 * Writes the notes that are due, and updates those that late Sessions have changed. Returns the
 * notification for the next note, or null if the current week has no Session.
 */
export async function writeNotes({
  db,
  now,
  zone,
  presentation,
}: Writing): Promise<WeeklyNotice | null> {
  const { openWeek } = await db.single('noteProgress');
  const thisWeek = earliestWeekOf(now);
  const firstWeek = openWeek < thisWeek ? openWeek : thisWeek;

  const sessions = await sessionsSince(db, earliestInstantOf(firstWeek));
  const storedNotes = await db.rows(
    'weeklyNotes',
    Q.where('weekStart', Q.gte(addDays(firstWeek, -14))),
  );
  const notes = buildWeeklyNotes(sessions, storedNotes, firstWeek, zone);

  const storedById = byId(storedNotes);
  db.put(
    'weeklyNotes',
    notes.filter((note) => note.until <= now || storedById.has(note.id)),
  );
  await db.change('noteProgress', { openWeek: thisWeek });

  const dueTimes = notes.map((note) => note.until).filter((until) => until > now);
  return dueTimes.length === 0 ? null : { ...presentation.weeklyNotice, at: lowest(dueTimes) };
}
