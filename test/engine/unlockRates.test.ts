// Regression checks with few, seeded trials. `npm run bench` measures the rates on other seeds.
import { createAdultTrial, createToddlerTrial, measureUnlockRate } from '../../bench/unlockTrials';
import { unlockGestures } from '../../src/rules/settings';

const FIRST_SEED = 1;

it('unlocks for the poker at most a tenth as often as a stock double-tap', () => {
  const trial = createToddlerTrial({ model: 'poker', gesture: 'double' });
  const rate = measureUnlockRate(trial, FIRST_SEED, 100);
  expect(rate.stock).toBeGreaterThan(0.9);
  expect(rate.engine).toBeLessThanOrEqual(rate.stock / 10);
});

it('does not unlock for the masher', () => {
  const trial = createToddlerTrial({ model: 'masher', gesture: 'double' });
  expect(measureUnlockRate(trial, FIRST_SEED, 15)).toEqual({ engine: 0, stock: 1 });
});

it.each([
  ['parent', 0.99],
  ['grandparent', 0.95],
])("accepts the %s's first double-tap at a rate of at least %d", (model, minRate) => {
  const trial = createAdultTrial({ model, gesture: 'double', maxAttempts: 1, pokerMinutes: 0 });
  expect(measureUnlockRate(trial, FIRST_SEED, 400).engine).toBeGreaterThanOrEqual(minRate);
});

it.each(unlockGestures)(
  "accepts one of the grandparent's three attempts at %s after 5 minutes of the poker",
  (gesture) => {
    const options = { model: 'grandparent', gesture, maxAttempts: 3, pokerMinutes: 5 };
    const rate = measureUnlockRate(createAdultTrial(options), FIRST_SEED, 40);
    expect(rate.engine).toBeGreaterThanOrEqual(0.95);
  },
);
