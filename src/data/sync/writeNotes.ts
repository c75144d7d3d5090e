import { Q } from '@nozbe/watermelondb';
import type { WeeklyNotice } from '../../ports/notifier';
import { addDays } from '../../rules/calendar';
import { byId, lowest } from '../../rules/lists';
import { earliestInstantOf, earliestWeekOf, weeklyNotes } from '../../rules/weeklyNotes';
import { sessionsSince } from '../queries/sessions';
import type { Writing } from '../store';

/**
 * Writes the notes that are due, and corrects those that late history has changed. Gives the
 * notice for the next note, if the running week has anything to tell.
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
  const written = await db.rows('weeklyNotes', Q.where('weekStart', Q.gte(addDays(firstWeek, -7))));
  const notes = weeklyNotes(sessions, written, firstWeek, zone);

  const stored = byId(written);
  db.put(
    'weeklyNotes',
    notes.filter((note) => note.until <= now || stored.has(note.id)),
  );
  await db.change('noteProgress', { openWeek: thisWeek });

  const coming = notes.map((note) => note.until).filter((until) => until > now);
  return coming.length === 0 ? null : { ...presentation.weeklyNotice, at: lowest(coming) };
}
