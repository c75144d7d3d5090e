import { useEffect, useState, type MouseEvent } from 'react';

import { useDesk } from '../useDesk';
import { useFingers } from '../useFingers';

/** A player's position by the phone's clock, and the handlers of the surface that a tap pauses. */
export function usePlayer(app: string, lengthSeconds: number) {
  const { phone } = useDesk();
  const fingers = useFingers();
  const playing = phone.state.player === app;
  const [seconds, seek] = useState(0);

  useEffect(() => {
    if (!playing) return;
    let readAt = phone.now;
    const timer = setInterval(() => {
      const played = (phone.now - readAt) / 1000;
      readAt = phone.now;
      seek((position) => (position + played) % lengthSeconds);
    }, 500);
    return () => clearInterval(timer);
  }, [phone, playing, lengthSeconds]);

  const surface = {
    ...fingers,
    'aria-label': playing ? 'Pause' : 'Play',
    // The phone has already dealt with a finger. This is for the keyboard.
    onClick: ({ detail }: MouseEvent) => {
      if (detail === 0 && !phone.shielded) phone.set({ player: playing ? null : app });
    },
  };
  return { playing, seconds, lengthSeconds, seek, surface };
}
