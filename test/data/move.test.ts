import { child, moment, newPhone } from './phone';

const contents = async (phone) => JSON.parse((await phone.exportFile()).text);

async function oldPhone() {
  const phone = newPhone();
  const { commands } = phone;
  await phone.openAt('2027-01-01 12:00');
  await commands.purchase('yearly');
  await commands.updateChild(await phone.activeId(), child('Mia', { dailyGoalMinutes: 45 }));
  const leo = await commands.addChild(child('Léo'));
  const momentId = await commands.addMoment(moment('Train'));
  await commands.updateMoment('cartoon', { targetPackage: 'test.cartoons' });
  await commands.changeSettings({ position: 'bl', size: 'l', unlockGesture: 'hold' });
  await commands.changeSetup({ disclosureAgreed: true });
  await commands.setPinned(phone.launcher.apps[0], true);
  await phone.openAt('2027-01-04 12:00');
  await phone.handOver('2027-01-02 09:00', 30, { tapsCaught: 100, endReason: 'timer', momentId });
  await phone.handOver('2027-01-04 09:00', 10, { tapsCaught: 20, childId: leo });
  await commands.markMilestoneShown(100);
  return { ...phone, text: (await phone.exportFile()).text };
}

test('a new phone gets the whole family, and its own blank child goes', async () => {
  const [old, phone] = [await oldPhone(), newPhone()];
  await phone.importText(old.text);
  expect(await contents(phone)).toEqual(await contents(old));
  expect(await phone.notes()).toEqual(await old.notes());
  expect((await phone.queries.home()).taps).toMatchObject({ total: 120, due: null });
  expect(phone.touchLock.plan.childId).toBe(await old.activeId());
});

test('twice is the same as once, also on the phone that made the file', async () => {
  const [old, phone] = [await oldPhone(), newPhone()];
  for (const target of [phone, phone, old]) {
    await target.importText(old.text);
    expect(await contents(target)).toEqual(JSON.parse(old.text));
    expect(await target.totalTaps()).toBe(120);
  }
});

test('no file brings Premium, a fresh quota or consent with it', async () => {
  const [old, phone] = [await oldPhone(), newPhone()];
  phone.touchLock.change({ counted: { '2027-01-04': 5 } });
  await phone.commands.takeReset();
  phone.touchLock.change({ counted: { '2027-01-04': 9 } });
  const file = { ...JSON.parse(old.text), entitlement: { premium: true, expiresAt: 4e12 } };
  file.moments[0].preset = true;
  file.presets[0].timerMinutes = 60;

  await phone.importText(JSON.stringify(file));
  expect(await phone.queries.home()).toMatchObject({
    premium: { active: false },
    quota: { left: 1, resetsLeft: 0 },
  });
  expect((await phone.queries.moments()).all).toMatchObject([
    { timerMinutes: 30 },
    {},
    {},
    {},
    { locked: true },
  ]);
  expect(phone.touchLock.plan.premium.unlockGesture).toBe('double');
  expect((await phone.queries.setup()).disclosureAgreed).toBe(false);
});

test('a phone that is already in use loses nothing', async () => {
  const [old, phone] = [await oldPhone(), newPhone()];
  const sam = await phone.activeId();
  await phone.commands.updateChild(sam, child('Sam'));
  await phone.commands.changeSettings({ size: 's' });
  await phone.commands.setPinned(phone.launcher.apps[1], true);
  await phone.handOver('2027-01-04 10:00', 5, { tapsCaught: 3 });

  await phone.importText(old.text);
  expect(await phone.names()).toEqual(['Mia', 'Léo', 'Sam']);
  expect(await phone.sessions(sam)).toHaveLength(1);
  expect(await phone.totalTaps()).toBe(123);
  expect((await phone.queries.settings()).chosen).toMatchObject({ size: 's', position: 'bl' });
  expect(await phone.queries.pinnedApps()).toMatchObject([
    { label: 'Stories' },
    { label: 'Cartoons' },
  ]);
});

test('a child named on both phones is one child, even if renamed before a second import', async () => {
  const [old, phone] = [await oldPhone(), newPhone()];
  const mia = await phone.activeId();
  await phone.commands.updateChild(mia, child('mia'));
  await phone.handOver('2027-01-03 10:00', 5);
  await phone.importText(old.text);
  await phone.commands.updateChild(mia, child('Mimi'));
  await phone.importText(old.text);
  expect(await phone.names()).toEqual(['Mimi', 'Léo']);
  expect(await phone.notes()).toMatchObject([{ minutes: 35, calmEnds: 1 }]);
});

test('a deleted child’s taps move too, and count once if an older file brings the child back', async () => {
  const [old, phone] = [await oldPhone(), newPhone()];
  await old.commands.deleteChild(await old.activeId());
  await phone.importText((await old.exportFile()).text);
  expect([await phone.names(), await phone.totalTaps()]).toEqual([['Léo'], 120]);
  await phone.importText(old.text);
  expect([await phone.names(), await phone.totalTaps()]).toEqual([['Mia', 'Léo'], 120]);
});

test('a Session that was still open arrives as interrupted', async () => {
  const [old, phone] = [newPhone(), newPhone()];
  await old.handOver('2027-01-04 11:50', 9, { endReason: null });
  await phone.importText((await old.exportFile()).text);
  expect(await phone.sessions()).toMatchObject([{ minutes: 9, endReason: 'crash' }]);
});

test('an import that SQLite refuses half-way changes nothing, and can be tried again', async () => {
  const [old, phone] = [await oldPhone(), newPhone()];
  const before = await contents(phone);
  const execute = (sql) =>
    new Promise((done) => phone.storage.adapter.unsafeExecute({ sqls: [[sql, []]] }, done));
  await execute(
    `create trigger spoil before insert on sessions begin select raise(abort, 'full'); end`,
  );
  await expect(phone.importText(old.text)).rejects.toMatchObject({ message: 'full' });
  expect(await contents(phone)).toEqual(before);

  await execute('drop trigger spoil');
  await phone.importText(old.text);
  expect(await contents(phone)).toEqual(await contents(old));
});

test('a garbled app label does not make the file unreadable', async () => {
  const [old, phone] = [newPhone(), newPhone()];
  await old.commands.setPinned({ packageName: 'a.b', label: 'Caf\uFFFD' }, true);
  await phone.importText((await old.exportFile()).text);
  expect(await phone.queries.pinnedApps()).toMatchObject([{ packageName: 'a.b' }]);
});
