// `npm run -s replay -- FILE`: plays scenarios on the real engine and prints a JSON line for each.
import fs from 'node:fs';
import path from 'node:path';

import type { Result, Scenario } from './format';
import { parseScenarios } from './parse';
import { play } from './play';

const exitCodes = { expectationDiffers: 1, badInput: 2 };

function exitWithInputError(message: string): never {
  console.error(message);
  process.exit(exitCodes.badInput);
}

function readScenarios(file: string): Scenario[] {
  try {
    // npm runs a script from the project root. INIT_CWD is the caller's working directory.
    const bytes = fs.readFileSync(path.resolve(process.env.INIT_CWD ?? '', file));
    // Unlike Buffer, TextDecoder drops a byte-order mark.
    return parseScenarios(new TextDecoder().decode(bytes));
  } catch (error) {
    const cause = error instanceof SyntaxError ? 'Not valid JSON: ' : '';
    exitWithInputError(`${file}: ${cause}${(error as Error).message}`);
  }
}

const [file, ...extraArguments] = process.argv.slice(2);
if (!file || extraArguments.length > 0) exitWithInputError('Usage: npm run -s replay -- FILE');

// A reader such as `head` closes the pipe early. The exit code still reports the expectations.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

for (const scenario of readScenarios(file)) {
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
