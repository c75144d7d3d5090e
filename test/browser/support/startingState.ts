import { DateTime } from 'luxon';

import type { Extras } from '../../../dev/desk/extras';
import type { Saved } from '../../../dev/desk/saved';
import { screenSizes, type ScreenSize } from '../../../dev/model/screenSizes';
import { bothPermissions, type PhoneState } from '../../../dev/model/state';

export interface Start {
  /** A fresh install: no permissions, and onboarding to come. */
  fresh?: boolean;
  /** Overlay, accessibility and notifications. */
  permissions?: boolean;
  /** A monthly subscription, bought just now. */
  premium?: boolean;
  sampleFamily?: boolean;
  /** In `zone`. */
  date?: string;
  zone?: string;
  language?: string;
  size?: ScreenSize;
  largeText?: boolean;
  phone?: Partial<PhoneState>;
  extras?: Partial<Extras>;
}

/** The phone as if the page had saved it. By default: a free user on Home, one Wednesday morning. */
export function startingState({
  fresh = false,
  permissions = !fresh,
  premium = false,
  sampleFamily = false,
  date = '2027-01-06T10:00',
  zone = 'Europe/London',
  language = 'en-GB',
  size = 'usual',
  largeText = false,
  phone,
  extras,
}: Start): Saved {
  const wallMs = DateTime.fromISO(date, { zone }).toMillis();
  return {
    wallMs,
    realMs: Date.now(),
    phone: {
      zone,
      size: screenSizes[size],
      largeText,
      ...(permissions && { ...bothPermissions, notificationPermission: 'granted' }),
      ...phone,
    },
    extras: {
      clockHeld: true,
      language,
      errands: fresh ? [] : [sampleFamily ? 'loadSampleFamily' : 'skipOnboarding'],
      ...(premium && {
        subscription: { status: 'active', period: 'monthly', purchasedAt: wallMs },
      }),
      ...extras,
    },
  };
}
