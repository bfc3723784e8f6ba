import type { ClockTime } from '@/lib/time/clockTime';
import { roundToMinute } from '@/lib/time/durations';
import type { IsoDate } from '@/lib/time/isoDate';
import { formatZonedClockTime } from '@/lib/time/timezone';

import { calculateSolarDay, type ZonedCoordinates } from './solarDay';

export const EARLIEST_SOLAR_NOON: ClockTime = '10:30';
export const LATEST_SOLAR_NOON: ClockTime = '15:30';

/** Returns the time of solar noon in location.timezone. */
export function calculateSolarNoonTime(location: ZonedCoordinates, date: IsoDate): ClockTime {
  const { noonMs } = calculateSolarDay(location, date);
  return formatZonedClockTime(roundToMinute(noonMs), location.timezone);
}

/** False if solar noon is outside 10:30 to 15:30: the timezone is not that of the coordinates. */
export function isSolarNoonPlausible(location: ZonedCoordinates, date: IsoDate): boolean {
  const noonTime = calculateSolarNoonTime(location, date);
  return noonTime >= EARLIEST_SOLAR_NOON && noonTime <= LATEST_SOLAR_NOON;
}
