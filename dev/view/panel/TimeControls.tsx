import { Duration, type DurationLikeObject } from 'luxon';

import { useDesk } from '../useDesk';
import { useNow } from '../useNow';
import { Chip, Group } from './parts';

const skips: Record<string, DurationLikeObject> = {
  '+1 min': { minutes: 1 },
  '+10 min': { minutes: 10 },
  '+1 hour': { hours: 1 },
  '+1 day': { days: 1 },
};

/** Seconds left: just before the badge, then just before the fade, so that each is seen to start. */
const timerStops = [122, 3];

export function TimeControls() {
  const desk = useDesk();
  const now = useNow();
  const secondsLeft = desk.status.secondsLeft ?? 0;
  const stop = timerStops.find((seconds) => seconds < secondsLeft);

  const skipToSunday = () => {
    const thisWeek = now.set({ weekday: 7, hour: 19, minute: 0 });
    const evening = thisWeek > now ? thisWeek : thisWeek.plus({ weeks: 1 });
    desk.skip(evening.toMillis() - desk.phone.wallMs);
  };

  return (
    <Group title="Skip time" note={now.toFormat('ccc d LLL, HH:mm')}>
      {Object.entries(skips).map(([label, span]) => (
        <Chip
          key={label}
          label={label}
          onClick={() => desk.skip(Duration.fromObject(span).toMillis())}
        />
      ))}
      <Chip
        label={stop === timerStops[0] ? 'To the last 2 min' : 'To the timer’s end'}
        disabled={stop === undefined}
        onClick={() => desk.skip((secondsLeft - (stop ?? 0)) * 1000)}
      />
      <Chip label="To Sunday 19:00" onClick={skipToSunday} />
    </Group>
  );
}
