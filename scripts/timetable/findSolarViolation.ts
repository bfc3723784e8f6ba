import { createRecord } from '@/lib/collections';
import { calculateAsrMs, findTwilightMs, getSolarMidnightMs } from '@/lib/prayer/altitudeCrossings';
import { PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';
import { calculateSolarDay, type ZonedCoordinates } from '@/lib/prayer/solarDay';
import { createPrayerInstant } from '@/lib/prayer/timetable';
import { type ClockTime, formatClockTime, parseClockTime } from '@/lib/time/clockTime';
import { MINUTE_MS, roundToMinute } from '@/lib/time/durations';
import type { IsoDate } from '@/lib/time/isoDate';
import { formatZonedClockTime } from '@/lib/time/timezone';

type ClockTimes = Record<PrayerKey, ClockTime>;
type TimeRanges = Record<PrayerKey, { earliest: Date; latest: Date }>;

export interface SolarViolation {
  prayer: PrayerKey;
  /** Continues a sentence whose subject is the prayer's value. */
  problem: string;
}

const DEEPEST_TWILIGHT_DEGREES = 20;

function createTimeRange(
  earliestMs: number,
  earliestMinutes: number,
  latestMs: number,
  latestMinutes: number,
): TimeRanges[PrayerKey] {
  return {
    earliest: roundToMinute(earliestMs + earliestMinutes * MINUTE_MS),
    latest: roundToMinute(latestMs + latestMinutes * MINUTE_MS),
  };
}

// The table's method is unknown, so the ranges depend on the location alone.
function calculateTimeRanges(location: ZonedCoordinates, date: IsoDate): TimeRanges {
  const solarDay = calculateSolarDay(location, date);
  const { sunriseMs, noonMs, sunsetMs, previousNight, nextNight } = solarDay;
  const dawnMs =
    findTwilightMs(location, previousNight, 'dawn', DEEPEST_TWILIGHT_DEGREES) ??
    getSolarMidnightMs(previousNight);
  const duskMs =
    findTwilightMs(location, nextNight, 'dusk', DEEPEST_TWILIGHT_DEGREES) ??
    getSolarMidnightMs(nextNight);
  return {
    fajr: createTimeRange(dawnMs, -30, sunriseMs, -30),
    sunrise: createTimeRange(sunriseMs, -30, sunriseMs, 10),
    dhuhr: createTimeRange(noonMs, -10, noonMs, 30),
    asr: createTimeRange(
      calculateAsrMs(location, solarDay, 1),
      -10,
      calculateAsrMs(location, solarDay, 2),
      30,
    ),
    maghrib: createTimeRange(sunsetMs, -10, sunsetMs, 30),
    isha: createTimeRange(sunsetMs, 30, duskMs, 30),
  };
}

function findLikelyCause(
  times: ClockTimes,
  listViolations: (times: ClockTimes) => SolarViolation[],
): string {
  const isValidAfterShift = (minutes: number): boolean =>
    listViolations(
      createRecord(PRAYER_KEYS, (prayer) =>
        formatClockTime(parseClockTime(times[prayer]) + minutes),
      ),
    ).length === 0;
  const sortedTimes = PRAYER_KEYS.map((prayer) => times[prayer]).sort();
  const isValidAfterSort =
    listViolations(
      createRecord(PRAYER_KEYS, (prayer) => sortedTimes[PRAYER_KEYS.indexOf(prayer)] ?? ''),
    ).length === 0;

  if (isValidAfterShift(60)) return 'the row is one hour early, so summer time is missing';
  if (isValidAfterShift(-60)) {
    return 'the row is one hour late, so summer time is applied twice or on the wrong dates';
  }
  if (isValidAfterSort) return 'two columns are swapped';
  if (listViolations(times).length === 1) return 'a typing error, or a table for another city';
  return 'the table is for another city, or its dates are not day-first';
}

/** Returns the first time that the sun at location rules out, with the likely cause. */
export function findSolarViolation(
  location: ZonedCoordinates,
  date: IsoDate,
  times: ClockTimes,
): SolarViolation | null {
  const { timezone } = location;
  const ranges = calculateTimeRanges(location, date);

  function listViolations(clockTimes: ClockTimes): SolarViolation[] {
    const instants = createRecord(PRAYER_KEYS, (prayer) =>
      createPrayerInstant(date, prayer, clockTimes[prayer], timezone),
    );
    return PRAYER_KEYS.flatMap((prayer, index) => {
      const { earliest, latest } = ranges[prayer];
      if (instants[prayer] < earliest || instants[prayer] > latest) {
        return {
          prayer,
          problem: `must be from ${formatZonedClockTime(earliest, timezone)} to ${formatZonedClockTime(latest, timezone)} at this mosque`,
        };
      }
      const previousPrayer = PRAYER_KEYS[index - 1];
      const isOrdered = !previousPrayer || instants[prayer] > instants[previousPrayer];
      return isOrdered ? [] : { prayer, problem: `must be after ${previousPrayer}` };
    });
  }

  const [violation] = listViolations(times);
  return violation
    ? {
        ...violation,
        problem: `${violation.problem}. Likely cause: ${findLikelyCause(times, listViolations)}`,
      }
    : null;
}
