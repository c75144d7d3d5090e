// `npm run -s replay -- FILE`: plays scenarios on the real engine and prints a JSON line for each.
import fs from 'node:fs';
import path from 'node:path';

import type { Result, Scenario } from './format';
import { parseScenarios } from './parse';
import { play } from './play';

const exitCodes = { expectationDiffers: 1, badInput: 2 };

function refuse(message: string): never {
  console.error(message);
  process.exit(exitCodes.badInput);
}

function read(file: string): Scenario[] {
  try {
    // npm runs a script from the project's root, and INIT_CWD is where the user stands.
    const bytes = fs.readFileSync(path.resolve(process.env.INIT_CWD ?? '', file));
    // Unlike Buffer, TextDecoder drops a byte-order mark.
    return parseScenarios(new TextDecoder().decode(bytes));
  } catch (error) {
    const cause = error instanceof SyntaxError ? 'Not valid JSON: ' : '';
    refuse(`${file}: ${cause}${(error as Error).message}`);
  }
}

const [file, ...surplus] = process.argv.slice(2);
if (!file || surplus.length > 0) refuse('Usage: npm run -s replay -- FILE');

for (const scenario of read(file)) {
  const { result, failures } = play(scenario);
  console.log(JSON.stringify(result));
  for (const failure of failures) console.error(`"${scenario.name}": the engine logged ${failure}`);
  for (const [field, expected] of Object.entries(scenario.expect ?? {})) {
    const actual = result[field as keyof Result];
    if (actual === expected) continue;
    console.error(
      `"${scenario.name}": ${field} is ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`,
    );
    process.exitCode = exitCodes.expectationDiffers;
  }
}
