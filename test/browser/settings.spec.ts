import { openTab } from './appActions';
import { expect, test } from './support';

async function openSettings(phone, startOptions = {}) {
  await phone.start(startOptions);
  await openTab(phone.app, 'Settings');
}

test('the overlay uses the position chosen in the preview', async ({ phone, app }) => {
  await openSettings(phone);
  await app.getByRole('radio', { name: 'Bottom left' }).click();
  await expect(app.getByRole('radio', { name: 'Bottom left' }).locator('svg')).toBeVisible();

  await openTab(app, 'Home');
  await app.getByRole('button', { name: 'Place the ghost' }).click();
  await expect(phone.ghost).toBeVisible();

  const ghostBox = await phone.ghost.boundingBox();
  const screenBox = await phone.screen.boundingBox();
  expect(ghostBox.x - screenBox.x).toBeLessThan(screenBox.width / 4);
  expect(ghostBox.y - screenBox.y).toBeGreaterThan((screenBox.height * 2) / 3);
});

test('each Premium setting opens the paywall for a free user and stays off', async ({
  phone,
  app,
}) => {
  await openSettings(phone);
  const premiumControls = [
    app.getByRole('radio', { name: 'Triple-tap' }),
    app.getByRole('switch', { name: 'Volume limit' }),
    app.getByRole('switch', { name: 'Rotation lock' }),
  ];

  for (const control of premiumControls) {
    await control.click();
    await expect(app.getByRole('button', { name: 'Subscribe' })).toBeVisible();
    await phone.press('Back');
    await expect(control).not.toBeChecked();
  }
});

test('changing the gesture offers to send the babysitter card again', async ({ phone, app }) => {
  await openSettings(phone, { premium: true });
  await app.getByRole('radio', { name: 'Triple-tap' }).click();
  await app.getByRole('button', { name: 'Send the new card' }).click();

  await expect(app.getByRole('heading', { name: 'Babysitter card', exact: true })).toBeVisible();
});

test('bedtime colours switch at 19:00 and 07:00 while the app is open', async ({ phone, app }) => {
  const dayTextColour = 'rgb(59, 33, 69)';
  const bedtimeTextColour = 'rgb(248, 236, 217)';
  const title = app.getByRole('heading', { name: 'Settings' });
  await openSettings(phone, { date: '2027-01-06T18:59' });
  await expect(title).toHaveCSS('color', dayTextColour);

  await phone.wait(60_000);
  await expect(title).toHaveCSS('color', bedtimeTextColour);

  await phone.wait(12 * 60 * 60_000);
  await expect(title).toHaveCSS('color', dayTextColour);
});

test('Diagnostics reports what the Android version can block', async ({ phone, app }) => {
  const homeRow = app.getByRole('listitem').filter({ hasText: 'Home and Recents' });
  await openSettings(phone);
  await app.getByRole('button', { name: 'Diagnostics' }).click();
  await expect(homeRow).toContainText('Blocked');

  await phone.change({ swipesEscape: true });
  await expect(homeRow).toContainText('Undone afterwards');
});
