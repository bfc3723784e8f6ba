import { DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { convertFromEpochDay, convertToEpochDay, isIsoDate } from '@/lib/time/isoDate';
import { convertFromWallTime, convertToWallTime, isValidTimezone } from '@/lib/time/timezone';

import { type FeedProperty, InvalidRecordError } from './feedRecords';

export interface FeedTime {
  wallTimeMs: number;
  timezone: string;
  /** True for a date without a time, which means midnight in timezone. */
  isDate: boolean;
}

/** calendarMs is added on the wall clock, and elapsedMs to the resulting instant. */
export interface FeedDuration {
  calendarMs: number;
  elapsedMs: number;
}

const TIME_PATTERN =
  /^(?<year>(?!0000)\d{4})(?<month>\d\d)(?<day>\d\d)(?:T(?<hours>[01]\d|2[0-3])(?<minutes>[0-5]\d)(?<seconds>[0-5]\d|60)(?<utcSuffix>Z)?)?$/i;
const DURATION_PATTERN =
  /^\+?P(?:(?<weeks>\d+)W)?(?:(?<days>\d+)D)?(?:T(?:(?<hours>\d+)H)?(?:(?<minutes>\d+)M)?(?:(?<seconds>\d+)S)?)?$/i;

function calculateClockMs({
  hours = '0',
  minutes = '0',
  seconds = '0',
}: Record<string, string>): number {
  return Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS + Number(seconds) * SECOND_MS;
}

/** A date, and a time with neither Z nor TZID, is in defaultTimezone. */
export function parseFeedTime(
  { value, timezone: tzid }: FeedProperty,
  defaultTimezone: string,
): FeedTime {
  const timezone = tzid ?? defaultTimezone;
  if (timezone !== defaultTimezone && !isValidTimezone(timezone)) {
    throw new InvalidRecordError(`TZID "${timezone}" is not an IANA timezone`);
  }

  const fields = TIME_PATTERN.exec(value)?.groups;
  const date = fields && `${fields.year}-${fields.month}-${fields.day}`;
  if (!date || !isIsoDate(date)) {
    throw new InvalidRecordError(`"${value}" is not a valid date or date-time`);
  }

  const wallTimeMs = convertToEpochDay(date) * DAY_MS + calculateClockMs(fields);
  if (fields.hours === undefined) return { wallTimeMs, timezone: defaultTimezone, isDate: true };
  return { wallTimeMs, timezone: fields.utcSuffix ? 'UTC' : timezone, isDate: false };
}

export function parseDuration(value: string): FeedDuration {
  const fields = DURATION_PATTERN.exec(value)?.groups;
  if (!fields) throw new InvalidRecordError(`"${value}" is not a valid duration`);
  const { weeks = '0', days = '0' } = fields;
  return {
    calendarMs: (Number(weeks) * DAYS_PER_WEEK + Number(days)) * DAY_MS,
    elapsedMs: calculateClockMs(fields),
  };
}

export function getEpochMs({ wallTimeMs, timezone }: FeedTime): number {
  return convertFromWallTime(wallTimeMs, timezone);
}

export function getWallTimeIn(time: FeedTime, timezone: string): number {
  return time.timezone === timezone
    ? time.wallTimeMs
    : convertToWallTime(getEpochMs(time), timezone);
}

/** Returns the date of time in timezone. A midnight keeps the date that it is written with. */
export function convertToDate(time: FeedTime, timezone: string): FeedTime {
  const isMidnight = time.wallTimeMs % DAY_MS === 0;
  const wallTimeMs = isMidnight ? time.wallTimeMs : getWallTimeIn(time, timezone);
  return { wallTimeMs: getMidnightMs(wallTimeMs), timezone, isDate: true };
}

export function getMidnightMs(wallTimeMs: number): number {
  return Math.floor(wallTimeMs / DAY_MS) * DAY_MS;
}

export function calculateDuration(start: FeedTime, end: FeedTime): FeedDuration {
  return start.timezone === end.timezone
    ? { calendarMs: end.wallTimeMs - start.wallTimeMs, elapsedMs: 0 }
    : { calendarMs: 0, elapsedMs: getEpochMs(end) - getEpochMs(start) };
}

/** An all-day event lasts at least one day. */
export function calculateEnd(start: FeedTime, { calendarMs, elapsedMs }: FeedDuration): FeedTime {
  if (start.isDate) {
    const dayCount = Math.max(1, Math.ceil((calendarMs + elapsedMs) / DAY_MS));
    return { ...start, wallTimeMs: start.wallTimeMs + dayCount * DAY_MS };
  }
  const endMs = convertFromWallTime(start.wallTimeMs + calendarMs, start.timezone) + elapsedMs;
  return { wallTimeMs: endMs, timezone: 'UTC', isDate: false };
}

/** Returns the format of CalendarEvent.start. Passing a known epochMs saves a conversion. */
export function formatFeedTime(time: FeedTime, epochMs: number = getEpochMs(time)): string {
  return time.isDate
    ? convertFromEpochDay(time.wallTimeMs / DAY_MS)
    : new Date(epochMs).toISOString();
}
