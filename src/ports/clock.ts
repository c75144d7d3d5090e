import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Epoch ms. */
  now(): number;
  /** A zone that Luxon knows: an IANA name, or `system`. */
  zone(): string;
  /** Android holds the call back for as long as another app is in front. */
  after(delayMs: number, callback: () => void): Unsubscribe;
}
