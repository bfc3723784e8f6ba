import { createRecord } from '@/lib/collections';
import { calculateAsrMs, findTwilightMs, getSolarMidnightMs } from '@/lib/prayer/altitudeCrossings';
import { PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';
import { calculateSolarDay, type ZonedCoordinates } from '@/lib/prayer/solarDay';
import { MINUTE_MS, roundToMinute } from '@/lib/time/durations';
import type { IsoDate } from '@/lib/time/isoDate';
import { formatZonedClockTime } from '@/lib/time/timezone';

/** Both ends are inclusive. They are invalid Dates if the sun does not rise or set. */
export interface SolarRange {
  earliest: Date;
  latest: Date;
}

type SolarEvent = 'dawn' | 'sunrise' | 'noon' | 'asrFactor1' | 'asrFactor2' | 'sunset' | 'dusk';

interface RangeLimit {
  event: SolarEvent;
  offsetMinutes: number;
}

const MAX_TWILIGHT_DEGREES = 20;

// The table's method is unknown, so the limits cover every method.
const RANGE_LIMITS: Record<PrayerKey, Record<keyof SolarRange, RangeLimit>> = {
  fajr: {
    earliest: { event: 'dawn', offsetMinutes: -30 },
    latest: { event: 'sunrise', offsetMinutes: -30 },
  },
  sunrise: {
    earliest: { event: 'sunrise', offsetMinutes: -30 },
    latest: { event: 'sunrise', offsetMinutes: 10 },
  },
  dhuhr: {
    earliest: { event: 'noon', offsetMinutes: -10 },
    latest: { event: 'noon', offsetMinutes: 30 },
  },
  asr: {
    earliest: { event: 'asrFactor1', offsetMinutes: -10 },
    latest: { event: 'asrFactor2', offsetMinutes: 30 },
  },
  maghrib: {
    earliest: { event: 'sunset', offsetMinutes: -10 },
    latest: { event: 'sunset', offsetMinutes: 30 },
  },
  isha: {
    earliest: { event: 'sunset', offsetMinutes: 30 },
    latest: { event: 'dusk', offsetMinutes: 30 },
  },
};

/** Returns epoch milliseconds. */
function calculateSolarEvents(
  location: ZonedCoordinates,
  date: IsoDate,
): Record<SolarEvent, number> {
  const solarDay = calculateSolarDay(location, date);
  const { previousNight, nextNight } = solarDay;
  return {
    dawn:
      findTwilightMs(location, previousNight, 'dawn', MAX_TWILIGHT_DEGREES) ??
      getSolarMidnightMs(previousNight),
    sunrise: solarDay.sunriseMs,
    noon: solarDay.noonMs,
    asrFactor1: calculateAsrMs(location, solarDay, 1),
    asrFactor2: calculateAsrMs(location, solarDay, 2),
    sunset: solarDay.sunsetMs,
    dusk:
      findTwilightMs(location, nextNight, 'dusk', MAX_TWILIGHT_DEGREES) ??
      getSolarMidnightMs(nextNight),
  };
}

/** Returns the range in which each time of a timetable must lie at location. */
export function calculateSolarRanges(
  location: ZonedCoordinates,
  date: IsoDate,
): Record<PrayerKey, SolarRange> {
  const events = calculateSolarEvents(location, date);
  const calculateLimit = ({ event, offsetMinutes }: RangeLimit): Date =>
    roundToMinute(events[event] + offsetMinutes * MINUTE_MS);
  return createRecord(PRAYER_KEYS, (prayer) => ({
    earliest: calculateLimit(RANGE_LIMITS[prayer].earliest),
    latest: calculateLimit(RANGE_LIMITS[prayer].latest),
  }));
}

/** An end that is an invalid Date excludes nothing. */
export function isInSolarRange(instant: Date, { earliest, latest }: SolarRange): boolean {
  return !(instant < earliest || instant > latest);
}

export function formatSolarRange({ earliest, latest }: SolarRange, timezone: string): string {
  return `from ${formatZonedClockTime(earliest, timezone)} to ${formatZonedClockTime(latest, timezone)}`;
}
