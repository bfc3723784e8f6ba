import {
  calculateSolarNoonTime,
  EARLIEST_SOLAR_NOON,
  isSolarNoonPlausible,
  LATEST_SOLAR_NOON,
} from '@/lib/prayer/isSolarNoonPlausible';
import type { ZonedCoordinates } from '@/lib/prayer/solarDay';
import type { IsoDate } from '@/lib/time/isoDate';

import { MosqueFileError } from './MosqueFileError';

/** Throws an InputError if the coordinates and the timezone of location do not belong together. */
export function checkSolarNoon(location: ZonedCoordinates, dates: IsoDate[]): void {
  const implausibleDate = dates.find((date) => !isSolarNoonPlausible(location, date));
  if (!implausibleDate) return;

  const { latitude, longitude, timezone } = location;
  const noonTime = calculateSolarNoonTime(location, implausibleDate);
  throw new MosqueFileError(
    `latitude ${latitude}, longitude ${longitude} and timezone "${timezone}" put solar noon at ${noonTime} on ${implausibleDate}, expected ${EARLIEST_SOLAR_NOON} to ${LATEST_SOLAR_NOON}. ` +
      'Likely causes: the coordinates are swapped, the minus sign of a western longitude is missing, or the timezone is that of another continent.',
  );
}
