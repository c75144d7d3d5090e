import { getButton, getSessionRows, getSheet, openTab } from './appActions';
import { expect, test } from './support';

/** The tile, widget and shortcuts read the plan that the app stores on its first start. */
async function startAndKillApp(phone, startOptions = {}) {
  await phone.start({ extras: { tileAdded: true, widgetAdded: true }, ...startOptions });
  await expect.poll(async () => (await phone.state()).files.plan).toBeDefined();
  await phone.control('Kill the app');
}

async function pressTile(phone) {
  await phone.pullShade();
  await phone.window('Shade').getByRole('button', { name: 'Place the ghost' }).click();
}

async function pressWidget(phone) {
  await phone.press('Home');
  await phone.window('Launcher').getByRole('button', { name: 'Place the ghost' }).click();
}

async function pressSettingsRow(app, name) {
  await openTab(app, 'Settings');
  await getButton(app, name).click();
}

test('the tile places the ghost without starting the app or pausing the video', async ({
  phone,
}) => {
  await startAndKillApp(phone);
  await phone.open('Cartoons');
  await pressTile(phone);

  await expect(phone.ghost).toBeVisible();
  await expect(phone.video).toHaveAccessibleName('Pause');
  await expect(phone.app.owner()).toHaveCount(0);
});

test('a session started from the tile appears in Family exactly once', async ({
  phone,
  app,
  page,
}) => {
  await startAndKillApp(phone);
  await phone.open('Cartoons');
  await pressTile(phone);
  await phone.lock();
  await phone.tap(phone.video, 7);
  await phone.unlock();

  // The journal is imported twice: by the headless task, then by a cold start.
  await page.waitForFunction(() => window.desk.app?.backgroundSyncs > 0);
  await phone.control('Kill the app');
  await phone.open('Touch Lock');

  await expect(app.getByText('4 of 5')).toBeVisible();
  await openTab(app, 'Family');
  await expect(getSessionRows(app)).toHaveText([/Unlocked.*7 taps/]);
});

test('a launcher shortcut places the ghost with its preset moment', async ({ phone }) => {
  await startAndKillApp(phone);
  await phone.hold(phone.window('Launcher').getByRole('button', { name: 'Touch Lock' }), 600);
  const shortcuts = phone.screen.getByRole('menuitem');
  await expect(shortcuts).toHaveText(['Cartoon time', 'In the car', 'Bedtime story', 'Call']);

  await shortcuts.filter({ hasText: 'Cartoon time' }).click();
  await phone.open('Cartoons');
  await phone.lock();
  await phone.wait(28 * 60_000);
  await expect(phone.item('badge')).toHaveText('2:00');
});

test('without the overlay permission, the tile opens the overlay sheet', async ({ phone, app }) => {
  await startAndKillApp(phone, { permissions: false });
  await pressTile(phone);
  await expect(getSheet(app, 'Let the ghost float')).toBeVisible();
  await expect(phone.ghost).toBeHidden();
});

test('with the service disabled, the widget opens the accessibility sheet', async ({
  phone,
  app,
}) => {
  await phone.start({ phone: { accessibility: 'off' }, extras: { widgetAdded: true } });
  await pressWidget(phone);
  await expect(getSheet(app, 'Allow the accessibility service?')).toBeVisible();
  await expect(phone.ghost).toBeHidden();
});

test('"Add the tile" adds a working tile', async ({ phone, app }) => {
  await phone.start();
  await pressSettingsRow(app, /^Add the tile/);
  await phone.answer('Add tile');
  await expect(app.getByText('Tile added.')).toBeVisible();

  await pressTile(phone);
  await expect(phone.ghost).toBeVisible();
});

test('"Add the tile" shows manual instructions before Android 13', async ({ phone, app }) => {
  await phone.start();
  await phone.control('Older phone');
  await pressSettingsRow(app, /^Add the tile/);
  await expect(getSheet(app, 'Add the tile')).toContainText('Tap the pencil');
});

test('"Add the widget" adds a working widget', async ({ phone, app }) => {
  await phone.start();
  await pressSettingsRow(app, /^Add the widget/);
  await phone.answer('Add to home screen');

  await pressWidget(phone);
  await expect(phone.ghost).toBeVisible();
});
