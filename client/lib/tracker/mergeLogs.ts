import { createRecord } from '@/lib/collections';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { addDays } from '@/lib/time/isoDate';

import { type EditTime, endExcuse } from './logEdits';
import type { PrayerLog, PrayerLogs, TrackerData } from './TrackerData';

function mergeLog(left: PrayerLog, right: PrayerLog): PrayerLog {
  return {
    done: createRecord(OBLIGATORY_PRAYERS, (prayer) => left.done[prayer] || right.done[prayer]),
    isExcused: left.isExcused || right.isExcused,
    handledActions: [...new Set([...left.handledActions, ...right.handledActions])],
    updatedAt: left.updatedAt > right.updatedAt ? left.updatedAt : right.updatedAt,
  };
}

/** A prayer is done, and a date excused, if it is so on either side. */
export function mergeLogs(left: PrayerLogs, right: PrayerLogs): PrayerLogs {
  const mergedLogs = { ...left };
  for (const [date, rightLog] of Object.entries(right)) {
    const leftLog = left[date];
    mergedLogs[date] = leftLog ? mergeLog(leftLog, rightLog) : rightLog;
  }
  return mergedLogs;
}

/** Returns the entries of data, and one for each date that its excuse has covered by time. */
export function expandExcuse(data: TrackerData, { today, updatedAt }: EditTime): PrayerLogs {
  return endExcuse(data, addDays(today, 1), updatedAt).logs;
}

function selectDates(logs: PrayerLogs, otherLogs: PrayerLogs): PrayerLogs {
  return Object.fromEntries(Object.entries(logs).filter(([date]) => date in otherLogs));
}

/** An excuse has an entry on its first date, so a phone on which it has ended has such an entry. */
function canContinueExcuse(data: TrackerData, excusedSince: string | null): boolean {
  if (excusedSince === null) return false;
  if (data.excusedSince !== null) return data.excusedSince === excusedSince;
  return Object.keys(data.logs).every((date) => date < excusedSince);
}

/** Merges the data of a backup, which was saved at saveTime, into the phone's data. */
export function mergeBackupData(
  data: TrackerData,
  backupData: TrackerData,
  saveTime: EditTime,
): TrackerData {
  const continuesExcuse = canContinueExcuse(data, backupData.excusedSince);
  const backupLogs = continuesExcuse ? backupData.logs : expandExcuse(backupData, saveTime);
  // An entry overrides the phone's excuse, so the excuse is merged into the backup's entries.
  const phoneLogs = { ...data.logs, ...selectDates(expandExcuse(data, saveTime), backupLogs) };
  return {
    ...data,
    excusedSince: continuesExcuse ? backupData.excusedSince : data.excusedSince,
    logs: mergeLogs(phoneLogs, backupLogs),
  };
}
