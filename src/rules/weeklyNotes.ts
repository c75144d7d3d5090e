import type { LocalDate } from '../ports/plan';
import { addDays, DAY_MS, instantAt, localDate, mondayOf, type Period } from './calendar';
import { groupBy, highest } from './lists';
import { totalsIn } from './screenTime';
import type { Session } from './sessions';

export const NOTE_HOUR = 19;

/** More than any two zones differ by, and so more than travel can move a week's edge. */
const TRAVEL_MS = 2 * DAY_MS;

/** Its sentence is not stored, so that it can be read in whatever language the phone has now. */
export interface WeeklyNote extends Period {
  id: string;
  childId: string;
  /** The Monday of the week on whose Sunday evening the note is due. */
  weekStart: LocalDate;
  minutes: number;
  taps: number;
  calmEnds: number;
}

interface NoteWeek extends Period {
  weekStart: LocalDate;
}

const opensAt = (weekStart: LocalDate, zone: string) =>
  instantAt(addDays(weekStart, -1), NOTE_HOUR, zone);

/** The earliest week whose note could hold this instant, in any zone. */
export const earliestWeekOf = (instant: number) => mondayOf(localDate(instant - TRAVEL_MS, 'utc'));

/** No note of this week or a later one reaches back before this instant. */
export const earliestInstantOf = (weekStart: LocalDate) =>
  instantAt(weekStart, 0, 'utc') - TRAVEL_MS;

function weeksThrough(first: LocalDate, instant: number, zone: string) {
  const weeks: NoteWeek[] = [];
  for (let weekStart = first, from = opensAt(first, zone); from <= instant;) {
    const following = addDays(weekStart, 7);
    const until = opensAt(following, zone);
    weeks.push({ weekStart, from, until });
    [weekStart, from] = [following, until];
  }
  return weeks;
}

/** Written notes keep their edges, so that after a change of zone no minute is in two, or in none. */
function alignedWith(written: WeeklyNote[], weeks: NoteWeek[], weekBefore: LocalDate): NoteWeek[] {
  const byWeek = new Map<LocalDate | undefined, Period>(
    written.map((note) => [note.weekStart, note]),
  );
  return weeks.map(({ weekStart, from, until }, index) => {
    const own = byWeek.get(weekStart);
    const before = byWeek.get(weeks[index - 1]?.weekStart ?? weekBefore);
    const after = byWeek.get(weeks[index + 1]?.weekStart);
    return {
      weekStart,
      from: own?.from ?? before?.until ?? from,
      until: own?.until ?? after?.from ?? until,
    };
  });
}

function notesOf(childId: string, sessions: Session[], weeks: NoteWeek[]): WeeklyNote[] {
  const waiting = [...sessions].sort((a, b) => b.lockedAt - a.lockedAt);
  let current: Session[] = [];
  return weeks.flatMap((week) => {
    for (let next = waiting.at(-1); next && next.lockedAt < week.until; next = waiting.at(-1)) {
      current.push(next);
      waiting.pop();
    }
    current = current.filter((session) => session.lockedUntil >= week.from);
    const { minutes, handOvers, taps, calmEnds } = totalsIn(week, current);
    if (minutes + handOvers + calmEnds === 0) return [];
    return { ...week, id: `${childId}.${week.weekStart}`, childId, minutes, taps, calmEnds };
  });
}

/**
 * A note for each child and week that has a Session, from `firstWeek` on, due or not.
 * `written` holds the stored notes from the week before `firstWeek` on.
 */
export function weeklyNotes(
  sessions: Session[],
  written: WeeklyNote[],
  firstWeek: LocalDate,
  zone: string,
) {
  const latest = highest(sessions.map((session) => session.lockedUntil));
  const weeks = weeksThrough(firstWeek, latest + TRAVEL_MS, zone);
  const weekBefore = addDays(firstWeek, -7);
  const writtenFor = groupBy(written, (note) => note.childId);
  return [...groupBy(sessions, (session) => session.childId)].flatMap(([childId, own]) =>
    notesOf(childId, own, alignedWith(writtenFor.get(childId) ?? [], weeks, weekBefore)),
  );
}
