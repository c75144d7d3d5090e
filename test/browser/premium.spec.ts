import { DAY_MS } from '../../src/rules/calendar';
import { openTab } from './appActions';
import { expect, test } from './support';

const paidSubscription = {
  status: 'active',
  period: 'yearly',
  purchasedAt: Date.parse('2027-01-06T10:00Z'),
} as const;

async function openPaywall(phone, startOptions = {}) {
  await phone.start(startOptions);
  await openTab(phone.app, 'Settings');
  await phone.app.getByRole('button', { name: /^Premium/ }).click();
}

test('buying the selected plan turns Premium on and closes the paywall', async ({ phone, app }) => {
  await openPaywall(phone);
  await app.getByRole('radio', { name: 'Monthly' }).click();
  await app.getByRole('button', { name: 'Subscribe' }).click();
  await expect(phone.dialog).toContainText('monthly: £1.99');
  await phone.answer('Buy');

  await expect(app.getByRole('button', { name: 'Premium, It is on.' })).toBeVisible();
});

for (const { outcome, storeButton, expectedToast } of [
  { outcome: 'cancelled', storeButton: 'Cancel', expectedToast: 'Purchase cancelled.' },
  { outcome: 'refused', storeButton: 'Refuse the card', expectedToast: 'purchase was refused.' },
]) {
  test(`a ${outcome} purchase shows a toast and leaves Premium off`, async ({ phone, app }) => {
    await openPaywall(phone);
    await app.getByRole('button', { name: 'Subscribe' }).click();
    await phone.answer(storeButton);

    await expect(app.getByText(expectedToast)).toBeVisible();
    await phone.press('Back');
    await expect(app.getByRole('switch', { name: 'Volume limit, Premium' })).toBeVisible();
  });
}

test('a pending purchase turns Premium on only once it is paid', async ({ phone, app }) => {
  await openPaywall(phone);
  await app.getByRole('button', { name: 'Subscribe' }).click();
  await phone.answer('Pay later');
  await expect(app.getByText('Your payment is pending')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Subscribe' })).toBeHidden();

  await phone.change({}, { subscription: paidSubscription });
  await expect(app.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
});

test('Restore succeeds once the store lists a subscription', async ({ phone, app, page }) => {
  await openPaywall(phone);
  await app.getByRole('button', { name: 'Restore' }).click();
  await expect(app.getByText('no subscription to restore')).toBeVisible();

  // `phone.change` would foreground the app, which refreshes the entitlement without Restore.
  await page.evaluate((subscription) => window.desk.set({ subscription }), paidSubscription);
  await app.getByRole('button', { name: 'Restore' }).click();
  await expect(app.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
});

test('an unavailable store is explained and can be retried', async ({ phone, app, page }) => {
  await openPaywall(phone, { extras: { storePresent: false } });
  await expect(app.getByText('Google Play is not answering')).toBeVisible();
  await expect(app.getByRole('button', { name: 'Subscribe' })).toBeHidden();

  await page.evaluate(() => window.desk.set({ storePresent: true }));
  await app.getByRole('button', { name: 'Try again' }).click();
  await expect(app.getByRole('radio', { name: 'Yearly' })).toBeChecked();
});

test('a lapse keeps the chosen gesture but stops applying it', async ({ phone, app }) => {
  const shakeOption = app.getByRole('radio', { name: /^Shake/ });
  await phone.start({ premium: true });
  await openTab(app, 'Settings');
  await shakeOption.click();
  await app.getByRole('button', { name: 'Not now' }).click();

  await phone.change({}, { subscription: { status: 'none' } });
  await phone.wait((31 + 7) * DAY_MS);

  await expect(shakeOption).toContainText('Kept, but not applied.');
  await expect(shakeOption).toBeChecked();
  await openTab(app, 'Home');
  await phone.lockOverCartoon();
  await phone.tapCleanly(phone.ghost, 2);
  await expect(phone.shield).toBeHidden();
});
