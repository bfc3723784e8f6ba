import { createRecord } from '@/lib/collections';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { listDates } from '@/lib/time/isoDate';
import { EMPTY_TRACKER_DATA, type PrayerLog, type PrayerLogs } from '@/lib/tracker/TrackerData';

/** Returns a log in which the day's first doneCount prayers are done. */
export function createPrayerLog(doneCount = 5, isExcused = false): PrayerLog {
  const done = createRecord(
    OBLIGATORY_PRAYERS,
    (prayer) => OBLIGATORY_PRAYERS.indexOf(prayer) < doneCount,
  );
  return { done, isExcused, handledActions: [], updatedAt: '2027-01-01T00:00:00.000Z' };
}

export function createCompleteLogs(first: string, last: string) {
  return createRecord(listDates({ first, last }), () => createPrayerLog());
}

export function createTrackerData(logs: PrayerLogs, excusedSince: string | null = null) {
  return { ...EMPTY_TRACKER_DATA, logs, excusedSince };
}
