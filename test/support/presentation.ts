import type { Presentation } from '../../src/data/store';
import { palettes } from '../../src/ui/palette';

/** Fixed words, for runs outside Babel, where the app's own Lingui messages cannot be loaded. */
export const presentation: Presentation = {
  defaultChildName: 'My child',
  presetNames: {
    cartoon: 'Cartoon time',
    car: 'In the car',
    bedtime: 'Bedtime story',
    call: 'Call',
  },
  weeklyNotice: { title: 'Weekly note', body: 'It is ready.', channelName: 'Notes' },
  noteText: ({ minutes }) => `${minutes} minutes`,
  colours: palettes,
  words: {
    ghostUnlocked: 'Ghost, unlocked',
    ghostLocked: 'Ghost, locked',
    lock: 'Lock',
    unlock: 'Unlock',
    remove: 'Remove the ghost',
    howToLock: 'Double-tap to lock',
    onceMore: 'Once more',
    hintDouble: 'Double-tap',
    hintTriple: 'Triple-tap',
    hintHold: 'Hold',
    hintSlide: 'Slide',
    hintShake: 'Shake',
    noContent: 'Unlock, start the video, lock again',
    unlockToAnswer: 'Unlock to answer',
    notLocked: 'Not locked',
    notLockedQuota: 'Not locked. No hand-overs left today.',
    notLockedStorage: 'Not locked. Storage is full.',
    seeOptions: 'See options',
    lastOne: 'Last one today',
    fiveMore: '5 more minutes',
    endGently: 'End gently',
    stopped: 'The lock has stopped',
    stoppedByPermission: 'A permission was switched off.',
    stoppedByFailure: 'Something went wrong.',
  },
};
