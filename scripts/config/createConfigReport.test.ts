import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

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
    /iqamaRules.fajr \("06:00"\) gives 06:00 on 2027-03-2\d, but fajr lasts from/,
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

test('createConfigReport says when the timetable ends', () => {
  expect(createReport({}, { '2027-01-07': TIMETABLE_DAY }).join('\n')).toContain(
    'ends on 2027-01-07',
  );
});

test('createConfigReport refuses a stored day that does not fit the sun', () => {
  expect(() => createReport({}, { '2027-01-07': { ...TIMETABLE_DAY, maghrib: '15:20' } })).toThrow(
    'timetable.json: 2027-01-07.maghrib "15:20" must be from 16:00 to 16:40',
  );
});

test("createConfigReport warns of a timetable's iqama before its prayer's start", () => {
  expect(
    createReport({}, { '2027-01-07': { ...TIMETABLE_DAY, iqama: { asr: '14:00' } } }),
  ).toContain(
    "Warning: the timetable's asr iqama gives 14:00 on 2027-01-07, but asr lasts from 14:20 to 16:20.",
  );
});
