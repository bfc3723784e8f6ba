import { createRecord } from '@/lib/collections';
import { OBLIGATORY_PRAYERS, type ObligatoryPrayer } from '@/lib/prayer/prayerKeys';
import type { PrayerPeriod } from '@/lib/prayer/prayerPeriod';
import { isInRange, type IsoDate, listDates } from '@/lib/time/isoDate';

import {
  countDonePrayers,
  getPrayerLog,
  getRecentRange,
  HISTORY_DAYS,
  type PrayerLogs,
  RETENTION_DAYS,
} from './prayerLogs';

export interface TrackerStatistics {
  currentStreakDays: number;
  longestStreakDays: number;
  completeDayCount: number;
  loggedPrayerCount: number;
  /** 0 to 1 over the last 30 days, or null if no day counts for the prayer. */
  rates: Record<ObligatoryPrayer, number | null>;
}

/** A pending prayer can still be prayed, so it counts neither as done nor as missed. */
type Outcome = 'done' | 'pending' | 'missed';

function calculateRate(outcomes: Outcome[]): number | null {
  const decidedCount = outcomes.filter((outcome) => outcome !== 'pending').length;
  const doneCount = outcomes.filter((outcome) => outcome === 'done').length;
  return decidedCount === 0 ? null : doneCount / decidedCount;
}

/** Returns null if no prayer is logged. Excused days and days before the first entry are skipped. */
export function calculateStatistics(
  logs: PrayerLogs,
  { today, previous }: PrayerPeriod,
): TrackerStatistics | null {
  const retainedRange = getRecentRange(today, RETENTION_DAYS);
  const entries = Object.entries(logs).filter(
    ([date, log]) => isInRange(date, retainedRange) && countDonePrayers(log) > 0,
  );
  const [firstDate] = entries.map(([date]) => date).sort();
  if (firstDate === undefined) return null;

  function getOutcome(date: IsoDate, prayer: ObligatoryPrayer): Outcome {
    if (getPrayerLog(logs, date).done[prayer]) return 'done';
    // Until Fajr, previous.date is yesterday.
    return date === today || (date === previous.date && prayer === 'isha') ? 'pending' : 'missed';
  }

  const countedDates = listDates({ first: firstDate, last: today }).filter(
    (date) => !getPrayerLog(logs, date).isExcused,
  );
  let currentStreakDays = 0;
  let longestStreakDays = 0;
  let completeDayCount = 0;
  for (const date of countedDates) {
    const outcomes = OBLIGATORY_PRAYERS.map((prayer) => getOutcome(date, prayer));
    if (outcomes.includes('missed')) {
      currentStreakDays = 0;
    } else if (!outcomes.includes('pending')) {
      completeDayCount += 1;
      currentStreakDays += 1;
      longestStreakDays = Math.max(longestStreakDays, currentStreakDays);
    }
  }

  const rateRange = getRecentRange(today, HISTORY_DAYS);
  const rateDates = countedDates.filter((date) => isInRange(date, rateRange));
  return {
    currentStreakDays,
    longestStreakDays,
    completeDayCount,
    loggedPrayerCount: entries.reduce((sum, [, log]) => sum + countDonePrayers(log), 0),
    rates: createRecord(OBLIGATORY_PRAYERS, (prayer) =>
      calculateRate(rateDates.map((date) => getOutcome(date, prayer))),
    ),
  };
}
