import { PremiumRequired } from '../../src/rules/limits';
import { plainConfig } from '../../src/rules/overlayConfig';
import { at } from '../support/time';
import { child, moment, newPhone } from './phone';

const chosen = { unlockGesture: 'shake', volumeLimit: 40, rotationLock: true };
const free = { unlockGesture: 'double', volumeLimit: null, rotationLock: false };

/** Paid until noon on 4 February, and then cancelled. */
async function subscriber() {
  const phone = newPhone();
  await phone.commands.purchase('monthly');
  await phone.commands.changeSettings(chosen);
  phone.entitlements.listed = { status: 'none' };
  return phone;
}

test.each([
  ['a second child', (commands) => commands.addChild(child('Leo'))],
  ['a moment of their own', (commands) => commands.addMoment(moment('Train'))],
  ['another gesture', (commands) => commands.changeSettings({ unlockGesture: 'hold' })],
  ['a volume limit, even of nought', (commands) => commands.changeSettings({ volumeLimit: 0 })],
  ['the rotation lock', (commands) => commands.changeSettings({ rotationLock: true })],
])('a free parent cannot have %s', async (_, attempt) => {
  const phone = newPhone();
  const before = await phone.exportFile();
  await expect(attempt(phone.commands)).rejects.toBeInstanceOf(PremiumRequired);
  expect(await phone.exportFile()).toEqual(before);
});

test('only the target app of a preset can be changed', async () => {
  const { commands, queries } = newPhone();
  await commands.updateMoment(
    'cartoon',
    moment('Mine', { timerMinutes: 60, targetPackage: 'a.b' }),
  );
  expect((await queries.moments()).all[0]).toMatchObject({
    name: 'Cartoon time',
    timerMinutes: 30,
    targetPackage: 'a.b',
  });
  await expect(commands.deleteMoment('cartoon')).rejects.toThrow('preset');
});

test.each(['cancelled', 'refused', 'pending'])('a %s purchase changes nothing', async (status) => {
  const phone = newPhone();
  phone.entitlements.nextPurchase = status;
  expect(await phone.commands.purchase('yearly')).toBe(status);
  expect(await phone.queries.premium()).toMatchObject({ active: false, stage: 'free' });
});

test('restoring finds a purchase made on another phone', async () => {
  const phone = newPhone();
  expect(await phone.commands.restore()).toBe('none');
  phone.entitlements.listed = { status: 'active', period: 'yearly', purchasedAt: at('2025-03-01') };
  expect(await phone.commands.restore()).toBe('active');
  expect(phone.touchLock.plan.premiumUntil).toBe(at('2027-03-08'));
});

test('a failed check changes nothing and troubles nobody', async () => {
  const phone = await subscriber();
  const before = await phone.queries.premium();
  phone.entitlements.absent = true;
  await phone.openAt('2027-01-20 12:00');
  expect(await phone.queries.premium()).toEqual(before);
  expect(phone.problems).toEqual([]);
});

test('a store that never answers holds up neither a sync nor a save', async () => {
  const phone = newPhone();
  phone.entitlements.checkEntitlements = () => new Promise(() => {});
  await phone.sync();
  await phone.commands.changeSettings({ size: 'l' });
  expect(phone.touchLock.plan.free.size).toBe('l');
});

test('the stored plan already holds what applies once Premium has run out', async () => {
  const { touchLock } = await subscriber();
  expect(touchLock.plan).toMatchObject({
    premiumUntil: at('2027-02-11 12:00'),
    premium: chosen,
    free,
  });
});

test('Home warns in the grace days, naming what will change', async () => {
  const phone = await subscriber();
  expect((await phone.queries.home()).lapse).toBeNull();
  await phone.openAt('2027-02-04 12:00');
  expect((await phone.queries.home()).lapse).toMatchObject({
    at: at('2027-02-11 12:00'),
    changes: ['unlockGesture', 'volumeLimit', 'rotationLock'],
    chosen,
    fallbackChildName: null,
  });
});

test('Home names the child who becomes active when the grace period ends', async () => {
  const phone = await subscriber();
  await phone.commands.chooseChild(await phone.commands.addChild(child('Leo')));
  await phone.openAt('2027-02-04 12:00');
  expect((await phone.queries.home()).lapse.fallbackChildName).toBe('My child');
});

test('a lapse deletes nothing, and a renewal applies it all again', async () => {
  const phone = await subscriber();
  const { commands, queries } = phone;
  const first = await phone.activeId();
  const leo = await commands.addChild(child('Leo'));
  const train = await commands.addMoment(moment('Train'));
  await commands.chooseChild(leo);
  await phone.handOver('2027-02-10 09:00', 10);

  await phone.openAt('2027-02-11 12:00');
  expect(await queries.settings()).toMatchObject({ chosen, inForce: free });
  expect(phone.touchLock.plan).toMatchObject({ childId: first, childChip: null });
  expect(await queries.family(leo)).toMatchObject({
    child: { locked: true },
    totals: { minutes: 10 },
  });
  expect((await queries.moments()).all.map(({ locked }) => locked)).toEqual([
    false,
    false,
    false,
    false,
    true,
  ]);
  await expect(commands.chooseChild(leo)).rejects.toBeInstanceOf(PremiumRequired);
  await expect(commands.updateMoment(train, { name: 'Bus' })).rejects.toBeInstanceOf(
    PremiumRequired,
  );
  await commands.changeSettings({ size: 's' });

  await commands.purchase('monthly');
  expect((await queries.settings()).inForce).toMatchObject({ ...chosen, size: 's' });
  expect(phone.touchLock.plan).toMatchObject({ childId: leo, childChip: 'Leo' });
});

test('hand-overs made with Premium leave the day’s five untouched after a lapse', async () => {
  const phone = await subscriber();
  await phone.openAt('2027-02-11 11:00');
  await phone.touchLock.placeOverlay(plainConfig());
  for (let lock = 0; lock < 8; lock++) {
    await phone.touchLock.lock();
    await phone.touchLock.unlock();
  }
  await phone.openAt('2027-02-11 12:00');
  expect(await phone.sessions()).toHaveLength(8);
  expect(await phone.queries.quota()).toMatchObject({ unlimited: false, left: 5 });
});
