import { isBedtime, nextBedtimeSwitch } from '../../src/rules/bedtime';
import { at, LONDON } from '../support/time';

test.each([
  ['auto', '06:59:59', true],
  ['auto', '07:00', false],
  ['auto', '18:59:59', false],
  ['auto', '19:00', true],
  ['off', '23:00', false],
  ['always', '12:00', true],
])('bedtime colours set to %s, at %s: %s', (mode, time, expected) => {
  expect(isBedtime(mode, at(`2027-07-01 ${time}`), LONDON)).toBe(expected);
});

test.each([
  ['2027-01-04 07:00', '2027-01-04 19:00'],
  ['2027-01-04 19:00', '2027-01-05 07:00'],
  ['2027-03-27 22:00', '2027-03-28 07:00'],
])('after %s the colours next switch at %s', (now, next) => {
  expect(nextBedtimeSwitch(at(now), LONDON)).toBe(at(next));
});
