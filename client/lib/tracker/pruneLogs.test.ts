import { listDates } from '@/lib/time/isoDate';
import { createPrayerLog, createTrackerData } from '@test/createPrayerLog';

import { getPrayerLog } from './prayerLogs';
import { pruneLogs } from './pruneLogs';

test('a pruned entry that returns is merged with a newer entry of its date', () => {
  const data = {
    ...createTrackerData({ '2027-01-01': createPrayerLog(1, true) }),
    prunedLogs: { '2027-01-01': createPrayerLog(4) },
  };

  expect(pruneLogs(data, '2027-01-07').logs).toEqual({ '2027-01-01': createPrayerLog(4, true) });
});

test('an excuse is kept while its last date is within the retention period', () => {
  const launchDates = listDates({ first: '2027-01-10', last: '2027-02-09' });

  const data = pruneLogs({ ...createTrackerData({}, '2026-01-01'), launchDates }, '2027-02-10');

  expect(getPrayerLog(data, '2026-03-01').isExcused).toBe(true);
});
