import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Moment } from '../../rules/moments';

/** What a moment does, in one line. */
export function useMomentSummary(moment: Moment) {
  const { t } = useLingui();
  const { timerMinutes: minutes, endAction, soundOnScreenOff } = moment;

  function timer() {
    if (minutes === null) return t`No timer`;
    const length = t`${plural(minutes, { one: '# minute', other: '# minutes' })}`;
    if (endAction === 'restoreTouch') return t`${length}, then touch returns`;
    return soundOnScreenOff ? length : t`${length}, then the screen goes off`;
  }

  return [
    timer(),
    soundOnScreenOff && t`Screen off, sound on`,
    moment.hideGhost && t`Ghost hidden`,
    moment.placeReachable && t`Ghost within reach`,
    moment.keepCall && t`The call stays connected`,
  ]
    .filter(Boolean)
    .join(' · ');
}
