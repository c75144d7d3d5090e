import { screen } from '@testing-library/react-native';
import { journalRecord } from '../support/fakeTouchLock';
import { newPhone, openApp, openHome, press, runAndFlush } from './openApp';

const comeBack = async ({ device }) => {
  await runAndFlush(() => device.setInFront(false));
  await runAndFlush(() => device.setInFront(true));
};

afterEach(() => jest.restoreAllMocks());

test('onboarding shows only once', async () => {
  const ports = await openHome();
  screen.unmount();
  await openApp(ports);
  expect(await screen.findByRole('button', { name: 'Place the ghost' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
});

test('Home follows a hand-over from placed to unlocked', async () => {
  const { touchLock } = await openHome();
  await press('Place the ghost');
  expect(screen.getByText('The ghost is placed')).toBeOnTheScreen();

  await runAndFlush(() => touchLock.lock());
  await runAndFlush(() => touchLock.tick(119));
  expect(screen.getByText('1:59 left')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Remove the ghost' })).toBeNull();

  await runAndFlush(() => touchLock.catchTaps(7));
  await runAndFlush(() => touchLock.end('unlock'));
  expect(screen.getByText('7 taps caught')).toBeOnTheScreen();
  expect(screen.getByText('4 of 5')).toBeOnTheScreen();

  await press('Remove the ghost');
  expect(touchLock.status.state).toBe('hidden');
});

test('a caught tap writes nothing', async () => {
  const { touchLock, storage } = await openHome();
  await press('Place the ghost');
  await runAndFlush(() => touchLock.lock());
  const batch = jest.spyOn(storage.adapter, 'batch');

  await runAndFlush(() => touchLock.catchTaps(50));
  expect(batch).not.toHaveBeenCalled();
  await runAndFlush(() => touchLock.end('unlock'));
  expect(batch).toHaveBeenCalled();
});

test.each([
  ['failed', /^Not locked\. The ghost could not be placed/],
  ['storageFull', /storage is full/],
  ['appMissing', /no longer on this phone/],
] as const)('the refusal %s is explained', async (refusal, explanation) => {
  const { touchLock } = await openHome();
  touchLock.refusal = refusal;
  await press('Place the ghost');
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.getByText('5 of 5')).toBeOnTheScreen();
});

test('a request that was waiting at start-up opens its sheet', async () => {
  const ports = await openHome();
  screen.unmount();
  ports.permissions.status = { ...ports.permissions.status, accessibility: 'off' };
  ports.touchLock.request = 'permissions';
  await openApp(ports);

  await press('No thanks');
  expect(ports.permissions.opened).toEqual([]);
  expect(screen.getByText('Setup incomplete')).toBeOnTheScreen();
});

test('a sheet hides the screen behind it from screen readers, and Back closes it', async () => {
  const { device } = await openHome();
  await press(/Switch child/);
  expect(screen.queryByRole('button', { name: 'Place the ghost' })).toBeNull();

  await runAndFlush(() => device.pressBack());
  expect(screen.getByRole('button', { name: 'Place the ghost' })).toBeOnTheScreen();
  expect(device.pressBack()).toBe(false);
});

test('opening a sheet moves the accessibility focus once', async () => {
  const { device } = await openHome();
  const setAccessibilityFocus = jest.spyOn(device, 'setAccessibilityFocus');

  await press(/Switch child/);
  await runAndFlush();

  expect(setAccessibilityFocus).toHaveBeenCalledTimes(1);
});

test('Advanced Protection is named before the parent is sent to a switch that it blocks', async () => {
  const ports = newPhone();
  ports.permissions.status = {
    ...ports.permissions.status,
    accessibility: 'off',
    advancedProtection: true,
  };
  await openHome(ports);
  await press('Place the ghost');
  expect(await screen.findByText('Advanced Protection is on')).toBeOnTheScreen();
});

test('numbers follow the phone to another language while the app is at the back', async () => {
  const ports = await openHome();
  await press('Place the ghost');
  await runAndFlush(() => ports.touchLock.lock());
  await runAndFlush(() => ports.touchLock.catchTaps(1234));
  await comeBack(ports);
  expect(screen.getByText(/1,234/)).toBeOnTheScreen();

  ports.device.languageTags = ['cy-GB', 'de-DE'];
  await comeBack(ports);
  expect(screen.getByText(/1\.234/)).toBeOnTheScreen();
});

test('the background task imports a hand-over with no screen, and the screen counts it once', async () => {
  const ports = newPhone();
  const { syncInBackground } = ports.app;
  await runAndFlush(syncInBackground);
  const { touchLock, clock } = ports;
  touchLock.journal = [
    journalRecord({ childId: touchLock.plan.childId, lockedAt: clock.now(), tapsCaught: 7 }),
  ];
  await runAndFlush(syncInBackground);
  expect(touchLock.journal).toEqual([]);

  await openHome(ports);
  expect(screen.getByText('7 taps caught')).toBeOnTheScreen();
});

test('a screen that crashes offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const ports = newPhone();
  ports.permissions.status = { ...ports.permissions.status, overlay: false };
  await openHome(ports);

  jest.spyOn(ports.notifier, 'getPermission').mockImplementationOnce(() => {
    throw new Error('Broken');
  });
  await press(/^Setup incomplete/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Back to Home');
  expect(await screen.findByRole('button', { name: 'Place the ghost' })).toBeOnTheScreen();
});

test('a press that is still running is not run again, and its failure shows a toast', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const ports = newPhone();
  ports.permissions.status = { ...ports.permissions.status, overlay: false };
  let fail;
  const openSettings = jest
    .spyOn(ports.permissions, 'openSettings')
    .mockImplementation(() => new Promise((_, reject) => (fail = reject)));
  await openHome(ports);
  await press('Place the ghost');

  await press('Open settings');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  await runAndFlush(() => fail(new Error('No such page')));
  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
});
