import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { EndReason } from '../ports/journal';
import type { TouchLock } from '../ports/touchLock';
import { useLockStatus, useStartHandOver } from './handOver';
import { usePorts } from './ports';
import { useBack } from './useBack';

interface Listeners {
  onEnded: (reason: EndReason) => void;
  /** A Back got past the lock. It never leaves the screen. */
  onBackLeaked?: () => void;
}

async function removeIdleGhost(touchLock: TouchLock) {
  const { practice, state } = await touchLock.getStatus();
  if (practice && state === 'placed') await touchLock.removeOverlay();
}

/** A real lock over the calling screen. Its ghost goes when the lock ends or the screen is left. */
export function usePracticeLock({ onEnded, onBackLeaked }: Listeners) {
  const { touchLock } = usePorts();
  const start = useStartHandOver();
  const status = useLockStatus();
  const focused = useIsFocused();
  const state = status.practice && focused ? status.state : 'hidden';
  const locked = state === 'locked' || state === 'ending';

  useBack(() => onBackLeaked?.(), locked);

  const ended = useEffectEvent((reason: EndReason) => {
    if (state === 'hidden') return;
    onEnded(reason);
    removeIdleGhost(touchLock).catch(console.warn);
  });
  useEffect(
    () =>
      touchLock.subscribe((event) => {
        if (event.type === 'ended') ended(event.reason);
      }),
    [touchLock],
  );

  useEffect(() => {
    if (!focused) return;
    return () => void removeIdleGhost(touchLock).catch(console.warn);
  }, [touchLock, focused]);

  return {
    placed: state === 'placed',
    locked,
    tally: status.tally,
    place: () => start({ practice: true }),
    lock: () => start({ practice: true, lockAtOnce: true }),
  };
}
