import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { OverlayColours, OverlayWords } from '../ports/plan';
import { palettes, type Palette } from '../ui/palette';

export const overlayWords = (i18n: I18n): OverlayWords => ({
  ghostUnlocked: i18n._(msg`Ghost, unlocked`),
  ghostLocked: i18n._(msg`Ghost, locked`),
  lock: i18n._(msg`Lock`),
  unlock: i18n._(msg`Unlock`),
  remove: i18n._(msg`Remove the ghost`),
  howToLock: i18n._(msg`Double-tap to lock`),
  onceMore: i18n._(msg`Once more`),
  hintDouble: i18n._(msg`Double-tap the ghost, or hold volume-down for 5 seconds`),
  hintTriple: i18n._(msg`Triple-tap the ghost, or hold volume-down for 5 seconds`),
  hintHold: i18n._(
    msg`Hold the ghost until the ring fills and let go, or hold volume-down for 5 seconds`,
  ),
  hintSlide: i18n._(msg`Slide the ghost along its track, or hold volume-down for 5 seconds`),
  hintShake: i18n._(msg`Shake the phone, or hold volume-down for 5 seconds`),
  noContent: i18n._(msg`Unlock, start the video, lock again`),
  unlockToAnswer: i18n._(msg`Unlock to answer`),
  notLocked: i18n._(msg`Not locked`),
  notLockedQuota: i18n._(msg`Not locked. No hand-overs left today.`),
  notLockedStorage: i18n._(msg`Not locked. The phone’s storage is full.`),
  seeOptions: i18n._(msg`See options`),
  lastOne: i18n._(msg`Last one today`),
  fiveMore: i18n._(msg`5 more minutes`),
  endGently: i18n._(msg`End gently`),
  stopped: i18n._(msg`The lock has stopped`),
  stoppedByPermission: i18n._(
    msg`A permission was switched off, so the phone is no longer locked.`,
  ),
  stoppedByFailure: i18n._(msg`The ghost was interrupted, so the phone is no longer locked.`),
});

const pick = ({ surface, ink, action, onAction, alert, onAlert }: Palette): OverlayColours => ({
  surface,
  ink,
  action,
  onAction,
  alert,
  onAlert,
});

export const overlayColours = { day: pick(palettes.day), bedtime: pick(palettes.bedtime) };
