import { createPrayerLog, createTrackerData } from '@test/createPrayerLog';

import { mergeBackupData, mergeLogs } from './mergeLogs';
import { getPrayerLog } from './prayerLogs';

const SAVE_TIME = { today: '2027-01-03', updatedAt: '2027-01-03T12:00:00.000Z' };
const FIRST_EXCUSED_DAY = { '2027-01-01': createPrayerLog(0, true) };
const DATA_WITH_EXCUSE = createTrackerData(FIRST_EXCUSED_DAY, '2027-01-01');

/** The backup is from 3 January, and is restored on 5 February. */
function restoreBackup(data, backupData) {
  const restoreTime = { today: '2027-02-05', updatedAt: '2027-02-05T12:00:00.000Z' };
  return mergeBackupData(data, restoreTime, backupData, SAVE_TIME);
}

test.each([
  [createPrayerLog(3, false), createPrayerLog(1, true)],
  [createPrayerLog(1, true), createPrayerLog(3, false)],
])('mergeLogs keeps what either side has', (left, right) => {
  expect(mergeLogs({ '2027-01-01': left }, { '2027-01-01': right })).toEqual({
    '2027-01-01': createPrayerLog(3, true),
  });
});

test("a backup's excuse continues on a phone without entries", () => {
  expect(restoreBackup(createTrackerData({}), DATA_WITH_EXCUSE)).toEqual(DATA_WITH_EXCUSE);
});

test("merging a backup of the phone's own excuse changes nothing", () => {
  expect(restoreBackup(DATA_WITH_EXCUSE, DATA_WITH_EXCUSE)).toEqual(DATA_WITH_EXCUSE);
});

test.each([
  ['2027-01-03', true],
  ['2027-01-04', false],
])(
  'with a backup of an excuse that has ended on the phone, %s is excused: %s',
  (date, isExcused) => {
    const data = restoreBackup(createTrackerData(FIRST_EXCUSED_DAY), DATA_WITH_EXCUSE);

    expect(getPrayerLog(data, date).isExcused).toBe(isExcused);
  },
);

test("a date of the phone's excuse stays excused although the backup has an entry for it", () => {
  const backupData = createTrackerData({ '2027-01-02': createPrayerLog(1) });

  const data = restoreBackup(DATA_WITH_EXCUSE, backupData);

  expect(getPrayerLog(data, '2027-01-02').isExcused).toBe(true);
});

test("a backup's earlier excuse does not replace the phone's", () => {
  const data = restoreBackup(createTrackerData({}, '2027-02-01'), DATA_WITH_EXCUSE);

  expect(data.excusedSince).toBe('2027-02-01');
});

test("a backup in which the phone's excuse has ended ends it", () => {
  const backupData = createTrackerData({ ...FIRST_EXCUSED_DAY, '2027-01-02': createPrayerLog(1) });

  expect(restoreBackup(DATA_WITH_EXCUSE, backupData).excusedSince).toBeNull();
});

test("a backup from earlier on the first day does not end the phone's excuse", () => {
  const earlierLog = { ...createPrayerLog(1), updatedAt: '2026-12-31T23:30:00.000Z' };

  const data = restoreBackup(DATA_WITH_EXCUSE, createTrackerData({ '2027-01-01': earlierLog }));

  expect(data.excusedSince).toBe('2027-01-01');
});
