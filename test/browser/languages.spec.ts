import { getButton, openTab } from './appActions';
import { expect, test } from './support';

test('the overlay uses the language of the phone', async ({ phone, app }) => {
  await phone.start({ language: 'es-ES' });
  await getButton(app, 'Poner el fantasma').click();
  await expect(phone.item('note')).toHaveText('Dos toques para bloquear');
});

test('French uses the singular for a count of 0', async ({ phone, app }) => {
  await phone.start({ language: 'fr-FR' });
  await expect(app.getByText('0 appui attrapé', { exact: true })).toBeVisible();
});

test('dates follow a change of language without a restart', async ({ phone, app }) => {
  await phone.start({ date: '2027-01-10T18:00' });
  await phone.handOver({ minutes: 70 });
  await phone.change({}, { language: 'de-DE' });
  await openTab(app, 'Familie');
  await expect(app.getByText(/^Woche vom 4\. Jan/)).toBeVisible();
});
