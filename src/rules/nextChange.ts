import { nextBedtimeSwitch } from './bedtime';
import { nextStrikeOf } from './calendar';
import { type Entitlement, premiumStatus } from './premium';
import { NOTE_HOUR } from './weeklyNotes';

/** The next instant at which time alone can change what a screen shows. */
export function nextChangeByClock(entitlement: Entitlement, now: number, zone: string) {
  const premiumDates = [entitlement.expiresAt, premiumStatus(entitlement, now).until];
  return Math.min(
    nextStrikeOf(0, now, zone),
    nextStrikeOf(NOTE_HOUR, now, zone),
    nextBedtimeSwitch(now, zone),
    ...premiumDates.filter((date): date is number => date !== null && date > now),
  );
}
