import { DateTime } from 'luxon';

export const LONDON = 'Europe/London';
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Epoch ms of a time such as `2027-01-04 12:00`, which is a Monday. */
export const at = (time: string, zone = LONDON) => DateTime.fromSQL(time, { zone }).toMillis();
