import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import type { PrayerOnDate } from '@/lib/prayer/prayerKeys';
import type { DateRange } from '@/lib/time/isoDate';
import {
  applyPrayedAction,
  createEditTime,
  type EditTime,
  setDaysExcused,
  setPrayerDone,
} from '@/lib/tracker/logEdits';
import { mergeBackupData } from '@/lib/tracker/mergeLogs';
import { pruneLogs } from '@/lib/tracker/pruneLogs';
import { EMPTY_TRACKER_DATA, type TrackerData } from '@/lib/tracker/TrackerData';
import type { Clock } from '@/services/Clock';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistedStore, type LoadableStore } from './createPersistedStore';
import { PRAYER_LOG_FORMAT } from './prayerLogFormat';

/** The methods that edit the log ignore a prayer or a date in the future. */
export interface PrayerLogStore extends LoadableStore<TrackerData> {
  setPrayerDone(target: PrayerOnDate, isDone: boolean): Promise<void>;
  applyPrayedAction(target: PrayerOnDate): Promise<void>;
  setDaysExcused(range: DateRange, isExcused: boolean): Promise<void>;
  mergeBackup(backupData: TrackerData, savedAt: Date): Promise<void>;
  pruneOldEntries(): Promise<void>;
  deleteAllEntries(): Promise<void>;
}

export function createPrayerLogStore(
  storage: KeyValueStorage,
  clock: Clock,
  config: MosqueConfig,
): PrayerLogStore {
  const { updateData, ...store } = createPersistedStore(storage, PRAYER_LOG_FORMAT);

  function isInFuture({ date, prayer }: PrayerOnDate): boolean {
    return getDayTimes(config, date).times[prayer] > clock.getNow();
  }

  function editData(applyEdit: (data: TrackerData, time: EditTime) => TrackerData): Promise<void> {
    const time = createEditTime(clock.getNow(), config.timezone);
    return updateData((data) => applyEdit(data, time));
  }

  return {
    ...store,
    async setPrayerDone(target, isDone) {
      if (isDone && isInFuture(target)) return;
      await editData((data, time) => setPrayerDone(data, target, isDone, time));
    },
    async applyPrayedAction(target) {
      if (!isInFuture(target)) {
        await editData((data, time) => applyPrayedAction(data, target, time));
      }
    },
    setDaysExcused: (range, isExcused) =>
      editData((data, time) => setDaysExcused(data, range, isExcused, time)),
    mergeBackup(backupData, savedAt) {
      const saveTime = createEditTime(savedAt, config.timezone);
      return editData((data, time) =>
        pruneLogs(mergeBackupData(data, time, backupData, saveTime), time.today),
      );
    },
    pruneOldEntries: () => editData((data, { today }) => pruneLogs(data, today)),
    deleteAllEntries: () => updateData(() => EMPTY_TRACKER_DATA),
  };
}
