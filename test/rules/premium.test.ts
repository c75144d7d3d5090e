import { nextChangeByClock } from '../../src/rules/nextChange';
import { noEntitlement, premiumStatus, withStoreAnswer } from '../../src/rules/premium';
import { at, LONDON } from '../support/time';

const paid = {
  premium: true,
  period: 'monthly',
  expiresAt: at('2027-01-04 12:00'),
  lastChecked: 0,
};

test.each([
  ['2027-01-04 11:59:59', 'paid', true],
  ['2027-01-04 12:00', 'grace', true],
  ['2027-01-11 11:59:59', 'grace', true],
  ['2027-01-11 12:00', 'lapsed', false],
])('Premium that expires at noon on 4 January is, at %s, %s', (time, stage, active) => {
  expect(premiumStatus(paid, at(time))).toMatchObject({ stage, active });
});

test.each([
  ['monthly', '2027-01-04 12:00', '2027-01-04 12:00', '2027-02-04 12:00'],
  ['monthly', '2027-01-04 12:00', '2027-01-04 11:00', '2027-02-04 12:00'],
  ['monthly', '2026-10-04 12:00', '2027-01-04 11:59', '2027-01-04 12:00'],
  ['monthly', '2026-10-04 12:00', '2027-01-04 12:00', '2027-02-04 12:00'],
  ['monthly', '2027-01-31 12:00', '2027-02-01 12:00', '2027-02-28 12:00'],
  ['monthly', '2027-01-31 12:00', '2027-03-01 12:00', '2027-03-31 12:00'],
  ['yearly', '2024-02-29 12:00', '2027-01-04 12:00', '2027-02-28 12:00'],
])('a %s plan bought at %s and still listed at %s runs to %s', (period, ...times) => {
  const [purchasedAt, now, expiresAt] = times.map((time) => at(time, 'utc'));
  const answer = { status: 'active', period, purchasedAt };
  expect(withStoreAnswer(noEntitlement, answer, now)).toEqual({
    premium: true,
    period,
    expiresAt,
    lastChecked: now,
  });
});

test('a store that no longer lists the purchase only stops extending it', () => {
  expect(withStoreAnswer(paid, { status: 'none' }, 5)).toEqual({ ...paid, lastChecked: 5 });
});

test('an open app looks again as the grace days begin and end', () => {
  expect(nextChangeByClock(paid, at('2027-01-04 08:00'), LONDON)).toBe(at('2027-01-04 12:00'));
  expect(nextChangeByClock(paid, at('2027-01-11 08:00'), LONDON)).toBe(at('2027-01-11 12:00'));
});
