import type { FrameLocator } from '@playwright/test';

import {
  exhaustQuota,
  expectGhostState,
  getButton,
  getHeading,
  getSessionRows,
  getSheet,
  openTab,
} from './appActions';
import { expect, test } from './support';
import type { Phone } from './support/phone';

async function createFiveMinuteMoment(app: FrameLocator, name: string) {
  await openTab(app, 'Moments');
  await getButton(app, /^New moment/).click();
  await app.getByRole('textbox', { name: 'Name' }).fill(name);
  await app.getByRole('radio', { name: '5 min', exact: true }).click();
  await app.getByRole('radio', { name: /^Screen off/ }).click();
  await getButton(app, 'Save').click();
  await expect(getButton(app, `Edit ${name}`)).toBeVisible();
}

/** Returns the stored Session records, read from the file that Settings exports. */
async function exportSessions(phone: Phone) {
  await openTab(phone.app, 'Settings');
  await getButton(phone.app, /^Move to a new phone/).click();
  await getButton(phone.app, 'Export a file').click();
  const { bytes } = await phone.takeShared();
  return JSON.parse(bytes.toString()).sessions;
}

test('acceptance 1: placing the ghost without permissions explains the overlay permission', async ({
  phone,
  app,
}) => {
  await phone.start({ fresh: true });
  await getButton(app, 'Skip').click();
  await getButton(app, 'Place the ghost').click();

  await expect(getSheet(app, 'Let the ghost float')).toContainText('needs the overlay permission');
  await expect(phone.ghost).toBeHidden();

  await getButton(app, 'Open settings').click();
  await expect(phone.window('Settings').getByRole('heading')).toHaveText('Display over other apps');
});

test('acceptance 2: a double-tap locks, 10 taps are caught, and a double-tap unlocks', async ({
  phone,
  app,
}) => {
  await phone.start();
  await expect(app.getByText('0 taps caught', { exact: true })).toBeVisible();
  await phone.lockOverCartoon();
  await expectGhostState(phone, 'locked');
  await expect(phone.ghost.getByRole('img')).toHaveAttribute('data-animation', 'ghost-locking');

  // Asserted after each tap, because an even number of leaked taps would resume playback.
  for (let tapIndex = 0; tapIndex < 10; tapIndex++) {
    await phone.tap(phone.video);
    await expect(phone.video).toHaveAccessibleName('Pause');
  }

  await phone.unlock();
  await expectGhostState(phone, 'unlocked');
  await phone.open('Touch Lock');
  await expect(app.getByText('10 taps caught', { exact: true })).toBeVisible();
});

test('acceptance 3: Home, Back and the shade leave the video in front', async ({ phone }) => {
  await phone.start();
  await phone.lockOverCartoon();

  for (const button of ['Home', 'Back'] as const) {
    await phone.press(button);
    await expect(phone.window('Cartoons')).toBeVisible();
  }
  await phone.pullShade();
  await expect(phone.window('Shade')).toBeHidden();

  await test.step('on a device where the shade can open, it closes within 1 s', async () => {
    await phone.control('Older phone');
    await phone.pullShade();
    await phone.wait(1000);
    await expect(phone.window('Shade')).toBeHidden();
  });
  await expect(phone.video).toHaveAccessibleName('Pause');
  await expectGhostState(phone, 'locked');
});

test('acceptance 4: holding volume-down for 5 s unlocks with endReason emergency', async ({
  phone,
  app,
}) => {
  await phone.start();
  await phone.lockOverCartoon();

  await phone.holdKey('Volume down', 5000);

  await expectGhostState(phone, 'unlocked');
  await phone.open('Touch Lock');
  await openTab(app, 'Family');
  await expect(getSessionRows(app)).toHaveText([/Emergency unlock/]);
  expect(await exportSessions(phone)).toMatchObject([{ endReason: 'emergency' }]);
});

test('acceptance 5: the weekly reset restores an exhausted quota once a week', async ({
  phone,
  app,
}) => {
  await phone.start({ date: '2027-01-10T10:00' }); // A Sunday.
  await exhaustQuota(phone);
  const quotaSheet = getSheet(app, 'No hand-overs left today');

  await getButton(app, 'Place the ghost').click();
  await expect(quotaSheet).toBeVisible();
  await expect(phone.ghost).toBeHidden();
  await getButton(app, 'Use weekly reset').click();
  await expect(getButton(app, '5 of 5 hand-overs left today')).toBeVisible();

  await test.step('no reset is available for the rest of the week', async () => {
    await exhaustQuota(phone);
    await getButton(app, 'Place the ghost').click();
    await expect(quotaSheet).toContainText('Your next weekly reset arrives on Monday.');
    await expect(getButton(app, 'Use weekly reset')).toBeHidden();
    await getButton(app, 'Not now').click();
  });

  await test.step('a reset is available again on Monday', async () => {
    await phone.control('+1 day');
    await expect(getButton(app, '5 of 5 hand-overs left today')).toBeVisible();
    await exhaustQuota(phone);
    await getButton(app, 'Place the ghost').click();
    await expect(getButton(app, 'Use weekly reset')).toBeVisible();
  });
});

