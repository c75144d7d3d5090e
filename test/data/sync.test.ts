import { plainConfig } from '../../src/rules/overlayConfig';
import { child, newPhone, settled } from './phone';

describe('a write that fails', () => {
  test('shows nothing of itself, and works when tried again', async () => {
    const phone = newPhone();
    const id = await phone.activeId();
    phone.setDiskFull(true);
    await expect(phone.commands.updateChild(id, child('Mia'))).rejects.toThrow('disk is full');
    expect(await phone.names()).toEqual(['My child']);
    phone.setDiskFull(false);
    await phone.commands.updateChild(id, child('Mia'));
    expect(await phone.names()).toEqual(['Mia']);
  });

  test('leaves a child who was being deleted whole and editable', async () => {
    const phone = newPhone();
    const { childId } = await phone.handOver('2027-01-04 09:00', 10);
    phone.setDiskFull(true);
    await expect(phone.commands.deleteChild(childId)).rejects.toThrow('disk is full');
    phone.setDiskFull(false);
    await phone.commands.updateChild(childId, child('Mia'));
    expect(await phone.queries.family(null)).toMatchObject({
      child: { name: 'Mia' },
      totals: { minutes: 10 },
    });
  });

  test('on the very first run is made up for later', async () => {
    const phone = newPhone();
    phone.setDiskFull(true);
    await expect(phone.queries.home()).rejects.toThrow('disk is full');
    phone.setDiskFull(false);
    expect(await phone.names()).toEqual(['My child']);
  });
});

test('a save stands when the engine cannot be told, and the next sync tells it', async () => {
  const phone = newPhone();
  jest
    .spyOn(phone.touchLock, 'setPlan')
    .mockRejectedValueOnce(new Error('no module'))
    .mockResolvedValueOnce('storageFull');
  await phone.commands.changeSettings({ position: 'bl' });
  expect(phone.problems).toEqual([new Error('no module')]);
  await phone.sync();
  await phone.sync();
  expect(phone.touchLock.plan.free.position).toBe('bl');
});

test('a sync with nothing new writes nothing anywhere', async () => {
  const phone = newPhone();
  await phone.handOver('2027-01-02 09:00', 10);
  const setPlan = jest.spyOn(phone.touchLock, 'setPlan');
  phone.storage.beforeWrite = jest.fn();
  await phone.sync({ waitForStore: true });
  expect(setPlan).not.toHaveBeenCalled();
  expect(phone.storage.beforeWrite).not.toHaveBeenCalled();
});

test('writes that are started together need no timer, and none undoes another', async () => {
  const { commands, queries, sync } = newPhone();
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await Promise.all([
    sync(),
    commands.changeSettings({ size: 'l' }),
    commands.changeSettings({ sparkles: false }),
    commands.changeSetup({ onboardingDone: true }),
  ]);
  expect(timers).not.toHaveBeenCalled();
  timers.mockRestore();
  expect((await queries.settings()).chosen).toMatchObject({ size: 'l', sparkles: false });
  expect(await queries.setup()).toMatchObject({ onboardingDone: true, disclosureAgreed: false });
});

test('presets, the unnamed child and notes follow a change of language', async () => {
  const phone = newPhone();
  await phone.commands.updateChild(await phone.activeId(), child('My child'));
  await phone.handOver('2027-01-02 09:00', 10);
  phone.words.defaultChildName = 'Mein Kind';
  phone.words.presetNames.call = 'Anruf';
  phone.words.noteText = ({ minutes }) => `${minutes} Minuten`;
  await phone.sync();
  expect(await phone.names()).toEqual(['Mein Kind']);
  expect(await phone.notes()).toMatchObject([{ text: '10 Minuten' }]);
  expect(phone.touchLock.plan.shortcuts[3]).toMatchObject({ id: 'call', label: 'Anruf' });
});

it('makes a launcher shortcut lock at once only if its moment has a target app', async () => {
  const phone = newPhone();
  await phone.commands.updateMoment('cartoon', { targetPackage: 'test.cartoons' });
  const [cartoonShortcut, carShortcut] = phone.touchLock.plan.shortcuts;
  expect(cartoonShortcut.config.lockAtOnce).toBe(true);
  expect(carShortcut.config.lockAtOnce).toBe(false);
});

describe('while the app is open', () => {
  async function following() {
    const phone = newPhone();
    const stop = phone.follow();
    await settled();
    const changed = jest.fn();
    phone.onChange(changed);
    return { phone, stop, changed };
  }

  test('a hand-over is imported as it ends, and a caught tap causes no work', async () => {
    const { phone, changed } = await following();
    await phone.touchLock.placeOverlay({ ...plainConfig(), lockAtOnce: true });
    await settled();
    changed.mockClear();
    phone.touchLock.catchTaps(7);
    await settled();
    expect(changed).not.toHaveBeenCalled();
    phone.touchLock.end('unlock');
    await settled();
    expect(await phone.queries.home()).toMatchObject({ taps: { total: 7 }, quota: { left: 4 } });
  });

  test('screens are refreshed at seven, at midnight and at seven again', async () => {
    const { phone, changed } = await following();
    const seen = [];
    for (const time of ['04 18:59', '04 19:00', '05 00:00', '05 06:59', '05 07:00']) {
      changed.mockClear();
      phone.clock.set(`2027-01-${time}`);
      await settled();
      if (changed.mock.calls.length > 0)
        seen.push([time, (await phone.queries.settings()).bedtime]);
    }
    expect(seen).toEqual([
      ['04 19:00', true],
      ['05 00:00', true],
      ['05 07:00', false],
    ]);
  });

  test('coming to the front syncs, until the app is closed', async () => {
    const { phone, stop, changed } = await following();
    phone.device.setInFront(true);
    await settled();
    stop();
    phone.device.setInFront(true);
    phone.clock.set('2027-01-06 12:00');
    await settled();
    expect(changed).toHaveBeenCalledTimes(1);
  });
});
