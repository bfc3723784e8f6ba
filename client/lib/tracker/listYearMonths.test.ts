import { listDates } from '@/lib/time/isoDate';
import { createPrayerLog, createTrackerData } from '@test/createPrayerLog';

import { listYearMonths } from './listYearMonths';
import { EMPTY_TRACKER_DATA } from './TrackerData';

test('listYearMonths has each of the last 365 days once', () => {
  const months = listYearMonths(EMPTY_TRACKER_DATA, '2027-02-01');

  expect(months.reverse().flatMap(({ days }) => days.map(({ date }) => date))).toEqual(
    listDates({ first: '2026-02-02', last: '2027-02-01' }),
  );
});

test('an excused day counts as the first entry, and an empty entry does not', () => {
  const logs = { '2027-02-01': createPrayerLog(0), '2027-02-02': createPrayerLog(0, true) };

  const [february] = listYearMonths(createTrackerData(logs), '2027-02-03');

  expect(february.days.map(({ isTracked }) => isTracked)).toEqual([false, true, true]);
});
