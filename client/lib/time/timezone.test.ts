import { createZonedInstant, getDstOffsetMinutes, getZonedDate, isValidTimezone } from './timezone';

test.each([
  ['a time after the change to DST', '2027-03-28', 4 * 60, '2027-03-28T04:00:00+02:00'],
  ['a skipped time with the earlier offset', '2027-03-28', 150, '2027-03-28T03:30:00+02:00'],
  ['a repeated time as its first occurrence', '2027-10-31', 150, '2027-10-31T02:30:00+02:00'],
  ['a time after the change from DST', '2027-10-31', 3 * 60, '2027-10-31T03:00:00+01:00'],
])('createZonedInstant reads %s', (_, date, minuteOfDay, expectedInstant) => {
  expect(createZonedInstant(date, minuteOfDay, 'Europe/Berlin')).toEqual(new Date(expectedInstant));
});

test('getZonedDate returns the date in the given timezone', () => {
  expect(getZonedDate(new Date('2027-01-07T23:30:00Z'), 'Europe/Berlin')).toBe('2027-01-08');
});

test.each([
  ['2027-03-27', 'Europe/Berlin', 0],
  ['2027-03-28', 'Europe/Berlin', 60],
  ['2027-01-15', 'Australia/Sydney', 60],
  ['2027-07-15', 'Asia/Riyadh', 0],
])('getDstOffsetMinutes on %s in %s is %i', (date, timezone, expectedMinutes) => {
  expect(getDstOffsetMinutes(date, timezone)).toBe(expectedMinutes);
});

test.each([
  'Europe/Berlin',
  'America/Port-au-Prince',
  'UTC',
  'Etc/GMT-1',
  'Etc/GMT+12',
  'Etc/GMT-14',
])('isValidTimezone accepts %s', (timezone) => {
  expect(isValidTimezone(timezone)).toBe(true);
});

test.each([
  'Europe/Munich',
  'UTC/GMT+01',
  'UTC/GMT+1',
  'Etc/GMT+01',
  'Etc/GMT+13',
  'Europe/Berlin-0100',
  '+01:00',
  'constructor',
  'toString',
])('isValidTimezone rejects %s', (timezone) => {
  expect(isValidTimezone(timezone)).toBe(false);
});
