import type { Unsubscribe } from '../../src/ports/subscription';

export class Signal<Args extends unknown[] = []> {
  private readonly listeners = new Set<(...args: Args) => void>();

  readonly subscribe = (listener: (...args: Args) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(...args: Args) {
    for (const listener of this.listeners) listener(...args);
  }
}
