import { packages } from '../../dev/model/packages';
import { MINUTE_MS } from '../../src/rules/calendar';
import { expectGhostState, openTab } from './appActions';
import { expect, test } from './support';

test.describe('preset moments', () => {
  test.beforeEach(async ({ phone, app }) => {
    const openApps = [packages.video, packages.ours];
    await phone.start({ phone: { stack: openApps, recents: openApps, player: packages.video } });
    await openTab(app, 'Moments');
  });

  test('Cartoon time locks at once and turns the screen off after 30 minutes', async ({
    phone,
    app,
  }) => {
    await app.getByRole('button', { name: 'Start Cartoon time' }).click();
    await expect(phone.shield).toBeVisible();
    await expect(phone.video).toHaveAccessibleName('Pause');

    await phone.wait(30 * MINUTE_MS - 1000);
    expect(await phone.state()).toMatchObject({ screenOn: true, player: packages.video });
    await phone.wait(5000);
    expect(await phone.state()).toMatchObject({ screenOn: false, player: null });
  });

  test('"Place first" starts the timer only when the parent locks', async ({ phone, app }) => {
    await app.getByRole('button', { name: 'Place first, lock when ready: Cartoon time' }).click();
    await expectGhostState(phone, 'unlocked');

    await phone.wait(5 * MINUTE_MS);
    await phone.lock();
    await phone.wait(28 * MINUTE_MS);
    await expect(phone.overlay.getByText('2:00')).toBeVisible();
  });

  test('the "What’s next" picture appears for the last two minutes', async ({ phone, app }) => {
    const picture = phone.overlay.locator('[data-picture=next-bath]');
    await app.getByRole('checkbox', { name: 'Bath' }).click();
    await app.getByRole('button', { name: 'Start Cartoon time' }).click();
    await expect(phone.shield).toBeVisible();
    await expect(picture).toBeHidden();

    await phone.wait(28 * MINUTE_MS);
    await expect(picture).toBeVisible();
  });

  test.describe('with a target app', () => {
    test.beforeEach(async ({ app }) => {
      await app.getByRole('button', { name: 'Edit In the car' }).click();
      await app.getByRole('button', { name: 'No app' }).click();
      await app.getByRole('radio', { name: 'Bubbles' }).click();
      await app.getByRole('button', { name: 'Save' }).click();
      await expect(app.getByRole('button', { name: /Start In the car.*Bubbles/ })).toBeVisible();
    });

    test('the app opens locked', async ({ phone, app }) => {
      await app.getByRole('button', { name: 'Start In the car' }).click();
      await expect(phone.window('Bubbles')).toBeVisible();
      await expect(phone.shield).toBeVisible();
    });

    test('an uninstalled app shows a toast and uses no quota', async ({ phone, app }) => {
      await phone.change({ installed: [] });
      await app.getByRole('button', { name: 'Start In the car' }).click();

      await expect(app.getByText('That app is no longer on this phone.')).toBeVisible();
      await expect(phone.ghost).toBeHidden();
      await openTab(app, 'Home');
      await expect(app.getByText('5 of 5')).toBeVisible();
    });
  });
});

test.describe('moment editor', () => {
  test.beforeEach(async ({ phone, app }) => {
    await phone.start({ premium: true });
    await openTab(app, 'Moments');
    await app.getByRole('button', { name: 'New moment' }).click();
  });

  test('saves only once the name and emoji are valid', async ({ app }) => {
    const nameField = app.getByRole('textbox', { name: 'Name' });
    await nameField.fill('   ');
    await app.getByRole('textbox', { name: 'Emoji' }).fill('ab');
    await app.getByRole('button', { name: 'Save' }).click();
    await expect(app.getByRole('alert')).toHaveText(['Type a name.', /Type just one emoji/]);

    await app.getByRole('radio', { name: '🚂' }).click();
    await nameField.fill('x'.repeat(31));
    await expect(app.getByRole('alert')).toHaveText(['Use 30 characters or fewer.']);

    await nameField.fill(' 電車 ');
    await app.getByRole('button', { name: 'Save' }).click();
    await expect(app.getByRole('button', { name: 'Start 電車, 15 minutes' })).toBeVisible();
  });

  test('Back asks before discarding unsaved changes', async ({ phone, app }) => {
    const nameField = app.getByRole('textbox', { name: 'Name' });
    await nameField.fill('Train');
    await phone.press('Back');
    await app.getByRole('button', { name: 'Keep editing' }).click();
    await expect(nameField).toHaveValue('Train');

    await phone.press('Back');
    await app.getByRole('button', { name: 'Discard' }).click();
    await expect(app.getByRole('button', { name: /^Start / })).toHaveCount(4);
  });
});
