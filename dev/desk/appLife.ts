import type { LockEvent } from '../../src/ports/touchLock';
import { Signal } from '../model/signal';

/** One life of the app's JavaScript. Its frame listens only here, so a dead frame hears nothing. */
export class AppLife {
  readonly id = crypto.randomUUID();
  /** The phone changed, or time passed. */
  readonly pulses = new Signal();
  readonly lockEvents = new Signal<[LockEvent]>();
  /** Waiting for the frame to take them. */
  readonly deliveries = new Set<'wakeUp' | 'weeklyNotice'>();
  readonly backHandlers = new Set<() => boolean>();
  /** False after a headless wake-up, or a swipe in Recents: JavaScript runs, with no screens. */
  hasActivity = false;
  backgroundSyncs = 0;

  takesBack() {
    return [...this.backHandlers].reverse().some((handler) => handler());
  }
}
