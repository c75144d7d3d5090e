import type { LocalDate } from '../ports/plan';
import { addDays, DAY_MS, instantAt, localDate, mondayOf, type Period } from './calendar';
import { byId, groupBy, highest } from './lists';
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

/** Stored notes keep their boundaries, so that a change of zone leaves no gap and no overlap. */
function alignWeeks(storedNotes: WeeklyNote[], weeks: NoteWeek[]): NoteWeek[] {
  const storedByWeek = new Map<LocalDate | undefined, Period>(
    storedNotes.map((note) => [note.weekStart, note]),
  );
  return weeks.map(({ weekStart, from, until }, index) => {
    const current = storedByWeek.get(weekStart);
    const previous = storedByWeek.get(weeks[index - 1]?.weekStart ?? addDays(weekStart, -7));
    const next = storedByWeek.get(weeks[index + 1]?.weekStart);
    return {
      weekStart,
      from: current?.from ?? previous?.until ?? from,
      until: current?.until ?? next?.from ?? until,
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
 * Returns a note, due or not, for each child and week that has a Session, from `firstWeek` on.
 * `storedNotes` must start two weeks before `firstWeek`.
 */
export function buildWeeklyNotes(
  sessions: Session[],
  storedNotes: WeeklyNote[],
  firstWeek: LocalDate,
  zone: string,
) {
  const lastEnd = highest(sessions.map((session) => session.lockedUntil));
  // A lower UTC offset can move a Sunday-evening Session into the week before `firstWeek`. That
  // week then needs a note, unless it already has one, which is final.
  const weeks = weeksThrough(addDays(firstWeek, -7), lastEnd + TRAVEL_MS, zone);
  const finalNotes = byId(storedNotes.filter((note) => note.weekStart < firstWeek));
  const storedByChild = groupBy(storedNotes, (note) => note.childId);
  return [...groupBy(sessions, (session) => session.childId)]
    .flatMap(([childId, childSessions]) =>
      notesOf(childId, childSessions, alignWeeks(storedByChild.get(childId) ?? [], weeks)),
    )
    .filter((note) => !finalNotes.has(note.id));
}
