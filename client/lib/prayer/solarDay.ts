import * as adhan from 'adhan';

import type { Coordinates } from '@/lib/coordinates';
import { MINUTES_PER_DAY } from '@/lib/time/durations';
import { addDays, type IsoDate, parseIsoDate } from '@/lib/time/isoDate';
import { getUtcOffsetMinutes } from '@/lib/time/timezone';

export interface ZonedCoordinates extends Coordinates {
  timezone: string;
}

/** The interval from a sunset to the next sunrise, in epoch milliseconds. */
export interface Night {
  sunsetMs: number;
  sunriseMs: number;
}

/** Epoch milliseconds, or NaN for an event that does not occur (polar day or night). */
interface DaytimeEvents {
  sunriseMs: number;
  noonMs: number;
  sunsetMs: number;
}

export interface SolarDay extends DaytimeEvents {
  previousNight: Night;
  nextNight: Night;
}

const MINUTES_PER_LONGITUDE_DEGREE = 4;

// Zones such as Pacific/Apia are a whole day ahead of the solar time at their longitude.
function getSolarDate({ longitude, timezone }: ZonedCoordinates, date: IsoDate): IsoDate {
  const differenceMinutes =
    longitude * MINUTES_PER_LONGITUDE_DEGREE - getUtcOffsetMinutes(new Date(date), timezone);
  return addDays(date, Math.round(differenceMinutes / MINUTES_PER_DAY));
}

function calculateDaytimeEvents(
  { latitude, longitude }: Coordinates,
  date: IsoDate,
): DaytimeEvents {
  const parameters = adhan.CalculationMethod.Other();
  parameters.rounding = adhan.Rounding.None;

  // adhan reads the date from the device-local fields of a Date.
  const { year, month, day } = parseIsoDate(date);
  const deviceNoon = new Date(year, month - 1, day, 12);
  const times = new adhan.PrayerTimes(
    new adhan.Coordinates(latitude, longitude),
    deviceNoon,
    parameters,
  );
  return {
    sunriseMs: times.sunrise.getTime(),
    noonMs: times.dhuhr.getTime(),
    sunsetMs: times.sunset.getTime(),
  };
}

// Each day needs the events of its two neighbours, so consecutive days share most of them.
const MAX_CACHED_DAYS = 16;
const eventsCache = new Map<string, DaytimeEvents>();

function getDaytimeEvents(coordinates: Coordinates, date: IsoDate): DaytimeEvents {
  const key = `${coordinates.latitude},${coordinates.longitude},${date}`;
  const events = eventsCache.get(key) ?? calculateDaytimeEvents(coordinates, date);
  if (eventsCache.size >= MAX_CACHED_DAYS) eventsCache.clear();
  eventsCache.set(key, events);
  return events;
}

/** Returns unrounded astronomical times, without margins or offsets. */
export function calculateSolarDay(location: ZonedCoordinates, date: IsoDate): SolarDay {
  const solarDate = getSolarDate(location, date);
  const previous = getDaytimeEvents(location, addDays(solarDate, -1));
  const current = getDaytimeEvents(location, solarDate);
  const next = getDaytimeEvents(location, addDays(solarDate, 1));
  return {
    ...current,
    previousNight: { sunsetMs: previous.sunsetMs, sunriseMs: current.sunriseMs },
    nextNight: { sunsetMs: current.sunsetMs, sunriseMs: next.sunriseMs },
  };
}
