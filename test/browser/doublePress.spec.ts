import type { Locator } from '@playwright/test';

import { getButton, getHeading } from './appActions';
import { expect, test } from './support';

/** Presses twice at the same point, with the browser's timers paused so that no time elapses. */
async function pressTwice(button: Locator, nextHeading: Locator) {
  const page = button.page();
  await button.hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.down();
  await page.mouse.up();
  await expect(nextHeading).toBeVisible();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double press on Next advances one onboarding step', async ({ phone, app }) => {
  await phone.start({ fresh: true });
  const secondHeading = getHeading(app, 'Double-tap to lock and unlock');

  await pressTwice(getButton(app, 'Next'), secondHeading);

  await expect(secondHeading).toBeVisible();
});

test('a double press on Done does not reach the tab bar beneath it', async ({ phone, app }) => {
  await phone.start();
  await getButton(app, /^Pin your child's apps/).click();
  const homeHeading = getHeading(app, 'Ready when you are');

  await pressTwice(getButton(app, 'Done'), homeHeading);

  await expect(homeHeading).toBeVisible();
});
