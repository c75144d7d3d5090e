import { exhaustQuota, expectGhostState, getButton, getSheet, openTab } from './appActions';
import { expect, test } from './support';

test('with several children, the picker selects one before the ghost is placed', async ({
  phone,
  app,
}) => {
  await phone.start({ premium: true, sampleFamily: true });
  await getButton(app, 'Place the ghost').click();
  const picker = getSheet(app, 'Who is watching?');
  await expect(picker.getByRole('radio', { name: 'Mia' })).toBeChecked();
  await expect(phone.ghost).toBeHidden();

  await picker.getByRole('radio', { name: 'Leo' }).click();

  await expectGhostState(phone, 'unlocked');
  await expect(phone.overlay.getByText('Leo')).toBeVisible();
});

test('saving the weekly reset for later keeps it available', async ({ phone, app }) => {
  await phone.start();
  await exhaustQuota(phone);
  await getButton(app, 'Place the ghost').click();

  await getButton(app, 'Save it for later').click();

  await getButton(app, '0 of 5 hand-overs left today').click();
  await expect(getButton(app, 'Use weekly reset')).toBeVisible();
});

test('a lock refused over another app links to the quota sheet', async ({ phone, app }) => {
  await phone.start();
  await getButton(app, 'Place the ghost').click();
  await expectGhostState(phone, 'unlocked');
  await phone.open('Cartoons');
  for (let sessionIndex = 0; sessionIndex < 5; sessionIndex++) {
    await phone.lock();
    await phone.unlock();
    await phone.wait(61_000); // Exceeds the free-relock window.
  }

  await phone.tap(phone.ghost, 2);
  await expect(phone.overlay).toContainText('Not locked. No hand-overs left today.');
  await expectGhostState(phone, 'unlocked');

  await phone.tap(phone.overlay.getByRole('button', { name: 'See options' }));
  await expect(phone.window('Touch Lock')).toBeVisible();
  await expect(getSheet(app, 'No hand-overs left today')).toBeVisible();
});

test.describe('after unlocking a 30-minute timer with 20 minutes left', () => {
  test.beforeEach(async ({ phone, app }) => {
    await phone.start();
    await openTab(app, 'Moments');
    await getButton(app, 'Place first, lock when ready: Cartoon time').click();
    await expectGhostState(phone, 'unlocked');
    await phone.open('Cartoons');
    await phone.lock();
    await phone.wait(10 * 60_000 - 5000);
    await phone.holdKey('Volume down', 5000);
    await phone.wait(1100); // The overlay's buttons ignore input for 1 s after an unlock.
  });

  test('"5 more minutes" relocks with 25 minutes left', async ({ phone }) => {
    await phone.tap(phone.overlay.getByRole('button', { name: '5 more minutes' }));

    await expectGhostState(phone, 'locked');
    await phone.wait(23 * 60_000);
    await expect(phone.item('badge')).toHaveText('2:00');
  });

  test('"End gently" relocks with 2 minutes left', async ({ phone }) => {
    await phone.tap(phone.overlay.getByRole('button', { name: 'End gently' }));

    await expectGhostState(phone, 'locked');
    await expect(phone.item('badge')).toHaveText('2:00');
  });
});
