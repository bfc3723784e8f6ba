import { type DateRange, type IsoDate, listDates } from '@/lib/time/isoDate';
import { splitRangeByMonth } from '@/lib/time/splitRangeByMonth';

import {
  countDonePrayers,
  findFirstLoggedDate,
  getPrayerLog,
  getRecentRange,
  RETENTION_DAYS,
} from './prayerLogs';
import type { TrackerData } from './TrackerData';

export interface YearDay {
  date: IsoDate;
  doneCount: number;
  isExcused: boolean;
  /** False before the log's first entry. */
  isTracked: boolean;
}

export interface YearMonth extends DateRange {
  days: YearDay[];
}

/** Returns the days of the retention period by month, the current month first. */
export function listYearMonths(data: TrackerData, today: IsoDate): YearMonth[] {
  const firstLoggedDate = findFirstLoggedDate(data, today) ?? today;

  function createDay(date: IsoDate): YearDay {
    const log = getPrayerLog(data, date);
    return {
      date,
      doneCount: countDonePrayers(log),
      isExcused: log.isExcused,
      isTracked: date >= firstLoggedDate,
    };
  }

  return splitRangeByMonth(getRecentRange(today, RETENTION_DAYS))
    .map((month) => ({ ...month, days: listDates(month).map(createDay) }))
    .reverse();
}
