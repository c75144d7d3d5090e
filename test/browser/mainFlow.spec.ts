import { expect, test } from './support';

test('a locked cartoon cannot be disturbed, and its caught taps outlast a reload', async ({
  phone,
  app,
  page,
}) => {
  await phone.start();
  await phone.open('Cartoons');
  await phone.press('Recents');
  await phone
    .window('Recent apps')
    .getByRole('button', { name: 'Touch Lock', exact: true })
    .click();
  await app.getByRole('button', { name: 'Place the ghost' }).click();

  await test.step('before locking, a tap pauses the cartoon', async () => {
    await phone.tap(phone.video);
    await expect(phone.video).toHaveAccessibleName('Play');
    await phone.tap(phone.video);
  });

  await phone.lock();
  await expect(phone.overlay.getByRole('img', { name: 'Ghost, locked' })).toBeVisible();
  await phone.tap(phone.video, 3);
  await phone.slap(phone.video, 4);
  for (const button of ['Back', 'Home', 'Recents'] as const) await phone.press(button);
  await phone.pullShade();
  await expect(phone.window('Shade')).toBeHidden();
  await expect(phone.video).toHaveAccessibleName('Pause');

  await phone.unlock();
  await phone.open('Touch Lock');
  await expect(app.getByText('11 taps caught')).toBeVisible();
  await expect(page.getByText('That is a whole hand-over')).toBeVisible();

  await page.reload();
  await expect(app.getByText('11 taps caught')).toBeVisible();
  await expect(app.getByText('4 of 5')).toBeVisible();
});

test('holding volume-down unlocks in real time, and gives the volume back', async ({
  phone,
  page,
}) => {
  await phone.start();
  await phone.lockOverCartoon();
  await phone.holdKey('Volume down', 80);
  await phone.change({}, { clockHeld: false });

  await page.keyboard.down('-');
  await expect(phone.overlay.getByRole('img', { name: 'Ghost, unlocked' })).toBeVisible();
  expect(await phone.state()).toMatchObject({ volume: 0 });
  await page.keyboard.up('-');
  await expect.poll(() => phone.state()).toMatchObject({ volume: 9 });
});

test('on an older phone the cartoon is brought back, and the PIN pad is never covered', async ({
  phone,
}) => {
  await phone.start();
  await phone.control('Older phone');
  await phone.lockOverCartoon();

  await phone.press('Home');
  await expect(phone.window('Launcher')).toBeVisible();
  await phone.wait(1000);
  await expect(phone.video).toBeVisible();

  await phone.press('Power');
  await phone.press('Power');
  await expect(phone.shield).toBeHidden();
  await phone.enterPin();
  await expect(phone.shield).toBeVisible();
  await expect(phone.video).toHaveAccessibleName('Pause');
});

test('a screen reader can unlock by the ghost’s named action', async ({ phone }) => {
  await phone.start({ phone: { screenReaderOn: true } });
  await phone.lockOverCartoon();
  await phone.tapCleanly(phone.ghost, 1);
  await expect(phone.shield).toBeVisible();

  await phone.overlay.getByRole('button', { name: 'Unlock' }).press('Enter');
  await expect(phone.shield).toBeHidden();
});
