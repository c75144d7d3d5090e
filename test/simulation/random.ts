import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A seeded pseudo-random generator. Every choice of a simulation comes from one instance. */
export class Random {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both `min` and `max` are inclusive. */
  nextInt(min: number, max: number) {
    return uniformInt(this.generator, min, max);
  }

  /** Returns true with the given probability, which has a resolution of 0.001. */
  nextBoolean(probability = 0.5) {
    return this.nextInt(0, 999) < probability * 1000;
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[this.nextInt(0, items.length - 1)];
  }

  /** Each weight is a positive integer. */
  pickWeighted<Item>(entries: [weight: number, item: Item][]) {
    return this.pickItem(entries.flatMap(([weight, item]) => Array<Item>(weight).fill(item)));
  }
}
