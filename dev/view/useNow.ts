import { DateTime } from 'luxon';
import { useSyncExternalStore } from 'react';

import { useDesk } from './useDesk';

const minuteMs = 60_000;

function everySecond(listener: () => void) {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** The pretend phone's date and time, to the minute. */
export function useNow() {
  const { phone } = useDesk();
  const minute = useSyncExternalStore(everySecond, () => Math.floor(phone.wallMs / minuteMs));
  return DateTime.fromMillis(minute * minuteMs, { zone: phone.state.zone, locale: 'en-GB' });
}
