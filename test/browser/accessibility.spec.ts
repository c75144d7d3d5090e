import { exhaustQuota, getButton, getHeading, openTab, runPhoneCheckTrials } from './appActions';
import { expect, test } from './support';
import { findAccessibilityViolations } from './support/accessibility';
import type { Phone } from './support/phone';

/** Waits for `heading`, then runs axe. The assertion is soft, so one run reports every screen. */
async function auditScreen(phone: Phone, heading: string | RegExp) {
  await expect(getHeading(phone.app, heading)).toBeVisible();
  await expect(phone.app.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const violations = await findAccessibilityViolations(phone.page);
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
  expect.soft(summaries, `axe violations on "${heading}"`).toEqual([]);
}

/** Presses `button`, audits the screen or sheet that it opens, then presses Android's Back. */
async function auditDestination(phone: Phone, button: string | RegExp, heading: string | RegExp) {
  await getButton(phone.app, button).first().click();
  await auditScreen(phone, heading);
  await phone.press('Back');
}

const colourSchemes = [
  { scheme: 'day', date: '2027-01-06T10:00' },
  { scheme: 'bedtime', date: '2027-01-06T20:00' },
];

for (const { scheme, date } of colourSchemes) {
  test.describe(`no axe violations in ${scheme} colours`, () => {
    test('onboarding and permissions', async ({ phone, app }) => {
      await phone.start({ date, fresh: true });
      for (const heading of [/catches little taps/, /lock and unlock/, /ends gently/]) {
        await auditScreen(phone, heading);
        await getButton(app, 'Next').click();
      }
      await auditDestination(phone, 'If you get stuck', 'If you get stuck');
      for (const heading of ['Display over other apps', 'Accessibility service', 'Notifications']) {
        await auditScreen(phone, heading);
        await getButton(app, 'Not now').click();
      }
      await auditScreen(phone, 'Almost ready');
      await auditDestination(phone, /^Setup incomplete/, 'Permissions');

      await getButton(app, 'Place the ghost').click();
      await auditScreen(phone, 'Let the ghost float');
      await phone.change({ overlay: true });
      await auditScreen(phone, 'Allow the accessibility service?');
      await phone.change({ accessibility: 'running' });
      await auditScreen(phone, 'All set');
    });

    test('Practice and the phone check', async ({ phone, app }) => {
      await phone.start({ date, phone: { swipesEscape: true } });
      await openTab(app, 'Settings');
      await getButton(app, /^Practice/).click();
      await auditScreen(phone, 'Double-tap the ghost');
      await phone.lock();
      await phone.unlock();
      await auditScreen(phone, 'You did it!');

      await getButton(app, 'Check this phone').click();
      await auditScreen(phone, 'Be the toddler for a minute');
      await getButton(app, 'Lock and start').click();
      await auditScreen(phone, 'Try to go back');
      await runPhoneCheckTrials(phone);
      await auditScreen(phone, 'Did it close by itself?');
      await getButton(app, 'No, it stayed open').click();
      await auditScreen(phone, 'What the ghost found');
    });

    test('the free tier and the paywall', async ({ phone, app }) => {
      await phone.start({ date });
      await openTab(app, 'Family');
      await auditScreen(phone, 'No hand-overs yet');
      await auditDestination(phone, /^Add child/, 'Premium');
      await openTab(app, 'Home');
      await exhaustQuota(phone);
      await auditDestination(phone, 'Place the ghost', 'No hand-overs left today');
    });

    test('Home and Family with history', async ({ phone, app }) => {
      await phone.start({ date, premium: true, sampleFamily: true });
      await auditScreen(phone, 'Pinned apps');
      await auditDestination(phone, /Switch child$/, 'Who is watching?');
      await auditDestination(phone, 'Change pinned apps', 'Pin apps');
      await auditDestination(phone, '100 taps', 'A milestone!');

      await openTab(app, 'Family');
      await auditScreen(phone, 'Weekly notes');
      await auditDestination(phone, /^Share/, 'Weekly note');
      await getButton(app, 'Edit child').click();
      await auditScreen(phone, 'Edit child');
      await auditDestination(phone, 'Delete this profile', /^Delete/);
    });

    test('Moments and its editor', async ({ phone, app }) => {
      await phone.start({ date, premium: true });
      await openTab(app, 'Moments');
      await auditScreen(phone, 'Moments');
      await auditDestination(phone, 'Edit Cartoon time', 'Edit moment');
      await getButton(app, /^New moment/).click();
      await getButton(app, 'Save').click();
      await expect(app.getByText('Type a name.')).toBeVisible();
      await auditScreen(phone, 'New moment');
      await auditDestination(phone, /^No app/, 'App to open');
      await app.getByRole('textbox', { name: 'Name' }).fill('Train');
      await auditDestination(phone, 'Back', /^Discard/);
    });

    test('Settings and its screens', async ({ phone, app }) => {
      await phone.start({ date, premium: true, extras: { chatRefusesPacks: true } });
      await openTab(app, 'Settings');
      await auditScreen(phone, 'Settings');
      await app.getByRole('radio', { name: /^Shake/ }).click();
      await auditScreen(phone, 'Send the babysitter card again?');
      await auditDestination(phone, 'Send the new card', 'Babysitter card');
      await auditDestination(phone, /^Premium/, 'Premium');
      await auditDestination(phone, /^Diagnostics/, 'Diagnostics');

      await getButton(app, /^Add the tile/).click();
      await expect(phone.dialog).toBeVisible();
      await phone.press('Back');
      await auditScreen(phone, 'Add the tile');
      await getButton(app, 'Got it').click();

      await getButton(app, /^Stickers/).click();
      await auditScreen(phone, 'Stickers');
      await auditDestination(phone, 'Add to chat app', 'The chat app refused the pack');
    });

    test('moving to a new phone', async ({ phone, app }) => {
      await phone.start({ date });
      await openTab(app, 'Settings');
      await getButton(app, /^Move to a new phone/).click();
      await auditScreen(phone, 'Move to a new phone');
      await getButton(app, 'Export a file').click();
      const exportedFile = await phone.takeShared();

      await getButton(app, 'Import a file').click();
      await phone.pickFile('other.json', '{}');
      await auditScreen(phone, 'This is not a Toddler Touch Lock file');
      await getButton(app, 'Choose another file').click();
      await phone.pickFile(exportedFile.name, exportedFile.bytes);
      await auditScreen(phone, 'Import this file?');
    });
  });
}
