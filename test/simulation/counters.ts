/** Named event counts, which show what a run has covered. */
export class Counters {
  private readonly counts = new Map<string, number>();

  increment(name: string, amount = 1) {
    this.counts.set(name, (this.counts.get(name) ?? 0) + amount);
  }

  addAll(other: Counters) {
    for (const [name, count] of other.counts) this.increment(name, count);
  }

  toObject() {
    return Object.fromEntries([...this.counts].sort(([a], [b]) => a.localeCompare(b)));
  }
}
