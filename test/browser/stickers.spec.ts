import { readFile } from 'node:fs/promises';

import { packages, preinstalled } from '../../dev/model/packages';
import { fromRoot } from '../../scripts/paths';
import { getButton, getSheet, openTab } from './appActions';
import { expect, test } from './support';

async function openStickers(phone, startOptions = {}) {
  await phone.start(startOptions);
  await openTab(phone.app, 'Settings');
  await getButton(phone.app, /^Stickers/).click();
}

const addPack = (app) => getButton(app, 'Add to chat app').click();

test('the grid shows 30 stickers', async ({ phone, app }) => {
  await openStickers(phone);
  const stickers = getButton(app, /^Share sticker: /);
  await expect(stickers.locator('img[src*=".webp"]')).toHaveCount(30);
});

test('without a chat app, a sticker is still shared as its bundled file', async ({
  phone,
  app,
}) => {
  const installed = preinstalled.filter(({ packageName }) => packageName !== packages.chat);
  await openStickers(phone, { phone: { installed } });
  await addPack(app);
  await expect(getSheet(app, 'No chat app found')).toContainText('WhatsApp');

  await getButton(app, 'Choose a sticker').click();
  await getButton(app, 'Share sticker: Bath time').click();
  expect(await phone.takeShared()).toEqual({
    name: 'bath.webp',
    bytes: await readFile(fromRoot('assets/stickers/bath.webp')),
  });
});

test('each result of adding the pack shows its own toast', async ({ phone, app }) => {
  await openStickers(phone);
  await addPack(app);
  await phone.answer('Cancel');
  await expect(app.getByText('The stickers weren’t added.')).toBeVisible();

  await addPack(app);
  await phone.answer('Add');
  await expect(app.getByText('Added. Look for the ghost')).toBeVisible();

  await addPack(app);
  await expect(app.getByText('Your chat app already has these stickers.')).toBeVisible();
});

test('a rejected pack shows the chat app’s error message', async ({ phone, app }) => {
  await openStickers(phone, { extras: { chatRefusesPacks: true } });
  await addPack(app);
  await expect(getSheet(app, 'The chat app refused the pack')).toContainText('Too many packs');
});
