import type { LocalDate } from '../ports/plan';
import { addDays, dayPeriod, instantAt, MINUTE_MS, type Period } from './calendar';
import type { Session, SessionKind } from './sessions';

const DAYS_SHOWN = 7;

export interface Totals {
  minutes: number;
  /** The parts add up to `minutes`. */
  byKind: Record<SessionKind, number>;
  handOvers: number;
  taps: number;
  calmEnds: number;
}

export interface DayTotals extends Totals {
  date: LocalDate;
}

export const toMinutes = (ms: number) => Math.round(ms / MINUTE_MS);

const holds = ({ from, until }: Period, instant: number) => from <= instant && instant < until;

/** Time is split at the period's edges. Taps go where the lock began, a calm end where it ended. */
export function totalsIn(period: Period, sessions: Session[]): Totals {
  const ms = { watching: 0, call: 0, listening: 0 };
  const counts = { handOvers: 0, taps: 0, calmEnds: 0 };
  for (const { kind, lockedAt, lockedUntil, tapsCaught, calmEnd } of sessions) {
    ms[kind] += Math.max(0, Math.min(lockedUntil, period.until) - Math.max(lockedAt, period.from));
    if (holds(period, lockedAt)) {
      counts.handOvers += 1;
      counts.taps += tapsCaught;
    }
    if (calmEnd && holds(period, lockedUntil)) counts.calmEnds += 1;
  }

  // Rounding each part alone could make a stacked bar taller than its total.
  const watching = toMinutes(ms.watching);
  const call = toMinutes(ms.watching + ms.call) - watching;
  const minutes = toMinutes(ms.watching + ms.call + ms.listening);
  return { minutes, byKind: { watching, call, listening: minutes - watching - call }, ...counts };
}

/** Today and the six days before. */
export const sevenDayPeriod = (today: LocalDate, zone: string): Period => ({
  from: instantAt(addDays(today, 1 - DAYS_SHOWN), 0, zone),
  until: instantAt(addDays(today, 1), 0, zone),
});

export const sevenDays = (sessions: Session[], today: LocalDate, zone: string): DayTotals[] =>
  Array.from({ length: DAYS_SHOWN }, (_, index) => {
    const date = addDays(today, index + 1 - DAYS_SHOWN);
    return { date, ...totalsIn(dayPeriod(date, zone), sessions) };
  });

export interface GoalProgress {
  minutes: number;
  watched: number;
  left: number;
}

/** Only watching counts: not calls, nor listening with the screen dark. */
export function goalProgress(minutes: number, day: Totals): GoalProgress {
  const watched = day.byKind.watching;
  return { minutes, watched, left: Math.max(0, minutes - watched) };
}
