import { newPhone } from './phone';

async function counted(phone, counts) {
  phone.touchLock.change({ counted: counts });
  await phone.sync();
  return phone.queries.quota();
}

test('shows what is left of the engine’s count, and starts again at midnight', async () => {
  const phone = newPhone();
  expect(await counted(phone, { '2027-01-04': 2 })).toMatchObject({ left: 3, perDay: 5 });
  phone.clock.set('2027-01-04 23:59:59');
  expect((await phone.queries.quota()).left).toBe(3);
  phone.clock.set('2027-01-05 00:00');
  expect((await phone.queries.quota()).left).toBe(5);
});

test('offers no reset until all five are used', async () => {
  const phone = newPhone();
  expect(await counted(phone, { '2027-01-04': 4 })).toMatchObject({
    canLock: true,
    canReset: false,
  });
  expect(await phone.commands.takeReset()).toBe(false);
  expect(await counted(phone, { '2027-01-04': 5 })).toMatchObject({
    canLock: false,
    canReset: true,
  });
});

test('a reset gives five more on that date, and does not lock by itself', async () => {
  const phone = newPhone();
  await counted(phone, { '2027-01-04': 5 });
  expect(await phone.commands.takeReset()).toBe(true);
  expect(await phone.queries.quota()).toMatchObject({ left: 5, resetsLeft: 0 });
  expect(phone.touchLock.plan.cap).toEqual({ perDay: 5, extra: { '2027-01-04': 5 } });
  expect(phone.touchLock.status.state).toBe('hidden');
  expect(await counted(phone, { '2027-01-04': 10 })).toMatchObject({
    canLock: false,
    canReset: false,
  });

  await phone.openAt('2027-01-10 23:59');
  expect((await phone.queries.quota()).resetsLeft).toBe(0);
  await phone.openAt('2027-01-11 00:00');
  expect((await phone.queries.quota()).resetsLeft).toBe(1);
});

test.each([
  ['on the day of the install', '2027-01-04 13:00', 1],
  ['on the next Monday', '2027-01-11 00:00', 2],
  ['after five idle weeks', '2027-02-08 09:00', 2],
])('resets in hand %s', async (_, time, resets) => {
  const phone = newPhone();
  await phone.sync();
  await phone.openAt(time);
  expect((await phone.queries.quota()).resetsLeft).toBe(resets);
});

test('saves the reset of a week in which the app never ran', async () => {
  const phone = newPhone();
  await counted(phone, { '2027-01-04': 5 });
  await phone.commands.takeReset();
  await phone.openAt('2027-01-18 09:00');
  expect((await phone.queries.quota()).resetsLeft).toBe(2);
});

test('both resets may go on one day, but a double press spends only one', async () => {
  const phone = newPhone();
  await phone.sync();
  await phone.openAt('2027-01-11 09:00');
  await counted(phone, { '2027-01-11': 5 });
  expect(await Promise.all([phone.commands.takeReset(), phone.commands.takeReset()])).toEqual([
    true,
    false,
  ]);
  await counted(phone, { '2027-01-11': 10 });
  await phone.commands.takeReset();
  expect(await phone.queries.quota()).toMatchObject({ left: 5, resetsLeft: 0 });
  expect(phone.touchLock.plan.cap.extra).toEqual({ '2027-01-11': 10 });
});

test('the week around New Year has one reset', async () => {
  const phone = newPhone();
  await phone.openAt('2026-12-31 12:00');
  await counted(phone, { '2026-12-31': 5 });
  await phone.commands.takeReset();
  await phone.openAt('2027-01-03 12:00');
  expect(await counted(phone, { '2027-01-03': 5 })).toMatchObject({ canReset: false });
});

test('flying back into last week cannot spend a saved reset twice', async () => {
  const phone = newPhone();
  await phone.sync();
  await phone.openAt('2027-01-11 01:00');
  phone.clock.zoneName = 'America/Los_Angeles';
  await counted(phone, { '2027-01-10': 5 });
  await phone.commands.takeReset();
  await phone.openAt('2027-01-11 20:00');
  expect((await phone.queries.quota()).resetsLeft).toBe(1);
});

test('a clock that was once a year ahead does not hold up later resets', async () => {
  const phone = newPhone();
  await phone.openAt('2028-01-04 12:00');
  await phone.openAt('2027-01-04 12:00');
  await counted(phone, { '2027-01-04': 5 });
  await phone.commands.takeReset();
  await phone.openAt('2027-01-11 12:00');
  expect((await phone.queries.quota()).resetsLeft).toBe(1);
});
