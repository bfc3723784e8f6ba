import { createRecord } from '@/lib/collections';
import { formatZonedClockTime } from '@/lib/time/timezone';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';

import { getDayTimes } from './getDayTimes';
import { PRAYER_KEYS } from './prayerKeys';

test.each([
  ['the only year', ['2025-01-07'], '2027-01-07', 2025],
  ['the nearest year', ['2025-01-07', '2028-01-07'], '2027-01-07', 2028],
  ['the earlier year on a tie', ['2026-01-07', '2028-01-07'], '2027-01-07', 2026],
  ['28 February for 29 February', ['2027-02-28'], '2028-02-29', 2027],
  ["a leap year's own 29 February", ['2024-02-29', '2027-02-28'], '2028-02-29', 2024],
])('a date that the timetable lacks repeats %s', (_, timetableDates, date, expectedYear) => {
  const config = createTestConfig(
    {},
    createRecord(timetableDates, () => TIMETABLE_DAY),
  );

  expect(getDayTimes(config, date)).toMatchObject({
    source: 'repeated',
    repeatedYear: expectedYear,
    times: { asr: new Date(`${date}T14:20:00+01:00`) },
  });
});

test('a repeated time keeps its UTC time of day when DST starts on another date', () => {
  const config = createTestConfig({}, { '2026-03-28': TIMETABLE_DAY });

  expect(getDayTimes(config, '2027-03-28').times.dhuhr).toEqual(
    new Date('2027-03-28T13:20:00+02:00'),
  );
});

test('a repeated day takes its iqama and Juma from the rules', () => {
  const config = createTestConfig(
    { iqamaRules: { asr: 10 } },
    { '2021-01-08': { ...TIMETABLE_DAY, iqama: { asr: '15:00' }, juma: ['12:45'] } },
  );

  expect(getDayTimes(config, '2027-01-08')).toMatchObject({
    iqamas: { asr: { time: new Date('2027-01-08T14:30:00+01:00') } },
    jumaSittings: [{ time: new Date('2027-01-08T13:30:00+01:00') }],
  });
});

test('a timetable day that equals the calculation is not repeated', () => {
  const { times } = getDayTimes(createTestConfig(), '2026-01-07');
  const day = createRecord(PRAYER_KEYS, (prayer) =>
    formatZonedClockTime(times[prayer], 'Europe/Berlin'),
  );

  const { source } = getDayTimes(createTestConfig({}, { '2026-01-07': day }), '2027-01-07');

  expect(source).toBe('calculated');
});
