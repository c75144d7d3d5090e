import { journalRecord } from '../support/fakeTouchLock';
import { at, MINUTE, SECOND } from '../support/time';
import { moment, newPhone } from './phone';

const lockedAt = at('2027-01-04 09:00');

/** Makes snapshots of one Session. */
async function oneSession(phone, fields = {}) {
  const childId = await phone.activeId();
  return (seconds, tapsCaught, endReason = null) =>
    journalRecord({
      sessionId: 's',
      childId,
      lockedAt,
      durationMs: seconds * SECOND,
      tapsCaught,
      endReason,
      ...fields,
    });
}

test('importing twice, or twice at once, makes one Session and counts its taps once', async () => {
  const phone = newPhone();
  const ended = (await oneSession(phone))(60, 7, 'unlock');
  await Promise.all([phone.deliver(ended), phone.sync()]);
  await phone.deliver(ended);
  expect(await phone.sessions()).toMatchObject([{ tapsCaught: 7, endedAt: lockedAt + MINUTE }]);
  expect(await phone.totalTaps()).toBe(7);
  expect(phone.touchLock.journal).toEqual([]);
});

test('a Session stays open until the engine closes it, at its last heartbeat after a kill', async () => {
  const phone = newPhone();
  const snapshot = await oneSession(phone);
  await phone.deliver(snapshot(90, 4));
  await phone.openAt('2027-01-05 12:00');
  expect(await phone.sessions()).toMatchObject([{ endedAt: null, endReason: null }]);
  await phone.deliver(snapshot(90, 4, 'crash'));
  expect(await phone.sessions()).toMatchObject([
    { endedAt: lockedAt + 90 * SECOND, endReason: 'crash' },
  ]);
});

test.each(['012', '021', '102', '120', '201', '210'])(
  'snapshots in the order %s give the same Session',
  async (order) => {
    const phone = newPhone();
    const snapshot = await oneSession(phone);
    const records = [snapshot(30, 2, 'crash'), snapshot(60, 5), snapshot(75, 9, 'timer')];
    for (const index of order) await phone.deliver(records[index]);
    expect(await phone.sessions()).toMatchObject([
      { endedAt: lockedAt + 75 * SECOND, endReason: 'timer', tapsCaught: 9, calmEnd: true },
    ]);
    expect(await phone.totalTaps()).toBe(9);
  },
);

test('a deleted child’s late records make no Session, and their taps count once', async () => {
  const phone = newPhone();
  const snapshot = await oneSession(phone);
  await phone.deliver(snapshot(30, 5));
  await phone.commands.deleteChild(await phone.activeId());
  for (const record of [
    snapshot(30, 5),
    snapshot(70, 8, 'unlock'),
    snapshot(70, 8, 'unlock'),
    snapshot(30, 5),
  ]) {
    await phone.deliver(record);
  }
  expect(JSON.parse((await phone.exportFile()).text).sessions).toEqual([]);
  expect(await phone.totalTaps()).toBe(8);
});

test('deleting a moment takes it off past Sessions, and off records that come later', async () => {
  const phone = newPhone();
  await phone.commands.purchase('monthly');
  const momentId = await phone.commands.addMoment(moment('Train'));
  const record = await phone.handOver('2027-01-04 08:00', 5, { momentId });
  expect(await phone.sessions()).toMatchObject([{ moment: { name: 'Train' } }]);

  await phone.commands.deleteMoment(momentId);
  expect(await phone.sessions()).toMatchObject([{ momentId: null }]);
  await phone.deliver(record);
  await phone.handOver('2027-01-04 09:00', 5, { momentId });
  expect(await phone.sessions()).toMatchObject([{ momentId: null }, { momentId: null }]);
  expect((await phone.queries.moments()).all).toHaveLength(4);
});

test('records stay in the journal until they are on disk', async () => {
  const phone = newPhone();
  const snapshot = await oneSession(phone);
  await phone.deliver(snapshot(30, 5));

  phone.setDiskFull(true);
  await expect(phone.deliver(snapshot(60, 8, 'unlock'))).rejects.toThrow('disk is full');
  expect(await phone.totalTaps()).toBe(5);
  phone.setDiskFull(false);
  jest.spyOn(phone.storage, 'flush').mockRejectedValueOnce(new Error('not saved'));
  await expect(phone.sync()).rejects.toThrow('not saved');
  expect(phone.touchLock.journal).toHaveLength(1);

  await phone.sync();
  expect(phone.touchLock.journal).toEqual([]);
  expect(await phone.totalTaps()).toBe(8);
});

describe('a five-minute timer that an emergency unlock interrupted', () => {
  test.each([
    [4, false],
    [3, false],
    [1, true],
  ])('at %i:00, then relocked: calm is %s', async (minute, calmEnd) => {
    const phone = newPhone();
    await phone.handOver('2027-01-04 09:00', minute, { endReason: 'emergency' });
    await phone.handOver(`2027-01-04 09:0${minute}`, 5 - minute, { endReason: 'timer' });
    expect(await phone.sessions()).toMatchObject([{ calmEnd }, { calmEnd: false }]);
  });
});
