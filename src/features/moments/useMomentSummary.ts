import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Moment } from '../../rules/moments';

/** Returns short translated phrases that describe the timer and options of `moment`. */
export function useMomentSummary(moment: Moment) {
  const { t } = useLingui();
  const { timerMinutes: minutes, soundOnScreenOff } = moment;
  const endAction = minutes === null ? null : moment.endAction;
  return [
    minutes === null ? t`No timer` : t`${plural(minutes, { one: '# minute', other: '# minutes' })}`,
    soundOnScreenOff && t`Screen off, sound on`,
    endAction === 'screenOff' && !soundOnScreenOff && t`Then screen off`,
    endAction === 'restoreTouch' && t`Then touch returns`,
    moment.hideGhost && t`Ghost hidden`,
    moment.placeReachable && t`Ghost within reach`,
    moment.keepCall && t`Stays connected`,
  ].filter((phrase) => phrase !== false);
}
