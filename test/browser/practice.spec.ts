import { expectGhostState, getButton, getHeading, openTab } from './appActions';
import { expect, test } from './support';

test.beforeEach(async ({ phone, app }) => {
  await phone.start();
  await openTab(app, 'Settings');
  await getButton(app, /^Practice/).click();
  await expect(getHeading(app, 'Double-tap the ghost')).toBeVisible();
  await phone.lock();
  await expect(getHeading(app, 'Locked. Now tap the video')).toBeVisible();
});

test('a practice lock blocks taps without counting them or using the quota', async ({
  phone,
  app,
}) => {
  const playingVideo = getButton(app, 'Pause the pretend video');
  await phone.tap(playingVideo, 3);
  await expect(getHeading(app, '3 taps blocked')).toBeVisible();
  await expect(playingVideo).toBeVisible();

  await phone.unlock();
  await expect(getHeading(app, 'You did it!')).toBeVisible();
  await getButton(app, 'Done').click();

  await openTab(app, 'Home');
  await expect(getButton(app, '5 of 5 hand-overs left today')).toBeVisible();
  await expect(app.getByText('0 taps caught', { exact: true })).toBeVisible();
  await expect(phone.ghost).toBeHidden();
});

test('the emergency rehearsal locks again and ends on a volume-down hold', async ({
  phone,
  app,
}) => {
  await phone.unlock();
  await getButton(app, 'Try the emergency unlock').click();
  await expect(getHeading(app, 'Hold volume-down')).toBeVisible();
  await expectGhostState(phone, 'locked');

  await phone.holdKey('Volume down', 5000);

  await expect(getHeading(app, 'You can always get out')).toBeVisible();
  await expect(phone.shield).toBeHidden();
});

test('a practice lock times out after 60 s and offers a retry', async ({ phone, app }) => {
  await phone.wait(63_000); // Includes the 3 s fade.

  await expect(getHeading(app, 'The minute is up')).toBeVisible();
  await getButton(app, 'Place the ghost').click();
  await expectGhostState(phone, 'unlocked');
});
