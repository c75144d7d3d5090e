import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const scenario = { name: 'idle', steps: [], until: 1000, expect: { state: 'locked' } };

let tempDirectory;
beforeAll(() => {
  tempDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'replay-'));
});
afterAll(() => fs.rmSync(tempDirectory, { recursive: true }));

/** Writes `scenarios` to a file and returns the Node arguments that replay it. */
function prepareArguments(scenarios) {
  const file = path.join(tempDirectory, 'scenarios.json');
  fs.writeFileSync(file, JSON.stringify(scenarios));
  return ['--import', 'tsx', require.resolve('../../dev/replay/index.ts'), file];
}

function runReplay(scenarios) {
  return spawnSync(process.execPath, prepareArguments(scenarios), { encoding: 'utf8' });
}

it('prints one JSON line for each scenario, in order', () => {
  const { stdout } = runReplay([scenario, { ...scenario, name: 'second' }]);
  const lines = stdout.trimEnd().split('\n');
  expect(lines.map((line) => JSON.parse(line).name)).toEqual(['idle', 'second']);
});

it('exits with 1 when an expectation differs', () => {
  expect(runReplay([{ ...scenario, expect: { volume: 3 } }])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('"idle": volume is 10, expected 3'),
  });
});

it('exits with 2 and names the scenario and field when the file is malformed', () => {
  const malformed = { ...scenario, name: 'no y', steps: [{ at: 0, do: 'tap', x: 0 }] };
  expect(runReplay([scenario, malformed])).toMatchObject({
    status: 2,
    stdout: '',
    stderr: expect.stringContaining('scenario 2 ("no y"): steps[0].y'),
  });
});

it('exits with 0 when the reader closes the pipe early', async () => {
  const replayProcess = spawn(process.execPath, prepareArguments([scenario, scenario]));
  replayProcess.stdout.destroy();
  const [exitCode] = await once(replayProcess, 'exit');
  expect(exitCode).toBe(0);
});
