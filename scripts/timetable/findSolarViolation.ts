import { createRecord } from '@/lib/collections';
import { PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';
import type { ZonedCoordinates } from '@/lib/prayer/solarDay';
import { createPrayerInstants } from '@/lib/prayer/timetable';
import { type ClockTime, formatClockTime, parseClockTime } from '@/lib/time/clockTime';
import type { IsoDate } from '@/lib/time/isoDate';

import { calculateSolarRanges, formatSolarRange, isInSolarRange } from './solarRanges';

type ClockTimes = Record<PrayerKey, ClockTime>;

export interface SolarViolation {
  prayer: PrayerKey;
  /** Continues a sentence whose subject is the prayer's value. */
  problem: string;
}

const DST_SHIFT_MINUTES = 60;

function shiftTimes(times: ClockTimes, minutes: number): ClockTimes {
  return createRecord(PRAYER_KEYS, (prayer) =>
    formatClockTime(parseClockTime(times[prayer]) + minutes),
  );
}

function sortTimes(times: ClockTimes): ClockTimes {
  const sortedTimes = PRAYER_KEYS.map((prayer) => times[prayer]).sort();
  return createRecord(PRAYER_KEYS, (prayer) => sortedTimes[PRAYER_KEYS.indexOf(prayer)] ?? '');
}

function formatLikelyCause(
  times: ClockTimes,
  listViolations: (times: ClockTimes) => SolarViolation[],
): string {
  const areValid = (otherTimes: ClockTimes): boolean => listViolations(otherTimes).length === 0;
  if (listViolations(times).length === 1) return 'a typing error, or a table for another city';
  if (areValid(shiftTimes(times, DST_SHIFT_MINUTES))) {
    return 'the row is one hour early, so summer time is missing';
  }
  if (areValid(shiftTimes(times, -DST_SHIFT_MINUTES))) {
    return 'the row is one hour late, so summer time is applied twice or on the wrong dates';
  }
  if (areValid(sortTimes(times))) return 'two columns are swapped';
  return 'the table is for another city, or the date is wrong';
}

/** Returns the first time that is out of order or outside its solar range, with the likely cause. */
export function findSolarViolation(
  location: ZonedCoordinates,
  date: IsoDate,
  times: ClockTimes,
): SolarViolation | null {
  const { timezone } = location;
  const ranges = calculateSolarRanges(location, date);

  function listViolations(clockTimes: ClockTimes): SolarViolation[] {
    const instants = createPrayerInstants(date, clockTimes, timezone);
    return PRAYER_KEYS.flatMap((prayer, index) => {
      if (!isInSolarRange(instants[prayer], ranges[prayer])) {
        const problem = `must be ${formatSolarRange(ranges[prayer], timezone)} at this mosque`;
        return { prayer, problem };
      }
      const previousPrayer = PRAYER_KEYS[index - 1];
      const isOrdered = !previousPrayer || instants[prayer] > instants[previousPrayer];
      return isOrdered ? [] : { prayer, problem: `must be after ${previousPrayer}` };
    });
  }

  const [violation] = listViolations(times);
  if (!violation) return null;
  const likelyCause = formatLikelyCause(times, listViolations);
  return { ...violation, problem: `${violation.problem}. Likely cause: ${likelyCause}` };
}
