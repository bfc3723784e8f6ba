import { createRecord } from '@/lib/collections';
import { OBLIGATORY_PRAYERS, type ObligatoryPrayer } from '@/lib/prayer/prayerKeys';
import type { PrayerPeriod } from '@/lib/prayer/prayerPeriod';
import { addDays, isInRange, type IsoDate, listDates } from '@/lib/time/isoDate';

import { listOvernightPrayers } from './listOvernightPrayers';
import {
  countDonePrayers,
  findFirstLoggedDate,
  getPrayerLog,
  getRecentRange,
  HISTORY_DAYS,
} from './prayerLogs';
import type { TrackerData } from './TrackerData';

export interface TrackerStatistics {
  currentStreakDays: number;
  longestStreakDays: number;
  completeDayCount: number;
  loggedPrayerCount: number;
  /** 0 to 1 over the last 30 days, or null if no day counts for the prayer. */
  rates: Record<ObligatoryPrayer, number | null>;
}

/** A prayer is exempt while it can still be prayed, and during an excuse. */
type Outcome = 'done' | 'exempt' | 'missed';

function calculateRate(outcomes: Outcome[]): number | null {
  const dueCount = outcomes.filter((outcome) => outcome !== 'exempt').length;
  const doneCount = outcomes.filter((outcome) => outcome === 'done').length;
  return dueCount === 0 ? null : doneCount / dueCount;
}

/** Returns null if no prayer is logged. Days before the first entry are skipped. */
export function calculateStatistics(
  data: TrackerData,
  period: PrayerPeriod,
): TrackerStatistics | null {
  const { today, previous } = period;
  const dates = listDates({ first: findFirstLoggedDate(data, today) ?? today, last: today });
  const overnightPrayers = listOvernightPrayers(period);

  // An excuse can end at any hour, so that day's prayers are due only from the first logged one.
  function isBeforeExcuseEnd(date: IsoDate, prayer: ObligatoryPrayer): boolean {
    const { done } = getPrayerLog(data, date);
    const firstDoneIndex = OBLIGATORY_PRAYERS.findIndex((dayPrayer) => done[dayPrayer]);
    return (
      OBLIGATORY_PRAYERS.indexOf(prayer) < firstDoneIndex &&
      getPrayerLog(data, addDays(date, -1)).isExcused
    );
  }

  function getOutcome(date: IsoDate, prayer: ObligatoryPrayer): Outcome {
    const { done, isExcused } = getPrayerLog(data, date);
    if (done[prayer]) return 'done';
    const isOpen = date === today || (date === previous.date && overnightPrayers.includes(prayer));
    return isOpen || isExcused || isBeforeExcuseEnd(date, prayer) ? 'exempt' : 'missed';
  }

  let currentStreakDays = 0;
  let longestStreakDays = 0;
  let completeDayCount = 0;
  let loggedPrayerCount = 0;
  for (const date of dates) {
    const doneCount = countDonePrayers(getPrayerLog(data, date));
    loggedPrayerCount += doneCount;
    if (doneCount === OBLIGATORY_PRAYERS.length) {
      completeDayCount += 1;
      currentStreakDays += 1;
      longestStreakDays = Math.max(longestStreakDays, currentStreakDays);
    } else if (OBLIGATORY_PRAYERS.some((prayer) => getOutcome(date, prayer) === 'missed')) {
      currentStreakDays = 0;
    }
  }
  if (loggedPrayerCount === 0) return null;

  const rateRange = getRecentRange(today, HISTORY_DAYS);
  const rateDates = dates.filter((date) => isInRange(date, rateRange));
  return {
    currentStreakDays,
    longestStreakDays,
    completeDayCount,
    loggedPrayerCount,
    rates: createRecord(OBLIGATORY_PRAYERS, (prayer) =>
      calculateRate(rateDates.map((date) => getOutcome(date, prayer))),
    ),
  };
}
