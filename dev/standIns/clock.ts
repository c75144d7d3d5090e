import type { Clock } from '../../src/ports/clock';
import type { Link } from './link';

export const pretendClock = ({ desk, life }: Link): Clock => ({
  now: () => desk.phone.wallMs,
  zone: () => desk.phone.state.zone,
  after(delayMs, callback) {
    const dueAt = desk.phone.now + delayMs;
    const cancel = life.pulses.subscribe(() => {
      if (desk.phone.now < dueAt || !desk.appInFront) return;
      cancel();
      callback();
    });
    return cancel;
  },
});
