import type { LocalDate } from '../ports/plan';
import { addDays } from './calendar';
import { HAND_OVERS_PER_DAY } from './limits';

export interface Quota {
  date: LocalDate;
  /** The engine's count of hand-overs on this date, from which the rest is derived. */
  counted: number;
  resets: number;
  /** Of the latest five. */
  used: number;
  bonusUsed: boolean;
}

export interface WeeklyReset {
  weekStart: LocalDate;
  /** This week's own reset. */
  available: boolean;
  savedCount: number;
  consumedOn: LocalDate | null;
}

export const extraHandOvers = (resets: number) => resets * HAND_OVERS_PER_DAY;

export const quotaFor = (date: LocalDate, counted = 0, resets = 0): Quota => ({
  date,
  counted,
  resets,
  used: Math.min(HAND_OVERS_PER_DAY, Math.max(0, counted - extraHandOvers(resets))),
  bonusUsed: resets > 0,
});

export const resetsLeft = (week: WeeklyReset) => Number(week.available) + week.savedCount;

export const firstWeek = (weekStart: LocalDate): WeeklyReset => ({
  weekStart,
  available: true,
  savedCount: 0,
  consumedOn: null,
});

/** One unused reset is saved, be it the last week's or that of a week when the app never ran. */
export function rollOver(last: WeeklyReset, weekStart: LocalDate): WeeklyReset {
  const skippedAWeek = addDays(last.weekStart, 7) < weekStart;
  return { ...firstWeek(weekStart), savedCount: Number(skippedAWeek || resetsLeft(last) > 0) };
}

/** This week's goes before the saved one. */
export const spendReset = (week: WeeklyReset, date: LocalDate): WeeklyReset => ({
  ...week,
  available: false,
  savedCount: week.available ? week.savedCount : 0,
  consumedOn: date,
});
