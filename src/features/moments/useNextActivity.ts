import { useState } from 'react';
import type { NextActivity } from '../../ports/plan';
import type { Moment } from '../../rules/moments';
import { useLockStatus } from '../../ui/handOver';

/**
 * The picture waits for a timed moment, and is used up once the ghost holds that moment. So a
 * question that the parent closes does not lose it, and tonight's bath is not promised tomorrow.
 */
export function useNextActivity() {
  const { momentId } = useLockStatus();
  const [choice, setChoice] = useState<{ activity: NextActivity | null; sentWith?: string }>({
    activity: null,
  });
  if (choice.sentWith === momentId) setChoice({ activity: null });

  return {
    activity: choice.activity,
    choose: (activity: NextActivity | null) => setChoice({ activity }),
    sendWith(moment: Moment) {
      if (moment.timerMinutes === null) return null;
      setChoice({ ...choice, sentWith: moment.id });
      return choice.activity;
    },
  };
}
