import { expect, test } from './support';

test('the simulated toddler pauses an unlocked cartoon', async ({ phone }) => {
  await phone.start();
  await phone.open('Cartoons');
  await phone.control('Let the toddler loose');
  await expect(phone.video).toHaveAccessibleName('Play');
});

test('the shield catches the simulated toddler’s taps', async ({ phone, app }) => {
  await phone.start();
  await phone.lockOverCartoon();
  await phone.control('Let the toddler loose');
  await phone.wait(20_000);
  await phone.control('Stop the toddler');
  await expect(phone.shield).toBeVisible();
  await expect(phone.video).toHaveAccessibleName('Pause');

  await phone.holdKey('Volume down', 5000);
  await phone.open('Touch Lock');
  await expect(app.getByText(/^[1-9]\d* taps caught/)).toBeVisible();
});
