import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openTab } from './appActions';
import { expect, test } from './support';

const moveFileText = readFileSync(path.join(__dirname, '../data/fixtures/version1.json'), 'utf8');

async function openMoveScreen(app) {
  await openTab(app, 'Settings');
  await app.getByRole('button', { name: 'Move to a new phone' }).click();
}

async function selectFile(phone, content) {
  await openMoveScreen(phone.app);
  await phone.app.getByRole('button', { name: 'Import a file' }).click();
  await phone.pickFile('family.json', content);
}

async function importFile(phone, content) {
  await selectFile(phone, content);
  await phone.app.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(phone.app.getByRole('heading', { name: 'Family', exact: true })).toBeVisible();
}

test('Export shares a dated file that Import can summarise', async ({ phone, app }) => {
  await phone.start({ sampleFamily: true });
  await openMoveScreen(app);
  await app.getByRole('button', { name: 'Export a file' }).click();
  const { name, bytes } = await phone.takeShared();
  expect(name).toBe('toddler-touch-lock-2027-01-06.json');

  await app.getByRole('button', { name: 'Import a file' }).click();
  await phone.pickFile(name, bytes);
  await expect(app.getByRole('dialog', { name: 'Import this file?' })).toContainText('Mia Leo');
});

test('importing a file twice gives the same family as importing it once', async ({
  phone,
  app,
}) => {
  const children = app.getByRole('radiogroup', { name: 'Child' }).getByRole('radio');
  const chart = app.getByRole('group', { name: 'Minutes each day' });
  await phone.start();
  await importFile(phone, moveFileText);
  const firstChartSnapshot = await chart.ariaSnapshot();

  await importFile(phone, moveFileText);

  await expect(children).toContainText(['Mia Rose', 'Zoë 🦊']);
  await expect(children).toHaveCount(2);
  expect(await chart.ariaSnapshot()).toBe(firstChartSnapshot);
});

test('a truncated file is reported as damaged and imports nothing', async ({ phone, app }) => {
  await phone.start();
  await selectFile(phone, moveFileText.slice(0, -40));

  const errorSheet = app.getByRole('dialog', { name: 'This file is damaged' });
  await errorSheet.getByRole('button', { name: 'Close' }).click();
  await app.getByRole('button', { name: 'Back' }).click();
  await openTab(app, 'Family');
  await expect(app.getByText('No hand-overs yet')).toBeVisible();
});
