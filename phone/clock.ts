import { getCalendars } from 'expo-localization';

import type { Clock } from '../src/ports/clock';

export const clock: Clock = {
  now: () => Date.now(),
  // Hermes keeps the zone it started in, and the accessibility service keeps it alive across journeys.
  zone: () => getCalendars()[0].timeZone ?? 'system',
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
