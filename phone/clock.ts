import { getCalendars } from 'expo-localization';

import type { Clock } from '../src/ports/clock';
import { normalizeZoneId } from '../src/rules/calendar';

export const clock: Clock = {
  now: () => Date.now(),
  // Hermes caches the zone at start-up, and the process can outlive a time zone change.
  zone: () => normalizeZoneId(getCalendars()[0].timeZone ?? 'system'),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
