import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { GhostPosition, UnlockGesture } from '../../../ports/plan';

const places = {
  tl: msg`Look in the top left corner.`,
  tr: msg`Look in the top right corner.`,
  ml: msg`Look halfway down the left edge.`,
  mr: msg`Look halfway down the right edge.`,
  bl: msg`Look in the bottom left corner.`,
  br: msg`Look in the bottom right corner.`,
};

// "Towards the middle" would send a finger diagonally from a corner, and off the level track.
const slideAcross = msg({
  message: 'Put one finger on it and go straight across the screen. Then let go.',
  comment: 'Babysitter card. The finger must move horizontally, and well past the middle.',
});

const gestures = {
  double: {
    title: msg({ message: 'Tap it twice', comment: 'Short heading. “It” is the ghost.' }),
    detail: msg`Two quick taps with one finger. Then wait a moment.`,
  },
  triple: {
    title: msg({ message: 'Tap it 3 times', comment: 'Short heading. “It” is the ghost.' }),
    detail: msg`Three quick taps with one finger. Then wait a moment.`,
  },
  hold: {
    title: msg({ message: 'Press and hold it', comment: 'Short heading. “It” is the ghost.' }),
    detail: msg({
      message: 'Keep one finger on it until the ring fills. Then let go at once.',
      comment: 'Babysitter card. Holding on for too long does not unlock, so keep “at once”.',
    }),
  },
  slideLeft: {
    title: msg({ message: 'Slide to the left', comment: 'Short heading. A finger slides.' }),
    detail: slideAcross,
  },
  slideRight: {
    title: msg({ message: 'Slide to the right', comment: 'Short heading. A finger slides.' }),
    detail: slideAcross,
  },
  shake: {
    title: msg({ message: 'Shake the phone', comment: 'Short heading.' }),
    detail: msg`Hold it tight and shake it hard, 3 times back and forth.`,
  },
};

export interface Instruction {
  title: string;
  detail: string;
}

export interface Guide {
  /** The one in force, which after a lapse of Premium is not the one that was chosen. */
  unlockGesture: UnlockGesture;
  position: GhostPosition;
  name: string | null;
  /** "Once more" as the ghost says it: in the phone's language, whatever the card's. */
  onceMore: string;
}

export const isOnTheRight = (position: GhostPosition) => position.endsWith('r');

export function guideWords(i18n: I18n, { unlockGesture, position, name, onceMore }: Guide) {
  const slide = isOnTheRight(position) ? 'slideLeft' : 'slideRight';
  const gesture = gestures[unlockGesture === 'slide' ? slide : unlockGesture];
  return {
    greeting: i18n._(
      name === null
        ? msg({
            message: 'For the grown-up in charge',
            comment: 'Opens the babysitter card, which may go to a grandparent or a babysitter.',
          })
        : msg({
            message: `Looking after ${name}?`,
            comment: 'Opens the babysitter card. The name is a child’s.',
          }),
    ),
    title: i18n._(
      msg({ message: 'How to unlock the phone', comment: 'A title: two lines of 16 letters.' }),
    ),
    reason: i18n._(msg`A friendly ghost guards the screen from little fingers.`),
    find: {
      title: i18n._(msg({ message: 'Find the ghost', comment: 'Short heading.' })),
      detail: [
        places[position],
        msg({
          message: 'It works even when it’s invisible.',
          comment: 'Follows “Look in the top left corner.” “It” is the ghost.',
        }),
      ]
        .map((sentence) => i18n._(sentence))
        .join(' '),
    },
    unlock: { title: i18n._(gesture.title), detail: i18n._(gesture.detail) },
    // A card outlives Premium, and a phone with no motion sensor cannot feel a shake.
    fallback:
      unlockGesture === 'double'
        ? null
        : {
            title: i18n._(msg`If that fails, double-tap`),
            detail: i18n._(msg`Two quick taps on the ghost, then wait.`),
          },
    repeat: {
      title: i18n._(
        msg({
          message: `If it says “${onceMore}”`,
          comment: '“It” is the ghost, which shows “Once more” in the phone’s language.',
        }),
      ),
      detail: i18n._(msg`Do the same again, straight away.`),
    },
    relock: {
      title: i18n._(msg`To lock it again`),
      detail: i18n._(msg`Tap the ghost twice. The padlock closes.`),
    },
    emergency: {
      title: i18n._(msg({ message: 'Still locked?', comment: 'Short heading, about the phone.' })),
      detail: i18n._(msg`Hold the volume-down button on the side of the phone for 5 seconds.`),
    },
  };
}
