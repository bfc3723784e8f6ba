import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { createConfigReport } from './createConfigReport';

const TOWN = { name: 'Berlin', countryName: { en: 'Germany' } };

function createReport(overrides, timetable = {}) {
  return createConfigReport(createTestConfig(overrides, timetable), '2027-01-01', TOWN).join('\n');
}

test.each([
  ['a polar latitude', { latitude: 69.65 }, /latitude 69.65 gives no fajr time on 2027-01-01/],
  [
    "Chicago's longitude without its minus sign",
    { latitude: 41.88, longitude: 87.63, timezone: 'America/Chicago' },
    /longitude 87.63 .* solar noon at 00:1\d on 2027-01-01.*minus sign/,
  ],
  [
    'a solar noon that is too late only in summer time',
    { latitude: 37.74, longitude: -25.67, timezone: 'Europe/Madrid' },
    /solar noon at 15:4\d on 2027-03-28/,
  ],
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
    'a 12-hour iqama',
    { iqamaRules: { dhuhr: '01:30' } },
    /iqamaRules.dhuhr "01:30" is before .*12-hour/,
  ],
  [
    'a Fajr iqama in the evening',
    { iqamaRules: { fajr: '18:30' } },
    /fajr "18:30" .*previous evening/,
  ],
  [
    'a time that is always too early, beside a valid dstTime',
    { iqamaRules: { dhuhr: { time: '01:00', dstTime: '14:00' } } },
    'iqamaRules.dhuhr.time "01:00" is before',
  ],
  [
    'a dstTime that would be valid only in winter',
    { iqamaRules: { dhuhr: { time: '12:30', dstTime: '12:30' } } },
    'iqamaRules.dhuhr.dstTime "12:30" is before',
  ],
  [
    'a Ramadan iqama that would be valid only outside Ramadan',
    { ramadanIqamaRules: { isha: '18:30' } },
    'ramadanIqamaRules.isha "18:30" is before',
  ],
  [
    'a 12-hour Juma time',
    { additionalJumaTimes: ['02:30'] },
    /additionalJumaTimes.0 \("02:30"\).*12-hour/,
  ],
  ['a short phone number', { contactPhone: '+44 20 7946 09' }, 'contactPhone "+44 20 7946 09"'],
  [
    'an IBAN with a wrong checksum',
    { bankAccount: { holder: 'Test', iban: 'DE88370400440532013000' } },
    /bankAccount.iban must be .* "DE88370400440532013000"/,
  ],
])('createConfigReport rejects %s', (_, overrides, expectedMessage) => {
  expect(() => createReport(overrides)).toThrow(expectedMessage);
});

test.each([
  { isha: '19:30' },
  { dhuhr: { time: '12:30' } },
  { fajr: { beforeSunrise: 45 } },
  { maghrib: 0 },
])('createConfigReport accepts the iqamaRules %j', (iqamaRules) => {
  expect(createReport({ iqamaRules })).not.toContain('Warning');
});

test('createConfigReport warns if no town is near the coordinates', () => {
  expect(createConfigReport(createTestConfig(), '2027-01-01', null).join()).toContain(
    'Warning: no known town is near latitude 52.52, longitude 13.405',
  );
});

test('createConfigReport warns of a timezone with a fixed offset', () => {
  expect(createReport({ timezone: 'Etc/GMT-1' })).toContain('"Etc/GMT-1" has no summer time');
});

test.each([
  [
    'winter',
    /A winter Friday, 2027-12-.*\n.*\n.*\n +iqama +- +- +13:00 .*\n +juma +12:30 +13:30\n/,
  ],
  [
    'summer',
    /A summer Friday, 2027-06-.*\n.*\n.*\n +iqama +- +- +14:00 .*\n +juma +13:30 +15:00\n/,
  ],
  ['Ramadan', /A Ramadan Friday, 2027-02-12.*\n.*\n.*\n +iqama .* 20:15\n/],
])('createConfigReport prints a %s Friday with its iqama and Juma times', (_, expectedTable) => {
  const report = createReport({
    iqamaRules: { dhuhr: { time: '13:00', dstTime: '14:00' } },
    ramadanIqamaRules: { isha: '20:15' },
    jumaTime: '13:30',
    additionalJumaTimes: [{ time: '12:30', dstTime: '15:00' }],
  });

  expect(report).toMatch(expectedTable);
});

test('createConfigReport warns once of a sitting that is before Dhuhr on 31 Fridays', () => {
  const report = createReport({ jumaTime: '12:30' });

  expect(report.match(/Warning.*/g)).toEqual([
    expect.stringMatching(/jumaTime puts Juma at 12:30 on 2027-04-02.* \(and 30 more\)/),
  ]);
});

test('createConfigReport notes a Hijri month that moves because of an announced start', () => {
  expect(createReport({ hijriMonthStarts: { '1448-09': '2027-02-09' } })).toContain(
    'Note: Hijri month 1448-10 moves to 2027-03-10, so that every month has 29 or 30 days.',
  );
});

test('createConfigReport warns of a timetable that ends soon', () => {
  expect(createReport({}, { '2027-01-07': TIMETABLE_DAY })).toContain('Warning: after 2027-01-07');
});

test('createConfigReport rejects a stored Maghrib that is before sunset', () => {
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

test('createConfigReport warns of a sitting that is after Asr in winter', () => {
  expect(createReport({ additionalJumaTimes: ['14:30'] })).toContain(
    'Warning: additionalJumaTimes.0 puts Juma at 14:30 on 2027-01-01',
  );
});
