import { createPrayerLog, createTrackerData } from '@test/createPrayerLog';

import { mergeBackupData, mergeLogs } from './mergeLogs';
import { getPrayerLog } from './prayerLogs';

const SAVE_TIME = { today: '2027-01-03', updatedAt: '2027-01-03T12:00:00.000Z' };
const FIRST_EXCUSED_DAY = { '2027-01-01': createPrayerLog(0, true) };
const DATA_WITH_EXCUSE = createTrackerData(FIRST_EXCUSED_DAY, '2027-01-01');

test.each([
  [createPrayerLog(3, false), createPrayerLog(1, true)],
  [createPrayerLog(1, true), createPrayerLog(3, false)],
])('mergeLogs keeps what either side has', (left, right) => {
  expect(mergeLogs({ '2027-01-01': left }, { '2027-01-01': right })).toEqual({
    '2027-01-01': createPrayerLog(3, true),
  });
});

test("a backup's excuse continues on a phone without entries", () => {
  expect(mergeBackupData(createTrackerData({}), DATA_WITH_EXCUSE, SAVE_TIME)).toEqual(
    DATA_WITH_EXCUSE,
  );
});

test("merging a backup of the phone's own excuse changes nothing", () => {
  expect(mergeBackupData(DATA_WITH_EXCUSE, DATA_WITH_EXCUSE, SAVE_TIME)).toEqual(DATA_WITH_EXCUSE);
});

test.each([
  ['2027-01-03', true],
  ['2027-01-04', false],
])(
  'with a backup of an excuse that has ended on the phone, %s is excused: %s',
  (date, isExcused) => {
    const data = mergeBackupData(createTrackerData(FIRST_EXCUSED_DAY), DATA_WITH_EXCUSE, SAVE_TIME);

    expect(getPrayerLog(data, date).isExcused).toBe(isExcused);
  },
);

test("a date of the phone's excuse stays excused although the backup has an entry for it", () => {
  const backupData = createTrackerData({ '2027-01-02': createPrayerLog(1) });

  const data = mergeBackupData(DATA_WITH_EXCUSE, backupData, SAVE_TIME);

  expect(getPrayerLog(data, '2027-01-02').isExcused).toBe(true);
});

test("a backup's earlier excuse does not replace the phone's", () => {
  const data = mergeBackupData(createTrackerData({}, '2027-02-01'), DATA_WITH_EXCUSE, SAVE_TIME);

  expect(data.excusedSince).toBe('2027-02-01');
});
