import { tzOffset } from '@date-fns/tz/tzOffset';

import { type ClockTime, formatClockTime, NOON_MINUTE } from './clockTime';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from './durations';
import { convertFromEpochDay, convertToEpochDay, type IsoDate, parseIsoDate } from './isoDate';

// A "wall time" is a local date and time, encoded as the epoch milliseconds that the same
// date and time would have in UTC. Adding days to it is independent of DST.

const TIMEZONE_NAME_PATTERN = /^[A-Za-z][\w/+-]*$/;
const TWO_DIGIT_OFFSET_PATTERN = /[+-]\d\d/;
// The only names in the timezone database that contain a two-digit offset.
const TWO_DIGIT_OFFSET_NAME_PATTERN = /^Etc\/GMT(\+1[0-2]|-1[0-4])$/i;

/** Uses the formatter that tzOffset caches, since Hermes is slow to create another. */
export function isValidTimezone(timezone: string): boolean {
  // For an unknown name such as "UTC/GMT+01", tzOffset returns the offset within the name.
  if (TWO_DIGIT_OFFSET_PATTERN.test(timezone)) return TWO_DIGIT_OFFSET_NAME_PATTERN.test(timezone);
  // For a name such as "constructor", tzOffset returns a property of Object.prototype.
  return TIMEZONE_NAME_PATTERN.test(timezone) && Number.isFinite(tzOffset(timezone, new Date(0)));
}

/** The offset is positive east of Greenwich. */
export function getUtcOffsetMinutes(instant: Date, timezone: string): number {
  return timezone === 'UTC' ? 0 : tzOffset(timezone, instant);
}

function getUtcOffsetMs(epochMs: number, timezone: string): number {
  return getUtcOffsetMinutes(new Date(epochMs), timezone) * MINUTE_MS;
}

export function convertToWallTime(epochMs: number, timezone: string): number {
  return epochMs + getUtcOffsetMs(epochMs, timezone);
}

/**
 * Returns epoch milliseconds. As in RFC 5545, a wall time that a DST change repeats means its
 * first occurrence, and one that it skips is read with the offset from before the change.
 */
export function convertFromWallTime(wallTimeMs: number, timezone: string): number {
  const earlierOffsetMs = getUtcOffsetMs(wallTimeMs - DAY_MS, timezone);
  const laterOffsetMs = getUtcOffsetMs(wallTimeMs - earlierOffsetMs, timezone);
  const isAfterChange =
    laterOffsetMs !== earlierOffsetMs &&
    getUtcOffsetMs(wallTimeMs - laterOffsetMs, timezone) === laterOffsetMs;
  return wallTimeMs - (isAfterChange ? laterOffsetMs : earlierOffsetMs);
}

export function getZonedDate(instant: Date, timezone: string): IsoDate {
  return convertFromEpochDay(Math.floor(convertToWallTime(instant.getTime(), timezone) / DAY_MS));
}

/** Returns the days from date to the date of instant, such as 1 for an Isha after midnight. */
export function calculateDayOffset(date: IsoDate, instant: Date, timezone: string): number {
  return (
    Math.floor(convertToWallTime(instant.getTime(), timezone) / DAY_MS) - convertToEpochDay(date)
  );
}

export function getZonedMinuteOfDay(instant: Date, timezone: string): number {
  return Math.floor(convertToWallTime(instant.getTime(), timezone) / MINUTE_MS) % MINUTES_PER_DAY;
}

export function formatZonedClockTime(instant: Date, timezone: string): ClockTime {
  return formatClockTime(getZonedMinuteOfDay(instant, timezone));
}

/** minuteOfDay may lie in the previous or the next day. */
export function createZonedInstant(date: IsoDate, minuteOfDay: number, timezone: string): Date {
  const wallTimeMs = convertToEpochDay(date) * DAY_MS + minuteOfDay * MINUTE_MS;
  return new Date(convertFromWallTime(wallTimeMs, timezone));
}

function getNoonUtcOffsetMinutes(date: IsoDate, timezone: string): number {
  return getUtcOffsetMinutes(createZonedInstant(date, NOON_MINUTE, timezone), timezone);
}

/** Returns how far the clocks are ahead of standard time at noon on date. */
export function getDstOffsetMinutes(date: IsoDate, timezone: string): number {
  const { year } = parseIsoDate(date);
  const standardOffsetMinutes = Math.min(
    getNoonUtcOffsetMinutes(`${year}-01-01`, timezone),
    getNoonUtcOffsetMinutes(`${year}-07-01`, timezone),
  );
  return Math.max(0, getNoonUtcOffsetMinutes(date, timezone) - standardOffsetMinutes);
}
