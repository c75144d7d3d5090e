import type { FrameLocator } from '@playwright/test';

import { expectGhostState, getButton, getHeading, getSheet } from './appActions';
import { expect, test } from './support';
import type { Phone } from './support/phone';

const INTRO_PAGE_COUNT = 3;
const OVERLAY_SWITCH = 'Allow display over other apps';
const SERVICE_SWITCH = 'Use Touch Lock';

async function pressNext(app: FrameLocator, count = 1) {
  for (let index = 0; index < count; index++) await getButton(app, 'Next').click();
}

async function toggleSystemSetting(phone: Phone, name: string) {
  await phone.window('Settings').getByRole('switch', { name }).click();
}

async function grantInSystemSettings(phone: Phone, switchName: string) {
  await toggleSystemSetting(phone, switchName);
  await phone.press('Back');
}

test('onboarding shows the status of each permission and leads to Practice', async ({
  phone,
  app,
}) => {
  await phone.start({ fresh: true });
  await pressNext(app, INTRO_PAGE_COUNT);
  const missingBadge = app.getByText('Not allowed yet');
  const grantedBadge = app.getByText('Allowed', { exact: true });

  await test.step('overlay', async () => {
    await expect(missingBadge).toBeVisible();
    await getButton(app, 'Open settings').click();
    await grantInSystemSettings(phone, OVERLAY_SWITCH);
    await expect(grantedBadge).toBeVisible();
    await pressNext(app);
  });
  await test.step('accessibility service', async () => {
    await expect(missingBadge).toBeVisible();
    await getButton(app, 'Open settings').click();
    await getButton(app, 'Agree and open settings').click();
    await grantInSystemSettings(phone, SERVICE_SWITCH);
    await expect(grantedBadge).toBeVisible();
    await pressNext(app);
  });
  await test.step('notifications', async () => {
    await expect(missingBadge).toBeVisible();
    await getButton(app, 'Allow notifications').click();
    await phone.answer('Allow');
    await expect(grantedBadge).toBeVisible();
    await pressNext(app);
  });

  await expect(getHeading(app, 'Double-tap the ghost')).toBeVisible();
  await expectGhostState(phone, 'unlocked');
});

test('declining the accessibility disclosure does not open system settings', async ({
  phone,
  app,
}) => {
  await phone.start({ fresh: true, phone: { overlay: true } });
  await pressNext(app, INTRO_PAGE_COUNT);
  await expect(getHeading(app, 'Display over other apps')).toBeVisible();
  await pressNext(app);
  await getButton(app, 'Open settings').click();
  await expect(getSheet(app, 'Allow the accessibility service?')).toContainText(
    'It never reads your screen',
  );

  await getButton(app, 'No thanks').click();

  await expect(getHeading(app, 'Accessibility service')).toBeVisible();
  await expect(phone.window('Settings')).toBeHidden();
});

test('skipping onboarding shows a banner until both permissions are granted', async ({
  phone,
  app,
}) => {
  await phone.start({ fresh: true });
  await getButton(app, 'Skip').click();
  const banner = getButton(app, /^Setup incomplete/);

  await banner.click();
  await app.getByRole('group', { name: 'Display over other apps' }).getByRole('button').click();
  await grantInSystemSettings(phone, OVERLAY_SWITCH);
  await getButton(app, 'Back').click();

  await banner.click();
  await app.getByRole('group', { name: 'Accessibility service' }).getByRole('button').click();
  await getButton(app, 'Agree and open settings').click();
  await grantInSystemSettings(phone, SERVICE_SWITCH);
  await getButton(app, 'Back').click();

  await expect(getButton(app, 'Place the ghost')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a dead service blocks placing the ghost until it is restarted', async ({ phone, app }) => {
  await phone.start({ phone: { accessibility: 'dead' } });
  await expect(getButton(app, /^The service has stopped.*off and on again/)).toBeVisible();

  await getButton(app, 'Place the ghost').click();
  await getButton(app, 'Agree and open settings').click();
  await toggleSystemSetting(phone, SERVICE_SWITCH);
  await grantInSystemSettings(phone, SERVICE_SWITCH);
  await expect(getSheet(app, 'All set')).toBeVisible();
  await expect(phone.ghost).toBeHidden();

  await getButton(app, 'Continue').click();
  await expectGhostState(phone, 'unlocked');
});
