// Usage: npm run simulate -- [--seed FIRST_SEED] [--steps STEP_COUNT]
import { parseArgs } from 'node:util';
import { Counters } from './counters';
import { runSimulation } from './runSimulation';
import { Simulation } from './simulation';

/** A longer run uses consecutive seeds, so that any failure replays in seconds. */
const MAX_STEPS_PER_SEED = 20_000;

function parseInteger(option: string, text: string, min: number) {
  const value = Number(text.replace(/[_,]/g, ''));
  if (Number.isSafeInteger(value) && value >= min) return value;
  throw new Error(`--${option} must be an integer of at least ${min}, but is "${text}"`);
}

async function main() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      steps: { type: 'string', default: '200000' },
    },
  });
  const firstSeed = parseInteger('seed', values.seed, 0);
  const stepCount = parseInteger('steps', values.steps, 1);
  const seedCount = Math.ceil(stepCount / MAX_STEPS_PER_SEED);

  const totals = new Counters();
  const failedSeeds: number[] = [];
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const simulation = new Simulation(seed);
    try {
      await runSimulation(simulation, Math.ceil(stepCount / seedCount));
      console.log(`Seed ${seed} passed ${simulation.stepCount} steps.`);
    } catch (error) {
      console.error(error.message);
      failedSeeds.push(seed);
    }
    totals.addAll(simulation.counters);
  }

  console.table(totals.toObject());
  if (failedSeeds.length > 0) throw new Error(`Failed seeds: ${failedSeeds.join(', ')}`);
  console.log('No invariant was violated.');
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
