import { createRecord } from '@/lib/collections';
import { OBLIGATORY_PRAYERS, PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { findTimetableDay, type Timetable, type TimetableDay } from '@/lib/prayer/timetable';

import { getIqamaKey } from './columns/columnKeys';
import type { ParsedRow } from './rows/parseRowTimes';

function mergeDay(storedDay: TimetableDay | undefined, { times }: ParsedRow): TimetableDay {
  const day: TimetableDay = createRecord(PRAYER_KEYS, (prayer) => times[prayer]);
  for (const prayer of OBLIGATORY_PRAYERS) {
    const key = getIqamaKey(prayer);
    const iqama = key in times ? times[key] : storedDay?.iqama?.[prayer];
    if (iqama !== undefined) day.iqama = { ...day.iqama, [prayer]: iqama };
  }
  const juma = times.juma ?? storedDay?.juma;
  if (juma?.length) day.juma = juma;
  return day;
}

/** Other dates keep their times, and a row keeps the stored value of each column that it lacks. */
export function mergeRows(storedTimetable: Timetable, rows: ParsedRow[]): Timetable {
  const timetable = { ...storedTimetable };
  for (const row of rows) {
    timetable[row.date] = mergeDay(findTimetableDay(timetable, row.date), row);
  }
  return timetable;
}
