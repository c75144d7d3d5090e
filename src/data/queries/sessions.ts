import { Q } from '@nozbe/watermelondb';
import type { Period } from '../../rules/calendar';
import type { Reader } from '../store/reader';

export const sessionsSince = (db: Reader, instant: number) =>
  db.rows('sessions', Q.where('lockedUntil', Q.gte(instant)));

/** With the child in the query, SQLite would choose that index and walk their whole history. */
export const childSessionsIn = async (db: Reader, childId: string, period: Period) =>
  (await sessionsSince(db, period.from)).filter(
    (session) => session.childId === childId && session.lockedAt < period.until,
  );

export const hasHistory = async (db: Reader, childId: string) =>
  (await db.first('sessions', Q.where('childId', childId))) !== undefined;
