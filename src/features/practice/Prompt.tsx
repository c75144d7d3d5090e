import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '../../data/react';
import type { UnlockGesture } from '../../ports/plan';
import { defaultPreferences } from '../../rules/settings';
import { Art } from '../../ui/art/Art';
import { gesturePictures } from '../../ui/art/gestures';
import { Ghost } from '../../ui/art/Ghost';
import { StoryPage } from '../../ui/StoryPage';
import { useDeviceFacts } from '../../ui/useDeviceFacts';
import { GhostPointer } from './GhostPointer';

export type Stage = 'noGhost' | 'placed' | 'locked' | 'rehearsing' | 'timedOut';

const PICTURE_SIZE = 132;

const unlockInstructions: Record<UnlockGesture, MessageDescriptor> = {
  double: msg`To unlock, double-tap the ghost again.`,
  triple: msg`To unlock, triple-tap the ghost.`,
  hold: msg`To unlock, hold the ghost until the ring fills, then let go.`,
  slide: msg`To unlock, slide the ghost along its track.`,
  shake: msg`To unlock, give the phone three firm shakes.`,
};

export function Prompt({ stage, tapCount }: { stage: Stage; tapCount: number }) {
  const { t } = useLingui();
  const { unlockGesture, position } = useQuery('settings').value?.inForce ?? defaultPreferences;
  const hasAccelerometer = useDeviceFacts().value?.hasAccelerometer ?? true;
  // The engine falls back from `shake` to `double` on a device without an accelerometer.
  const gesture = unlockGesture === 'shake' && !hasAccelerometer ? 'double' : unlockGesture;
  const pages = {
    noGhost: {
      picture: <Ghost pose="hello" size={PICTURE_SIZE} />,
      title: t`Try it on a pretend video`,
      message: t`The lock is real, so you can feel how it works before your child does.`,
    },
    placed: {
      picture: <GhostPointer position={position} />,
      title: t`Double-tap the ghost`,
      message: t`It is floating at the edge of your screen. Until it is locked, any tap pauses the video.`,
    },
    locked: {
      picture: <GhostPointer position={position} />,
      title:
        tapCount === 0
          ? t`Locked. Now tap the video`
          : t`${plural(tapCount, { one: '# tap blocked', other: '# taps blocked' })}`,
      message: t(unlockInstructions[gesture]),
    },
    rehearsing: {
      picture: <Art picture={gesturePictures.volumeDown} width={PICTURE_SIZE} />,
      title: t`Hold volume-down`,
      message: t`Keep it pressed for 5 seconds, until the padlock opens.`,
    },
    timedOut: {
      picture: <Ghost pose="sleepy" size={PICTURE_SIZE} />,
      title: t`The minute is up`,
      message: t`The ghost let go by itself. Have another try whenever you like.`,
    },
  };
  return <StoryPage {...pages[stage]} />;
}
