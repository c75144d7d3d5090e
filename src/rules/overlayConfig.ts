import type { OverlayConfig } from '../ports/plan';
import { needsPremium } from './limits';
import { type Moment, plainLock } from './moments';

/** "Place the ghost", or a pinned app: the ghost waits for the parent to lock. */
export const plainConfig = (targetPackage: string | null = null): OverlayConfig => ({
  ...plainLock,
  momentId: null,
  targetPackage,
  next: null,
  lockAtOnce: false,
  practice: false,
  needsPremium: false,
});

export const practiceConfig: OverlayConfig = { ...plainConfig(), practice: true };

export const momentConfig = (
  moment: Moment,
  { lockAtOnce = true, next = null }: Partial<Pick<OverlayConfig, 'lockAtOnce' | 'next'>> = {},
): OverlayConfig => ({
  momentId: moment.id,
  timerMinutes: moment.timerMinutes,
  endAction: moment.endAction,
  soundOnScreenOff: moment.soundOnScreenOff,
  hideGhost: moment.hideGhost,
  placeReachable: moment.placeReachable,
  keepCall: moment.keepCall,
  targetPackage: moment.targetPackage,
  next: moment.timerMinutes === null ? null : next,
  lockAtOnce,
  practice: false,
  needsPremium: needsPremium.moment(moment),
});
