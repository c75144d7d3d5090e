import { openTab } from './appActions';
import { expect, test } from './support';

async function runMoment(phone, name, minutes) {
  await openTab(phone.app, 'Moments');
  await phone.app.getByRole('button', { name: `Start ${name}` }).click();
  await expect(phone.shield).toBeVisible();
  await phone.wait(minutes * 60_000);
  await phone.tap(phone.screen); // On the black screen, the ghost is drawn only after a touch.
  await phone.unlock();
  await phone.open('Touch Lock');
}

test('the chart has a spoken label for each of the last seven days', async ({ phone, app }) => {
  await phone.start({ date: '2027-01-05T23:50' });
  await phone.handOver({ minutes: 30 });
  await phone.open('Touch Lock');
  await openTab(app, 'Family');

  await expect(app.getByRole('group', { name: 'Minutes each day' })).toMatchAriaSnapshot(`
    - 'img "Thursday: 0 minutes"'
    - 'img "Friday: 0 minutes"'
    - 'img "Saturday: 0 minutes"'
    - 'img "Sunday: 0 minutes"'
    - 'img "Monday: 0 minutes"'
    - 'img "Tuesday: 10 minutes"'
    - 'img "Today: 20 minutes"'
  `);
});

test('calls and listening count in the total but not toward the daily goal', async ({
  phone,
  app,
}) => {
  await phone.start();
  await openTab(app, 'Family');
  await app.getByRole('button', { name: 'Edit child' }).click();
  await app.getByRole('switch', { name: 'Daily goal' }).click();
  await app.getByRole('button', { name: 'Daily goal: less' }).click();
  await app.getByRole('button', { name: 'Save' }).click();

  await runMoment(phone, 'In the car', 20);
  await runMoment(phone, 'Call', 10);
  await runMoment(phone, 'Bedtime story', 5);

  await openTab(app, 'Family');
  await expect(app.getByRole('img', { name: 'Today' })).toHaveAccessibleName(
    'Today: 35 minutes. Watching: 20 minutes. Calls: 10 minutes. Listening, screen dark: 5 minutes',
  );
  await expect(app.getByText('Daily goal for watching')).toBeVisible();
  await openTab(app, 'Home');
  await expect(app.getByText('25 minutes left')).toBeVisible();
});

test('the Sunday notification leads to the weekly note', async ({ phone, app }) => {
  await phone.start();
  await phone.handOver({ minutes: 25, taps: 3 });
  await expect.poll(async () => (await phone.state()).scheduledNotice).not.toBeNull();
  await phone.press('Home');

  await phone.control('To Sunday 19:00');
  await phone.pullShade();
  await phone.window('Shade').getByRole('button', { name: 'Your weekly note is ready' }).click();

  await expect(app.getByRole('button', { name: 'Your weekly note is ready' })).toBeInViewport();
  await expect(app.getByRole('list', { name: 'Weekly notes' })).toContainText(
    '25 minutes of screen time this week. The ghost caught 3 taps.',
  );
});

test('a failed save keeps the child editor’s input for a retry', async ({ phone, app }) => {
  await phone.start();
  await openTab(app, 'Family');
  await app.getByRole('button', { name: 'Edit child' }).click();
  await app.getByRole('textbox', { name: 'Name' }).fill('Zoë 🦊');

  await phone.change({ diskFull: true });
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByText('That didn’t work.')).toBeVisible();

  await phone.change({ diskFull: false });
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByRole('radio', { name: 'Zoë 🦊' })).toBeChecked();
});

test('a newly added child is selected', async ({ phone, app }) => {
  await phone.start({ premium: true });
  await openTab(app, 'Family');
  await app.getByRole('button', { name: 'Add child' }).click();
  await app.getByRole('textbox', { name: 'Name' }).fill('Leo');
  await app.getByRole('button', { name: 'Save' }).click();

  await expect(app.getByRole('radio', { name: 'Leo' })).toBeChecked();
});

test('deleting the only child removes the history and leaves a blank profile', async ({
  phone,
  app,
}) => {
  await phone.start();
  await phone.handOver({ minutes: 10 });
  await phone.open('Touch Lock');
  await openTab(app, 'Family');
  await expect(app.getByRole('img', { name: 'Today: 10 minutes' })).toBeVisible();

  await app.getByRole('button', { name: 'Edit child' }).click();
  await app.getByRole('button', { name: 'Delete this profile' }).click();
  await app.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(app.getByText('No hand-overs yet')).toBeVisible();
  await expect(app.getByRole('radio', { name: 'My child' })).toBeChecked();
});
