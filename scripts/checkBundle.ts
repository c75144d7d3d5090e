// Builds the Android bundle as a release would, and checks its size and what went into it.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { fromRoot, projectRoot } from './paths';

const limitBytes = 5_500_000;
const neverShipped = /^\/?(dev|test|bench|scripts|build)\//;
const output = fromRoot('build/android-bundle');

execFileSync(
  process.execPath,
  [
    require.resolve('expo/bin/cli'),
    'export',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    output,
  ],
  {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);

const folder = path.join(output, '_expo/static/js/android');
const [name] = fs.readdirSync(folder).filter((file) => file.endsWith('.hbc'));
if (!name) throw new Error(`There is no Hermes bundle in ${folder}`);
const bundle = path.join(folder, name);

const bytes = fs.statSync(bundle).size;
const { sources } = v.parse(
  v.object({ sources: v.array(v.string()) }),
  JSON.parse(fs.readFileSync(`${bundle}.map`, 'utf8')),
);

const faults = sources
  .filter((source) => neverShipped.test(source))
  .map((source) => `It holds ${source}.`);
if (!sources.includes('/index.ts'))
  faults.push('Its source map does not name files from the project root.');
if (bytes > limitBytes) faults.push(`It is over the limit of ${limitBytes} bytes.`);

console.log(`The Android bundle is ${bytes} bytes, from ${sources.length} modules.`);
for (const fault of faults) console.error(fault);
if (faults.length > 0) process.exitCode = 1;
