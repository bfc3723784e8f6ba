import { createTestConfig } from '@test/createTestConfig';

import { createConfigReport } from './createConfigReport';

function createReport(overrides, timetable = {}) {
  return createConfigReport(createTestConfig(overrides, timetable), '2027-01-01');
}

test.each([
  ['a polar latitude', { latitude: 69.65 }, /latitude 69.65 gives no fajr time on 2027-01-01/],
  [
    'offsets that reorder the times',
    { offsets: { fajr: 90 } },
    /sunrise of 2027-05-\d\d .* is not after fajr .*"fajr":90/,
  ],
  [
    "a fixed iqama after the prayer's end",
    { iqamaRules: { fajr: '06:00' } },
    /iqamaRules.fajr \("06:00"\) gives 06:00 on 2027-03-2\d, but fajr ends at/,
  ],
  [
    'an IBAN with a wrong checksum',
    { bankAccount: { holder: 'Test', iban: 'DE88370400440532013000' } },
    /bankAccount.iban must be .* "DE88370400440532013000"/,
  ],
])('createConfigReport refuses %s', (_, overrides, expectedMessage) => {
  expect(() => createReport(overrides)).toThrow(expectedMessage);
});

test('createConfigReport warns of a Friday on which Juma is before Dhuhr', () => {
  expect(createReport({ jumaTime: '12:30' })[0]).toMatch(
    /^Warning: on 2027-04-02 Juma at 12:30 is not between Dhuhr \(13:1\d\)/,
  );
});

test('createConfigReport notes a Hijri month that moves because of an announced start', () => {
  expect(createReport({ hijriMonthStarts: { '1448-09': '2027-02-09' } })).toContain(
    'Note: Hijri month 1448-10 moves to 2027-03-10, so that every month has 29 or 30 days.',
  );
});
