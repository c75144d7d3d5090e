import type { LockSettings, OverlayConfig, Plan } from '../../src/ports/plan';
import { HAND_OVERS_PER_DAY } from '../../src/rules/limits';
import { plainConfig } from '../../src/rules/overlayConfig';
import { defaultPreferences } from '../../src/rules/settings';
import { presentation } from '../../test/support/presentation';
import type { Host } from '../engine/types';
import { packages } from '../model/packages';
import { PretendPhone } from '../model/pretendPhone';
import { bothPermissions, type PhoneState } from '../model/state';

export const premiumPlan = (settings: Partial<LockSettings> = {}): Plan => ({
  version: 1,
  childId: 'child',
  childChip: null,
  premiumUntil: Number.MAX_SAFE_INTEGER,
  premium: { ...defaultPreferences, position: 'mr', size: 'm', ...settings },
  free: defaultPreferences,
  cap: { perDay: HAND_OVERS_PER_DAY, extra: {} },
  bedtime: { from: 0, until: 0 },
  colours: presentation.colours,
  words: presentation.words,
  shortcuts: [],
});

/** A Premium phone on which the padlock has just closed over a playing video. */
export function lockedPhone(
  lock: Partial<LockSettings & OverlayConfig> = {},
  state: Partial<PhoneState> = {},
  storage?: Host['storage'],
) {
  const phone = new PretendPhone({ ...bothPermissions, ...state }, storage);
  phone.engine.setPlan(premiumPlan(lock));
  phone.engine.placeOverlay({ ...plainConfig(), ...lock });
  phone.apps.open(packages.video);
  phone.engine.lock();
  return phone;
}
