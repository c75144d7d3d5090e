import { dayPeriod } from '../../src/rules/calendar';
import { sevenDays } from '../../src/rules/screenTime';
import { judgeEndings } from '../../src/rules/sessions';
import { at, HOUR, LONDON } from '../support/time';

const session = (from, until, fields = {}) => ({
  id: from,
  childId: 'mia',
  kind: 'watching',
  lockedAt: at(`2027-${from}`),
  lockedUntil: at(`2027-${until}`),
  tapsCaught: 0,
  ...fields,
});

test('minutes split at midnight; taps go to the lock’s day and a calm end to the end’s', () => {
  const late = session('01-04 23:50', '01-05 00:20', { tapsCaught: 8, calmEnd: true });
  expect(sevenDays([late], '2027-01-05', LONDON).slice(5)).toMatchObject([
    { date: '2027-01-04', minutes: 10, taps: 8, calmEnds: 0 },
    { date: '2027-01-05', minutes: 20, taps: 0, calmEnds: 1 },
  ]);
});

test('the hour that the clocks skip is not screen time', () => {
  expect(sevenDays([session('03-28 00:50', '03-28 02:10')], '2027-03-28', LONDON)[6].minutes).toBe(
    20,
  );
});

test.each([
  ['2027-03-28', LONDON, 23],
  ['2027-10-31', LONDON, 25],
  ['2027-09-05', 'America/Santiago', 23],
  ['2027-11-07', 'America/Havana', 25],
  ['2027-10-03', 'Australia/Lord_Howe', 23.5],
])('%s in %s is %d hours long', (date, zone, hours) => {
  const { from, until } = dayPeriod(date, zone);
  expect((until - from) / HOUR).toBe(hours);
});

test('seconds are summed before rounding, and the parts of a bar add up to it', () => {
  const sessions = ['watching', 'call', 'listening'].map((kind, hour) =>
    session(`01-04 1${hour}:00:00`, `01-04 1${hour}:00:40`, { kind }),
  );
  const { minutes, byKind } = sevenDays(sessions, '2027-01-04', LONDON)[6];
  expect([minutes, byKind.watching + byKind.call + byKind.listening]).toEqual([2, 2]);
});

test('only that child’s emergency unlock spoils a calm end', () => {
  const timed = session('01-04 09:04', '01-04 09:05', { endReason: 'timer' });
  const emergency = session('01-04 09:00', '01-04 09:04', { endReason: 'emergency' });
  expect(judgeEndings([timed, emergency], [])[0].calmEnd).toBe(false);
  expect(judgeEndings([timed, { ...emergency, childId: 'leo' }], [])[0].calmEnd).toBe(true);
});
