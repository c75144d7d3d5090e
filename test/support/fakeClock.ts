import type { Clock } from '../../src/ports/clock';
import { at, LONDON } from './time';

export class FakeClock implements Clock {
  time = at('2027-01-04 12:00');
  zoneName = LONDON;
  private readonly alarms = new Set<{ due: number; callback: () => void }>();

  now = () => this.time;
  zone = () => this.zoneName;

  after = (delayMs: number, callback: () => void) => {
    const alarm = { due: this.time + delayMs, callback };
    this.alarms.add(alarm);
    return () => void this.alarms.delete(alarm);
  };

  /** Moves to a London time such as `2027-01-04 19:00`, and fires what has fallen due. */
  set(time: string) {
    this.time = at(time);
    for (const alarm of [...this.alarms]) {
      if (alarm.due <= this.time && this.alarms.delete(alarm)) alarm.callback();
    }
  }
}
