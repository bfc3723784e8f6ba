import { createRecord } from '@/lib/collections';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { addDays, type IsoDate } from '@/lib/time/isoDate';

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

/** An excuse has ended if otherData lacks it and has an entry that was written since its start. */
function findOngoingExcuse(
  { excusedSince, logs }: TrackerData,
  otherData: TrackerData,
): IsoDate | null {
  if (excusedSince === null || excusedSince === otherData.excusedSince) return excusedSince;
  const startedAt = logs[excusedSince]?.updatedAt ?? '';
  const hasEnded = Object.entries(otherData.logs).some(
    ([date, { updatedAt }]) => date >= excusedSince && updatedAt >= startedAt,
  );
  return hasEnded ? null : excusedSince;
}

/** Merges backupData, which was saved at saveTime, into the phone's data at restoreTime. */
export function mergeBackupData(
  data: TrackerData,
  restoreTime: EditTime,
  backupData: TrackerData,
  saveTime: EditTime,
): TrackerData {
  const excusedSince = findOngoingExcuse(data, backupData) ?? findOngoingExcuse(backupData, data);
  const logs = mergeLogs(expandExcuse(data, restoreTime), expandExcuse(backupData, saveTime));

  // The dates of the excuse that continues need no entries, unless one side already has them.
  const isEntryNeeded = (date: IsoDate): boolean =>
    excusedSince === null || date < excusedSince || date in data.logs || date in backupData.logs;
  return {
    ...data,
    excusedSince,
    logs: Object.fromEntries(Object.entries(logs).filter(([date]) => isEntryNeeded(date))),
  };
}
