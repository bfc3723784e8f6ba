import { calculatePrayerPeriod } from '@/lib/prayer/prayerPeriod';
import { createCompleteLogs, createPrayerLog, createTrackerData } from '@test/createPrayerLog';
import { createTestConfig } from '@test/createTestConfig';

import { calculateStatistics } from './calculateStatistics';

const SIX_COMPLETE_DAYS = createCompleteLogs('2027-01-01', '2027-01-06');

function calculateStatisticsAt(logs, now = '2027-01-07T15:00:00+01:00') {
  return calculateStatistics(
    createTrackerData(logs),
    calculatePrayerPeriod(createTestConfig(), new Date(now)),
  );
}

test('an unfinished today breaks neither the streak nor a rate', () => {
  expect(
    calculateStatisticsAt({ ...SIX_COMPLETE_DAYS, '2027-01-07': createPrayerLog(1) }),
  ).toMatchObject({ currentStreakDays: 6, rates: { dhuhr: 1 } });
});

test('a complete today extends the streak', () => {
  expect(
    calculateStatisticsAt({ ...SIX_COMPLETE_DAYS, '2027-01-07': createPrayerLog(5) })
      .currentStreakDays,
  ).toBe(7);
});

test('an incomplete day ends the current streak and keeps the longest', () => {
  expect(
    calculateStatisticsAt({ ...SIX_COMPLETE_DAYS, '2027-01-05': createPrayerLog(4) }),
  ).toMatchObject({ currentStreakDays: 1, longestStreakDays: 4 });
});

test('an excused day neither breaks the streak nor counts in a rate', () => {
  expect(
    calculateStatisticsAt({ ...SIX_COMPLETE_DAYS, '2027-01-05': createPrayerLog(1, true) }),
  ).toMatchObject({ currentStreakDays: 5, rates: { isha: 1 } });
});

test.each([
  ['before Fajr', '2027-01-07T01:00:00+01:00', 5],
  ['after Fajr', '2027-01-07T07:00:00+01:00', 0],
])("without yesterday's Isha, the streak %s (%s) is %i", (_, now, expectedDays) => {
  expect(
    calculateStatisticsAt({ ...SIX_COMPLETE_DAYS, '2027-01-06': createPrayerLog(4) }, now)
      .currentStreakDays,
  ).toBe(expectedDays);
});

test('a rate counts the days without an entry only from the first entry on', () => {
  expect(calculateStatisticsAt({ '2027-01-03': createPrayerLog(1) }).rates.fajr).toBe(1 / 4);
});

test('a rate covers today and the 29 days before it', () => {
  const logs = {
    ...createCompleteLogs('2026-12-01', '2026-12-09'),
    '2027-01-07': createPrayerLog(1),
  };

  expect(calculateStatisticsAt(logs).rates.fajr).toBe(2 / 30);
});

test('an entry after today is ignored', () => {
  expect(calculateStatisticsAt({ '2027-01-08': createPrayerLog() })).toBeNull();
});

test('excusing a complete day does not lower the streak', () => {
  const logs = { ...SIX_COMPLETE_DAYS, '2027-01-05': createPrayerLog(5, true) };

  expect(calculateStatisticsAt(logs).currentStreakDays).toBe(6);
});

test.each([
  ['before an Isha after midnight', '00:05', 9],
  ['after that Isha', '00:55', 0],
])("without yesterday's Maghrib, the streak %s (%s) is %i", (_, time, expectedDays) => {
  const logs = {
    ...createCompleteLogs('2027-07-12', '2027-07-20'),
    '2027-07-21': createPrayerLog(3),
  };

  expect(calculateStatisticsAt(logs, `2027-07-22T${time}+02:00`).currentStreakDays).toBe(
    expectedDays,
  );
});

test.each([
  ['an excused day', true, 'fajr', 5],
  ['an excused day', true, 'isha', 0],
  ['an ordinary day', false, 'fajr', 0],
])(
  'after %s (isExcused %s), a day that lacks %s leaves a streak of %i',
  (_, isExcused, prayer, expectedDays) => {
    const incompleteLog = createPrayerLog();
    incompleteLog.done[prayer] = false;
    const logs = {
      ...SIX_COMPLETE_DAYS,
      '2027-01-05': createPrayerLog(5, isExcused),
      '2027-01-06': incompleteLog,
    };

    expect(calculateStatisticsAt(logs).currentStreakDays).toBe(expectedDays);
  },
);
