import { at, MINUTE } from '../support/time';
import { child, newPhone } from './phone';

const bars = async (phone) => (await phone.queries.family(null)).days.map((day) => day.minutes);

test('a new install has one renameable child, the four presets and no history', async () => {
  const phone = newPhone();
  expect(await phone.queries.family(null)).toMatchObject({
    child: { name: 'My child' },
    hasHistory: false,
  });
  expect((await phone.queries.moments()).all.map(({ id }) => id)).toEqual([
    'cartoon',
    'car',
    'bedtime',
    'call',
  ]);
  await phone.commands.updateChild(await phone.activeId(), child('  Mia '));
  expect(await phone.names()).toEqual(['Mia']);
});

test('a name is stored as text, whatever it holds', async () => {
  const phone = newPhone();
  await phone.commands.updateChild(await phone.activeId(), child(`'); <&> {x} "美"`));
  expect(await phone.names()).toEqual([`'); <&> {x} "美"`]);
  await expect(phone.commands.updateChild(await phone.activeId(), child(' '))).rejects.toThrow(
    'empty',
  );
});

test('Sessions of 10 and 20 minutes make today’s bar 30, for that child alone', async () => {
  const phone = newPhone();
  await phone.commands.purchase('monthly');
  const childId = await phone.commands.addChild(child('Leo'));
  await phone.handOver('2027-01-04 08:00', 10);
  await phone.handOver('2027-01-04 09:00', 20);
  await phone.handOver('2027-01-04 10:00', 7, { childId });
  expect(await bars(phone)).toEqual([0, 0, 0, 0, 0, 0, 30]);
});

test('seven days are today and the six before', async () => {
  const phone = newPhone();
  await phone.handOver('2026-12-28 23:50', 30, { tapsCaught: 9 });
  expect(await bars(phone)).toEqual([20, 0, 0, 0, 0, 0, 0]);
  expect((await phone.queries.family(null)).totals).toMatchObject({ minutes: 20, taps: 0 });
  phone.clock.set('2027-01-05 00:00');
  expect(await phone.queries.family(null)).toMatchObject({ sessions: [], hasHistory: true });
});

test('history is shown in the present zone', async () => {
  const phone = newPhone();
  await phone.handOver('2027-01-03 20:00', 10);
  expect((await bars(phone)).slice(5)).toEqual([10, 0]);
  phone.clock.zoneName = 'Asia/Tokyo';
  expect((await bars(phone)).slice(5)).toEqual([0, 10]);
});

test('a clock set back an hour during a lock leaves its length alone', async () => {
  const phone = newPhone();
  phone.clock.set('2027-01-04 11:30');
  await phone.handOver('2027-01-04 12:00', 30);
  expect(await phone.sessions()).toMatchObject([
    { minutes: 30, endedAt: at('2027-01-04 12:00') + 30 * MINUTE },
  ]);
});

test('only watching counts toward the daily goal, which never refuses', async () => {
  const phone = newPhone();
  expect((await phone.queries.home()).goal).toBeNull();
  await phone.commands.updateChild(await phone.activeId(), child('Mia', { dailyGoalMinutes: 30 }));
  await phone.handOver('2027-01-04 07:00', 20);
  await phone.handOver('2027-01-04 08:00', 10, { keepCall: true });
  await phone.handOver('2027-01-04 09:00', 15, { soundOnScreenOff: true });
  expect((await phone.queries.home()).goal).toEqual({ minutes: 30, watched: 20, left: 10 });
  expect((await phone.queries.family(null)).days[6]).toMatchObject({
    minutes: 45,
    byKind: { watching: 20, call: 10, listening: 15 },
  });

  await phone.handOver('2027-01-04 10:00', 25);
  expect(await phone.queries.home()).toMatchObject({ goal: { left: 0 }, quota: { canLock: true } });
});

test('deleting the last child leaves a blank one, and keeps the quota and total taps', async () => {
  const phone = newPhone();
  const mia = await phone.activeId();
  await phone.commands.updateChild(mia, child('Mia'));
  phone.touchLock.change({ counted: { '2027-01-04': 1 } });
  await phone.handOver('2027-01-02 09:00', 10, { tapsCaught: 12 });
  expect(await phone.notes()).toHaveLength(1);

  await Promise.all([phone.commands.deleteChild(mia), phone.commands.deleteChild(mia)]);
  expect(await phone.names()).toEqual(['My child']);
  expect((await phone.queries.notes(mia, 1)).notes).toEqual([]);
  expect((await phone.exportFile()).text).not.toContain(mia);
  expect(await phone.queries.home()).toMatchObject({ quota: { left: 4 }, taps: { total: 12 } });
  expect(phone.touchLock.plan.childId).toBe(await phone.activeId());
});

test('apps are pinned once each, in the order of pinning', async () => {
  const { commands, queries, launcher } = newPhone();
  const [cartoons, stories] = launcher.apps;
  for (const app of [stories, cartoons, stories]) await commands.setPinned(app, true);
  expect(await queries.pinnedApps()).toMatchObject([stories, cartoons]);
  await commands.setPinned(stories, false);
  expect(await queries.pinnedApps()).toMatchObject([cartoons]);
});

test('milestones wait for the parent, come lowest first, and come once', async () => {
  const phone = newPhone();
  const { commands, queries } = phone;
  await phone.handOver('2027-01-04 08:00', 1, { tapsCaught: 99 });
  expect(await queries.milestone()).toBeNull();

  await phone.handOver('2027-01-04 09:00', 1, { tapsCaught: 906 });
  phone.touchLock.change({ state: 'locked' });
  expect(await queries.milestone()).toBeNull();
  phone.touchLock.change({ state: 'placed' });
  phone.device.setInFront(false);
  expect(await queries.milestone()).toBeNull();
  phone.device.setInFront(true);

  for (const milestone of [100, 1000]) {
    expect(await queries.milestone()).toBe(milestone);
    await commands.markMilestoneShown(milestone);
  }
  expect(await queries.milestone()).toBeNull();
});
