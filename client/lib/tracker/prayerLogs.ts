import { createRecord } from '@/lib/collections';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { addDays, type DateRange, isInRange, type IsoDate } from '@/lib/time/isoDate';

import type { PrayerLog, PrayerLogs, TrackerData } from './TrackerData';

export const RETENTION_DAYS = 365;
export const HISTORY_DAYS = 30;
export const MAX_EXCUSE_DAYS = 60;

const EMPTY_LOG: PrayerLog = {
  done: createRecord(OBLIGATORY_PRAYERS, () => false),
  isExcused: false,
  handledActions: [],
  updatedAt: '',
};
const EXCUSED_LOG: PrayerLog = { ...EMPTY_LOG, isExcused: true };

/** Returns the dates that an excuse covers unless the member ends it. */
export function getExcuseRange(excusedSince: IsoDate): DateRange {
  return { first: excusedSince, last: addDays(excusedSince, MAX_EXCUSE_DAYS - 1) };
}

/** date must not be after today. */
export function getPrayerLog({ logs, excusedSince }: TrackerData, date: IsoDate): PrayerLog {
  const log = logs[date];
  if (log) return log;
  return excusedSince && isInRange(date, getExcuseRange(excusedSince)) ? EXCUSED_LOG : EMPTY_LOG;
}

export function countDonePrayers({ done }: PrayerLog): number {
  return OBLIGATORY_PRAYERS.filter((prayer) => done[prayer]).length;
}

/** Returns the dates whose entry has a prayer or is excused, in chronological order. */
export function listLoggedDates(logs: PrayerLogs): IsoDate[] {
  return Object.entries(logs)
    .filter(([, log]) => log.isExcused || countDonePrayers(log) > 0)
    .map(([date]) => date)
    .sort();
}

/** Returns the dayCount days that end with today. */
export function getRecentRange(today: IsoDate, dayCount: number): DateRange {
  return { first: addDays(today, 1 - dayCount), last: today };
}

/** No prayer before this date counts as missed. Returns null for an empty log. */
export function findFirstLoggedDate(data: TrackerData, today: IsoDate): IsoDate | null {
  const retainedRange = getRecentRange(today, RETENTION_DAYS);
  return listLoggedDates(data.logs).find((date) => isInRange(date, retainedRange)) ?? null;
}