test('acceptance 6: a 5-minute timer warns at 3:00, then fades, pauses and ends calmly', async ({
  phone,
  app,
}) => {
  await phone.start({ premium: true });
  await createFiveMinuteMoment(app, 'Snack');
  await getButton(app, 'Place first, lock when ready: Snack').click();
  await expectGhostState(phone, 'unlocked');
  await phone.open('Cartoons');
  await phone.lock();

  await phone.wait(179_000);
  await expect(phone.item('badge')).toBeHidden();
  await phone.wait(1000);
  await expect(phone.item('sleepy')).toBeVisible();
  await expect(phone.item('badge')).toHaveText('2:00');

  await phone.wait(120_000);
  await expect(phone.item('veil')).toBeVisible();
  expect(await phone.state()).toMatchObject({ screenOn: true, player: expect.any(String) });
  await phone.wait(3000);
  await expect.poll(() => phone.state()).toMatchObject({ screenOn: false, player: null });

  await phone.press('Power');
  await phone.enterPin();
  await expect(phone.video).toHaveAccessibleName('Play');
  await phone.open('Touch Lock');
  await openTab(app, 'Family');
  await expect(getSessionRows(app)).toHaveText([/Snack.*Calm ending.*5 min/]);
});

test('acceptance 7: adding a second child opens the paywall for a free user', async ({
  phone,
  app,
}) => {
  await phone.start();
  await getButton(app, /Switch child$/).click();
  await expect(getSheet(app, 'Who is watching?').getByRole('radio')).toHaveCount(1);

  await getButton(app, 'Add child').click();

  await expect(getHeading(app, 'Premium')).toBeVisible();
  await expect(getButton(app, /^Subscribe/)).toBeVisible();
});

test('acceptance 8: sessions of 10 and 20 minutes make a 30-minute bar for today', async ({
  phone,
  app,
}) => {
  await phone.start();
  await phone.lockOverCartoon();
  await phone.wait(10 * 60_000);
  await phone.unlock();
  await phone.wait(5 * 60_000);
  await phone.lock();
  await phone.wait(20 * 60_000);
  await phone.unlock();

  await phone.open('Touch Lock');
  await openTab(app, 'Family');

  const chart = app.getByRole('group', { name: 'Minutes each day' });
  await expect(chart.getByRole('img', { name: 'Today: 30 minutes' })).toBeVisible();
  await expect(chart.locator('svg').getByText('30', { exact: true })).toBeVisible();
  await expect(getSessionRows(app)).toHaveText([/20 min/, /10 min/]);
});

test('acceptance 9: the 100th caught tap shows its card once, after the unlock', async ({
  phone,
  app,
  page,
}) => {
  await phone.start();
  await phone.handOver({ taps: 99 });
  await expect(app.getByText('99 taps caught')).toBeVisible();
  const dismissButton = getButton(app, 'Dismiss');

  await phone.lockOverCartoon();
  await phone.tap(phone.video);
  await expect(app.getByText('Dismiss')).toHaveCount(0);
  await phone.unlock();
  await phone.open('Touch Lock');
  await expect(app.getByRole('img', { name: /100 .*taps/ })).toBeVisible();
  await expect(getButton(app, 'Share')).toBeVisible();
  await dismissButton.click();

  await test.step('further taps and a restart do not show it again', async () => {
    await getButton(app, 'Remove the ghost').click();
    await phone.handOver({ taps: 1 });
    await expect(app.getByText('101 taps caught')).toBeVisible();
    await page.reload();
    await expect(app.getByText('101 taps caught')).toBeVisible();
    await openTab(app, 'Family');
    await expect(getSessionRows(app)).toHaveCount(3);
    await expect(dismissButton).toBeHidden();
  });
});

test('acceptance 10: a pinned app opens with the ghost placed and unlocked', async ({
  phone,
  app,
}) => {
  await phone.start();
  await getButton(app, /^Pin your child's apps/).click();
  await app.getByRole('checkbox', { name: 'Cartoons' }).click();
  await getButton(app, 'Done').click();

  await getButton(app, 'Open Cartoons with the ghost').click();

  await expect(phone.window('Cartoons')).toBeVisible();
  await expectGhostState(phone, 'unlocked');
});

test('acceptance 11: deleting a custom moment sets momentId to null in its sessions', async ({
  phone,
  app,
}) => {
  await phone.start({ premium: true });
  await createFiveMinuteMoment(app, 'Train');
  await getButton(app, /^Start Train/).click();
  await expectGhostState(phone, 'locked');
  await phone.wait(60_000);
  await phone.unlock();
  await phone.tap(phone.item('remove'));
  await phone.open('Touch Lock');
  await openTab(app, 'Family');
  await expect(getSessionRows(app)).toHaveText([/Train/]);

  await openTab(app, 'Moments');
  await getButton(app, 'Edit Train').click();
  await getButton(app, 'Delete this moment').click();
  await getButton(app, 'Delete').click();

  await expect(getButton(app, /^Start /)).toHaveCount(4);
  await expect(getButton(app, /Train/)).toHaveCount(0);
  await openTab(app, 'Family');
  await expect(getSessionRows(app)).toHaveText([/^Hand-over/]);
  expect(await exportSessions(phone)).toMatchObject([{ momentId: null }]);
});
