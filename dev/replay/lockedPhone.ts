import type { LockSettings, OverlayConfig } from '../../src/ports/plan';
import { HAND_OVERS_PER_DAY } from '../../src/rules/limits';
import { plainConfig } from '../../src/rules/overlayConfig';
import { defaultPreferences } from '../../src/rules/settings';
import { presentation } from '../../test/support/presentation';
import { packages } from '../model/packages';
import { PretendPhone } from '../model/pretendPhone';
import { bothPermissions, type PhoneState } from '../model/state';

/** A Premium phone on which the padlock has just closed over a playing video. */
export function lockedPhone(
  lock: Partial<LockSettings & OverlayConfig> = {},
  state: Partial<PhoneState> = {},
) {
  const phone = new PretendPhone({ ...bothPermissions, ...state });
  const settings: LockSettings = { ...defaultPreferences, position: 'mr', size: 'm', ...lock };
  phone.engine.setPlan({
    version: 1,
    childId: 'child',
    childChip: null,
    premiumUntil: Number.MAX_SAFE_INTEGER,
    premium: settings,
    free: defaultPreferences,
    cap: { perDay: HAND_OVERS_PER_DAY, extra: {} },
    bedtime: { from: 0, until: 0 },
    colours: presentation.colours,
    words: presentation.words,
    shortcuts: [],
  });
  phone.engine.placeOverlay({ ...plainConfig(), ...lock });
  phone.apps.open(packages.video);
  phone.engine.lock();
  return phone;
}
