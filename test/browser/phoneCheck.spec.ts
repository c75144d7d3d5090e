import { getButton, getHeading, openTab, runPhoneCheckTrials } from './appActions';
import { expect, test } from './support';
import type { Phone } from './support/phone';

async function runPhoneCheck(phone: Phone) {
  await openTab(phone.app, 'Settings');
  await getButton(phone.app, /^Check this phone/).click();
  await getButton(phone.app, 'Lock and start').click();
  await runPhoneCheckTrials(phone);
}

async function shareReportLines(phone: Phone) {
  await getButton(phone.app, 'Share the result').click();
  const { bytes } = await phone.takeShared();
  return bytes.toString().split('\n');
}

const REPORT_TITLE = expect.stringMatching(/^Toddler Touch Lock [\d.]+: phone check$/);

test('the phone check reports that a current device blocks every trial', async ({ phone, app }) => {
  await phone.start();
  await runPhoneCheck(phone);

  await expect(getHeading(app, 'Everything held')).toBeVisible();
  expect(await shareReportLines(phone)).toEqual([
    REPORT_TITLE,
    'Pretend Phone, Android 16',
    'Button navigation',
    '',
    'Back: Held',
    'Home: Held',
    'Notification panel: Held',
    'Emergency unlock: Worked',
  ]);
});

test('the phone check reports what an older device cannot block, with advice', async ({
  phone,
  app,
}) => {
  await phone.start({ phone: { swipesEscape: true } });
  await runPhoneCheck(phone);
  await getButton(app, 'Yes, it closed').click();

  await expect(app.getByRole('listitem').filter({ hasText: /^Home/ })).toContainText(
    '3-button navigation',
  );
  expect(await shareReportLines(phone)).toEqual([
    REPORT_TITLE,
    'Pretend Older phone, Android 11',
    'Gesture navigation',
    '',
    'Back: Held',
    'Home: Got through and was undone',
    'Notification panel: Got through and was undone',
    'Emergency unlock: Worked',
  ]);
});
