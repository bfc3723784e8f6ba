import { createRecord } from '@/lib/collections';
import { OBLIGATORY_PRAYERS, type ObligatoryPrayer } from '@/lib/prayer/prayerKeys';
import { addDays, type DateRange, type IsoDate } from '@/lib/time/isoDate';

export interface PrayerLog {
  done: Record<ObligatoryPrayer, boolean>;
  isExcused: boolean;
  /** The prayers whose "Prayed" action was handled; Android can deliver one again. */
  handledActions: ObligatoryPrayer[];
  /** An ISO datetime. */
  updatedAt: string;
}

export type PrayerLogs = Record<IsoDate, PrayerLog>;

export const RETENTION_DAYS = 365;
export const HISTORY_DAYS = 30;

const EMPTY_LOG: PrayerLog = {
  done: createRecord(OBLIGATORY_PRAYERS, () => false),
  isExcused: false,
  handledActions: [],
  updatedAt: '',
};

export function getPrayerLog(logs: PrayerLogs, date: IsoDate): PrayerLog {
  return logs[date] ?? EMPTY_LOG;
}

export function countDonePrayers({ done }: PrayerLog): number {
  return OBLIGATORY_PRAYERS.filter((prayer) => done[prayer]).length;
}

/** Returns the dayCount days that end with today. */
export function getRecentRange(today: IsoDate, dayCount: number): DateRange {
  return { first: addDays(today, 1 - dayCount), last: today };
}

/**
 * Removes the entries before the retention period. Entries after today stay, since the clock may
 * have been set back. If no entry would remain, the clock may be years ahead, so all of them stay.
 */
export function pruneLogs(logs: PrayerLogs, today: IsoDate): PrayerLogs {
  const { first } = getRecentRange(today, RETENTION_DAYS);
  const entries = Object.entries(logs);
  const retainedEntries = entries.filter(([date]) => date >= first);
  if (retainedEntries.length === 0 || retainedEntries.length === entries.length) return logs;
  return Object.fromEntries(retainedEntries);
}
