import type { PretendPhone } from '../model/pretendPhone';

/** Lets the phone's simulated time keep pace with the page's real time. */
export class Pace {
  private pageMs = Math.round(performance.now());

  constructor(
    private readonly phone: PretendPhone,
    private readonly isHeld: () => boolean,
  ) {}

  /** Returns what the phone's clock said at that time of the page, which may have passed already. */
  catchUp(timeStamp = performance.now()) {
    const aheadMs = Math.round(timeStamp) - this.pageMs;
    this.pageMs += Math.max(aheadMs, 0);
    const byMs = this.isHeld() ? 0 : aheadMs;
    this.phone.advance(Math.max(byMs, 0));
    return this.phone.now + Math.min(byMs, 0);
  }
}
