import { localDate, normalizeZoneId } from '../../src/rules/calendar';

test.each([
  ['GMT+05:30', '2027-01-05'],
  ['GMT-08:00', '2027-01-04'],
])('the fixed-offset zone id %s yields the local date %s', (zoneId, expectedDate) => {
  expect(localDate(Date.UTC(2027, 0, 4, 20), normalizeZoneId(zoneId))).toBe(expectedDate);
});

test.each(['Europe/London', 'Etc/GMT+5', 'GMT'])('the IANA zone id %s is unchanged', (zoneId) => {
  expect(normalizeZoneId(zoneId)).toBe(zoneId);
});
