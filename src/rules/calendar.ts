import { DateTime } from 'luxon';
import type { LocalDate } from '../ports/plan';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Epoch ms. It includes `from` and stops just short of `until`. */
export interface Period {
  from: number;
  until: number;
}

const dateOf = (time: DateTime): LocalDate => {
  const date = time.toISODate();
  if (date === null) throw new RangeError(time.invalidExplanation ?? 'Not a date');
  return date;
};

const onCalendar = (date: LocalDate) => DateTime.fromISO(date, { zone: 'utc' });

export const localDate = (instant: number, zone: string) =>
  dateOf(DateTime.fromMillis(instant, { zone }));

export const addDays = (date: LocalDate, days: number) => dateOf(onCalendar(date).plus({ days }));

export const mondayOf = (date: LocalDate) => dateOf(onCalendar(date).startOf('week'));

/** When the clocks of a zone show this hour on this date. */
export const instantAt = (date: LocalDate, hour: number, zone: string) =>
  onCalendar(date).set({ hour }).setZone(zone, { keepLocalTime: true }).toMillis();

/** Found by calendar, since a day on which the clocks change is not 24 hours long. */
export const dayPeriod = (date: LocalDate, zone: string): Period => ({
  from: instantAt(date, 0, zone),
  until: instantAt(addDays(date, 1), 0, zone),
});

/** The first time after `now` at which the clocks strike this hour. */
export function nextStrikeOf(hour: number, now: number, zone: string) {
  const today = localDate(now, zone);
  const todays = instantAt(today, hour, zone);
  return todays > now ? todays : instantAt(addDays(today, 1), hour, zone);
}

/** Hermes's Intl rejects Android's fixed-offset ids such as "GMT+05:30". Luxon parses "UTC+05:30" itself. */
export const normalizeZoneId = (zoneId: string) => zoneId.replace(/^GMT(?=[+-])/, 'UTC');
