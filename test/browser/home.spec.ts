import { expectGhostState, getButton, openTab } from './appActions';
import { expect, test } from './support';

test('during the grace period, Home lists the Premium settings that will stop', async ({
  phone,
  app,
}) => {
  await phone.start({ premium: true, date: '2027-01-06T10:00' });
  await openTab(app, 'Settings');
  await app.getByRole('radio', { name: /^Shake/ }).click();
  await getButton(app, 'Not now').click();
  await app.getByRole('switch', { name: /^Volume limit/ }).click();
  await openTab(app, 'Home');

  await phone.change({}, { subscription: { status: 'none' } });
  await phone.wait(33 * 24 * 3_600_000); // 2 days after the subscription expires on 6 February.

  const banner = getButton(app, /^Premium ends on Saturday,? 13 February/);
  await expect(banner).toContainText('Double-tap will unlock instead of shake.');
  await expect(banner).toContainText(/The \d+% volume limit will be lifted/);
});

test('the daily goal counts down on Home and never refuses a lock', async ({ phone, app }) => {
  // Mia's goal is 45 minutes, and the sample data has no session before 08:00.
  await phone.start({ sampleFamily: true, date: '2027-01-06T07:00' });
  await phone.handOver({ minutes: 20 });
  await expect(app.getByText('25 minutes left of today’s 45')).toBeVisible();

  await phone.handOver({ minutes: 30 });
  await expect(app.getByText('That’s today’s 45 minutes. More is up to you.')).toBeVisible();

  await phone.lockOverCartoon();
  await expectGhostState(phone, 'locked');
});

test('the default child can be renamed from the picker', async ({ phone, app }) => {
  await phone.start();
  await getButton(app, /Switch child$/).click();
  await getButton(app, 'Name your child').click();
  await app.getByRole('textbox', { name: 'Name' }).fill('Ada');
  await getButton(app, 'Save').click();

  await expect(getButton(app, 'Ada is watching. Switch child')).toBeVisible();
});
