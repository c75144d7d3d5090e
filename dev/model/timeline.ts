interface Entry {
  at: number;
  run: () => void;
}

/** A phone has been on for a while, so code that mistakes zero for "long ago" or "just now" shows. */
const sinceBootMs = 3_600_000;

/** The monotonic clock and what is due on it. Time passes only in `advance`. */
export class Timeline {
  now = sinceBootMs;
  /** Soonest last. It holds a handful of entries, so a heap would not pay. */
  private readonly queue: Entry[] = [];

  /** Entries due at one instant run in the order in which they were added. Returns a cancel. */
  at(time: number, run: () => void) {
    const entry = { at: Math.max(time, this.now), run };
    const place = this.queue.findIndex((other) => other.at <= entry.at);
    this.queue.splice(place < 0 ? this.queue.length : place, 0, entry);
    return () => {
      const index = this.queue.indexOf(entry);
      if (index >= 0) this.queue.splice(index, 1);
    };
  }

  after(delayMs: number, run: () => void) {
    return this.at(this.now + delayMs, run);
  }

  /** What is due at the very end has happened when this returns. */
  advance(byMs: number) {
    const end = this.now + byMs;
    for (let next = this.queue.at(-1); next && next.at <= end; next = this.queue.at(-1)) {
      this.queue.pop();
      this.now = next.at;
      next.run();
    }
    this.now = end;
  }
}

/** One pending call at most: setting it again replaces the time. */
export class Timer {
  private cancel: (() => void) | null = null;

  constructor(
    private readonly timeline: Timeline,
    private readonly run: () => void,
  ) {}

  set(time: number | null) {
    this.cancel?.();
    this.cancel = time === null ? null : this.timeline.at(time, this.run);
  }
}
