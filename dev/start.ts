// `npm run dev`: serves the pretend phone. dev/ is an Expo project of its own, with its own entry.
import { spawn } from 'node:child_process';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';

import { fail } from '../scripts/kotlin/compiler';

function chosenPort() {
  const usage = 'Usage: npm run dev [-- --port N], with N from 1 to 65535.';
  try {
    const { values } = parseArgs({ options: { port: { type: 'string', default: '8081' } } });
    const port = Number(values.port);
    return Number.isInteger(port) && port > 0 && port < 2 ** 16 ? port : fail(usage);
  } catch {
    return fail(usage);
  }
}

function serve(port: number) {
  console.log(`\nThe pretend phone is at http://localhost:${port}\n`);
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--localhost', '--port', String(port)],
    {
      stdio: 'inherit',
      // Headless mode stops Expo from downloading the React Native DevTools.
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (code) => process.exit(code ?? 0));
}

// Expo would offer another port, and the address printed here would be wrong.
const port = chosenPort();
const probe = createServer()
  .on('error', ({ message }) => fail(`${message}\nChoose another port: npm run dev -- --port N`))
  .listen(port, 'localhost', () => probe.close(() => serve(port)));
