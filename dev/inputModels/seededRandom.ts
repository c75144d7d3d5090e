import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Reproducible samples: the same seed gives the same sequence. */
export class SeededRandom {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Uniform in [min, max). */
  nextFloat(min: number, max: number) {
    return min + (max - min) * uniformFloat64(this.generator);
  }

  /** Uniform in [min, max]. */
  nextInt(min: number, max: number) {
    return uniformInt(this.generator, min, max);
  }

  nextBoolean(probability: number) {
    return uniformFloat64(this.generator) < probability;
  }

  /** `items` must not be empty. */
  pickItem<Item>(items: readonly Item[]) {
    return items[this.nextInt(0, items.length - 1)] as Item;
  }

  /** Each weight must be a positive integer. */
  pickWeighted<Item>(entries: [weight: number, item: Item][]) {
    return this.pickItem(entries.flatMap(([weight, item]) => Array<Item>(weight).fill(item)));
  }

  nextAngle() {
    return this.nextFloat(0, 2 * Math.PI);
  }

  nextExponential(mean: number) {
    return -mean * Math.log(1 - uniformFloat64(this.generator));
  }

  /** The magnitude of an error that is normally distributed on both axes. */
  nextRayleigh(mean: number) {
    return mean * Math.sqrt((4 / Math.PI) * this.nextExponential(1));
  }

  /** `sigma` is the standard deviation of the sample's logarithm. */
  nextLogNormal(median: number, sigma: number) {
    const standardNormal = Math.sqrt(2 * this.nextExponential(1)) * Math.cos(this.nextAngle());
    return median * Math.exp(sigma * standardNormal);
  }
}
