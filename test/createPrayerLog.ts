import { createRecord } from '@/lib/collections';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { listDates } from '@/lib/time/isoDate';
import type { PrayerLog } from '@/lib/tracker/prayerLogs';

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
