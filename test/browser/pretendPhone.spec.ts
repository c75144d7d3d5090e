import { getButton } from './appActions';
import { expect, test } from './support';

test('after a reload ends the lock, the guide says how to resume', async ({ phone, page }) => {
  await phone.start();
  await phone.lockOverCartoon();
  await page.reload();
  await expect(page.getByRole('complementary', { name: 'Guide' })).toContainText(
    'Open Touch Lock and place it again.',
  );
});

test('"Start afresh" deletes the previous database', async ({ phone, app, page }) => {
  const databaseName = 'previous-install';
  const listDatabaseNames = () =>
    page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name));
  await phone.start({ extras: { databaseName } });
  expect(await listDatabaseNames()).toContain(databaseName);

  await phone.control('Start afresh');
  await expect(getButton(app, 'Next')).toBeVisible();
  expect(await listDatabaseNames()).not.toContain(databaseName);
});
