import { at } from '../support/time';
import { child, newPhone } from './phone';

test('a note is due at seven on Sunday, once, for each child with a hand-over', async () => {
  const phone = newPhone();
  await phone.commands.purchase('monthly');
  const leo = await phone.commands.addChild(child('Leo'));
  await phone.handOver('2027-01-04 09:00', 30, { tapsCaught: 12, endReason: 'timer' });
  await phone.openAt('2027-01-10 18:59:59');
  expect(await phone.notes()).toEqual([]);

  await phone.openAt('2027-01-10 19:00');
  const notes = await phone.notes();
  expect(notes).toMatchObject([
    {
      weekStart: '2027-01-04',
      text: '30 minutes of screen time this week. The ghost caught 12 taps. 1 screen time ended calmly.',
    },
  ]);
  await phone.openAt('2027-01-25 09:00');
  expect(await phone.notes()).toEqual(notes);
  expect((await phone.queries.notes(leo, 1)).notes).toEqual([]);
});

test('a Session across seven o’clock is split, even if the note was written while it ran', async () => {
  const phone = newPhone();
  phone.clock.set('2027-01-10 19:00');
  const { sessionId } = await phone.handOver('2027-01-10 18:50', 9, {
    tapsCaught: 2,
    endReason: null,
  });
  await phone.handOver('2027-01-10 18:50', 30, { sessionId, tapsCaught: 6, endReason: 'timer' });
  await phone.openAt('2027-01-17 19:00');
  expect(await phone.notes()).toMatchObject([
    { weekStart: '2027-01-11', minutes: 20, taps: 0, calmEnds: 1 },
    { weekStart: '2027-01-04', minutes: 10, taps: 6, calmEnds: 0 },
  ]);
});

test('history that arrives weeks late gets its notes, which come in pages, newest first', async () => {
  const phone = newPhone();
  await phone.openAt('2027-04-05 09:00');
  const dates = ['01-05', '01-12', '02-02', '03-28', '03-29'];
  for (const [index, date] of dates.entries())
    await phone.handOver(`2027-${date} 18:30`, index + 1);

  const page = async (pages) => phone.queries.notes(await phone.activeId(), pages);
  expect(await page(1)).toMatchObject({
    notes: [5, 4, 3, 2].map((minutes) => ({ minutes })),
    hasMore: true,
  });
  expect(await page(2)).toMatchObject({ notes: { length: 5 }, hasMore: false });
});

test.each(['Asia/Tokyo', 'America/Los_Angeles'])(
  'after a flight to %s each minute is in exactly one note',
  async (zone) => {
    const phone = newPhone();
    await phone.openAt('2027-01-10 21:00');
    await phone.handOver('2027-01-10 17:00', 10);
    await phone.handOver('2027-01-10 20:00', 20);
    phone.clock.zoneName = zone;
    await phone.openAt('2027-01-19 09:00');
    expect(await phone.notes()).toMatchObject([{ minutes: 20 }, { minutes: 10 }]);
  },
);

test('a change of zone that moves a Session into the previous week creates that week’s note', async () => {
  const phone = newPhone();
  await phone.handOver('2027-01-10 20:00', 20);
  await phone.openAt('2027-01-15 12:00');
  phone.clock.zoneName = 'America/New_York';
  await phone.sync();
  expect(await phone.notes()).toMatchObject([{ weekStart: '2027-01-04', minutes: 20 }]);
});

test('the notice names nobody, is scheduled once, and is not sent for an empty week', async () => {
  const phone = newPhone();
  await phone.commands.updateChild(await phone.activeId(), child('Mia'));
  await phone.handOver('2027-01-04 09:00', 10);
  await phone.handOver('2027-01-04 10:00', 10);
  await phone.commands.deleteChild(await phone.activeId());
  expect(phone.notifier.scheduled).toEqual([
    null,
    {
      at: at('2027-01-10 19:00'),
      title: 'Your weekly note is ready',
      body: 'See how the week went.',
      channelName: 'Weekly note',
    },
    null,
  ]);
});

describe('the new note', () => {
  /** Two children. Only the first has a Session in the week of 4 January. */
  async function createFamily() {
    const phone = newPhone();
    await phone.commands.purchase('monthly');
    const secondChildId = await phone.commands.addChild(child('Leo'));
    await phone.handOver('2027-01-04 09:00', 30);
    return { phone, firstChildId: await phone.activeId(), secondChildId };
  }

  test('is the selected child’s if they have one', async () => {
    const { phone, firstChildId, secondChildId } = await createFamily();
    await phone.handOver('2027-01-04 10:00', 10, { childId: secondChildId });
    await phone.openAt('2027-01-10 19:00');
    expect((await phone.queries.newNote(firstChildId)).child.id).toBe(firstChildId);
    expect((await phone.queries.newNote(secondChildId)).child.id).toBe(secondChildId);
  });

  test('is another child’s if the selected child has none', async () => {
    const { phone, firstChildId, secondChildId } = await createFamily();
    await phone.openAt('2027-01-10 19:00');
    expect((await phone.queries.newNote(secondChildId)).child.id).toBe(firstChildId);
  });

  test('expires at the end of Monday', async () => {
    const { phone, firstChildId } = await createFamily();
    await phone.openAt('2027-01-11 23:59');
    expect(await phone.queries.newNote(firstChildId)).not.toBeNull();
    await phone.openAt('2027-01-12 00:00');
    expect(await phone.queries.newNote(firstChildId)).toBeNull();
  });
});
