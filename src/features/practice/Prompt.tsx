import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';
import { useQuery } from '../../data/react';
import type { UnlockGesture } from '../../ports/plan';
import { Art } from '../../ui/art/Art';
import { gesturePictures } from '../../ui/art/gestures';
import { poses } from '../../ui/art/poses';
import { usePorts } from '../../ui/ports';
import { StoryPage } from '../../ui/StoryPage';

export type Stage = 'noGhost' | 'placed' | 'locked' | 'rehearsing' | 'timedOut';

const howToUnlock: Record<UnlockGesture, MessageDescriptor> = {
  double: msg`To unlock, double-tap the ghost again.`,
  triple: msg`To unlock, triple-tap the ghost.`,
  hold: msg`To unlock, hold the ghost until the ring fills, then let go.`,
  slide: msg`To unlock, slide the ghost along its track.`,
  shake: msg`To unlock, give the phone three firm shakes.`,
};

/** The engine takes a double-tap in place of a shake on a phone that cannot feel one. */
function useGestureInForce(): UnlockGesture {
  const { device } = usePorts();
  const gesture = useQuery('settings').value?.inForce.unlockGesture ?? 'double';
  const [feelsShakes, setFeelsShakes] = useState(true);
  useEffect(() => {
    device.getFacts().then((facts) => setFeelsShakes(facts.hasAccelerometer), console.warn);
  }, [device]);
  return gesture === 'shake' && !feelsShakes ? 'double' : gesture;
}

export function Prompt({ stage }: { stage: Stage }) {
  const { t } = useLingui();
  const gesture = useGestureInForce();
  const { picture, title, message } = {
    noGhost: {
      picture: poses.hello,
      title: t`Try it on a pretend video`,
      message: t`The lock is real, so you can feel how it works before your child does.`,
    },
    placed: {
      picture: gesturePictures.double,
      title: t`Double-tap the ghost`,
      message: t`It is floating at the edge of your screen. Until it is locked, any tap pauses the video.`,
    },
    locked: {
      picture: gesturePictures[gesture],
      title: t`Locked. Try tapping the video`,
      message: t(howToUnlock[gesture]),
    },
    rehearsing: {
      picture: gesturePictures.volumeDown,
      title: t`Hold volume-down`,
      message: t`Keep it pressed for 5 seconds, until the padlock opens.`,
    },
    timedOut: {
      picture: poses.sleepy,
      title: t`The minute is up`,
      message: t`The ghost let go by itself. Have another try whenever you like.`,
    },
  }[stage];
  return (
    <StoryPage picture={<Art picture={picture} width={132} />} title={title} message={message} />
  );
}
