import { expect, test } from './support';

const installed = [
  { packageName: 'com.example.elan', label: 'Élan Kids' },
  { packageName: 'com.example.melange', label: 'Mélange' },
  { packageName: 'com.example.zoo', label: 'Zoo' },
];

test.beforeEach(async ({ phone, app }) => {
  await phone.start({ phone: { installed } });
  await app.getByRole('button', { name: /Pin your child.s apps/ }).click();
});

test('the picker filters by label, ignoring case and accents', async ({ app }) => {
  const searchField = app.getByLabel('Search apps');
  await searchField.fill('ELAN');
  await expect(app.getByRole('checkbox')).toHaveText(['Élan Kids', 'Mélange']);

  await searchField.fill('ELANX');
  await expect(app.getByText('No app found')).toBeVisible();
});

test('a pinned app can be unpinned after it is uninstalled', async ({ phone, app }) => {
  await app.getByRole('checkbox', { name: 'Zoo' }).click();
  await app.getByRole('button', { name: 'Done' }).click();
  await phone.change({ installed: [] });

  await app.getByRole('button', { name: 'Change pinned apps' }).click();
  await app.getByRole('checkbox', { name: 'Zoo, No longer on this phone' }).click();
  await app.getByRole('button', { name: 'Done' }).click();
  await expect(app.getByRole('button', { name: /Pin your child.s apps/ })).toBeVisible();
});
