import { useMachine } from '@xstate/react';
import { useEffect } from 'react';
import type { Unsubscribe } from '../../ports/subscription';
import { usePorts } from '../../ui/ports';
import { usePracticeLock } from '../../ui/usePracticeLock';
import { checkMachine } from './checkMachine';

export function usePhoneCheck() {
  const { clock } = usePorts();
  const [check, send] = useMachine(checkMachine, {
    clock: {
      setTimeout: (callback: () => void, delayMs: number) => clock.after(delayMs, callback),
      clearTimeout: (cancel: Unsubscribe) => cancel(),
    },
  });
  const { locked, tally, lock } = usePracticeLock({
    onEnded: (reason) => send({ type: 'ended', reason }),
    onBackLeaked: () => send({ type: 'backLeaked' }),
  });

  useEffect(() => {
    if (locked) send({ type: 'locked' });
  }, [locked, send]);
  useEffect(() => send({ type: 'tallied', tally }), [tally, send]);

  return {
    check,
    start: lock,
    answerShade: (closed: boolean) => send({ type: 'shadeAnswered', closed }),
  };
}
