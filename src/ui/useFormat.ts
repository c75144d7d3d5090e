import { useLingui } from '@lingui/react';
import { DateTime } from 'luxon';
import type { LocalDate } from '../ports/plan';
import { usePorts } from './ports';

/** Numbers and dates in the phone's language, region and zone. */
export function useFormat() {
  const { i18n } = useLingui();
  const { clock } = usePorts();
  return {
    number: (value: number) => i18n.number(value),
    /** Takes epoch ms or a local date. */
    date: (when: number | LocalDate, format: Intl.DateTimeFormatOptions) => {
      const options = { zone: clock.zone(), locale: i18n.locales?.[0] };
      const time =
        typeof when === 'number'
          ? DateTime.fromMillis(when, options)
          : DateTime.fromISO(when, options);
      return time.toLocaleString(format);
    },
  };
}
