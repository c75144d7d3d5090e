import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

const port = process.env.PORT ?? '8091';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // These only bound a failure. No test waits for time to pass, since each holds the phone's clock.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    // Room for the usual phone at one pixel to the dp.
    viewport: { width: 1280, height: 960 },
    // Lottie draws on the processor, which the tests need for themselves.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    // Naming a port is how one asks for a server that is running already.
    reuseExistingServer: 'PORT' in process.env,
    timeout: 600_000,
  },
  projects: [
    { name: 'bundle', testMatch: 'support/bundle.setup.ts', timeout: 900_000 },
    { name: 'chromium', dependencies: ['bundle'] },
  ],
});
