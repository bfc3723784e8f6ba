import { DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { convertFromEpochDay, isValidDate } from '@/lib/time/isoDate';
import { convertFromWallTime, convertToWallTime, isValidTimezone } from '@/lib/time/timezone';

import { type FeedProperty, InvalidRecordError } from './feedRecords';

export interface FeedTime {
  wallTimeMs: number;
  timezone: string;
  /** True for a date without a time, which stands for midnight in timezone. */
  isDate: boolean;
}

/** calendarMs is added on the wall clock, and elapsedMs to the resulting instant. */
export interface FeedDuration {
  calendarMs: number;
  elapsedMs: number;
}

const TIME_PATTERN = /^([1-9]\d{3})(\d\d)(\d\d)(?:T([01]\d|2[0-3])([0-5]\d)([0-5]\d|60)(Z)?)?$/i;
const DURATION_PATTERN = /^\+?P(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/i;

function parseNumbers(match: RegExpExecArray): number[] {
  return match.slice(1).map((digits) => Number(digits ?? 0));
}

/** A date, and a time with neither Z nor TZID, is in defaultTimezone. */
export function parseFeedTime(
  { value, timezone: tzid }: FeedProperty,
  defaultTimezone: string,
): FeedTime {
  const match = TIME_PATTERN.exec(value);
  const [year = 0, month = 0, day = 0, hour, minute, second] = match ? parseNumbers(match) : [];
  if (!match || !isValidDate({ year, month, day })) {
    throw new InvalidRecordError(`"${value}" is not a valid date or date-time`);
  }

  const isDate = match[4] === undefined;
  const statedTimezone = match[7] === undefined ? tzid : 'UTC';
  const timezone = isDate ? defaultTimezone : (statedTimezone ?? defaultTimezone);
  if (timezone !== defaultTimezone && !isValidTimezone(timezone)) {
    throw new InvalidRecordError(`TZID "${timezone}" is not an IANA timezone`);
  }
  return { wallTimeMs: Date.UTC(year, month - 1, day, hour, minute, second), timezone, isDate };
}

export function parseDuration(value: string): FeedDuration {
  const match = DURATION_PATTERN.exec(value);
  if (!match) throw new InvalidRecordError(`"${value}" is not a valid duration`);
  const [weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0] = parseNumbers(match);
  return {
    calendarMs: (weeks * DAYS_PER_WEEK + days) * DAY_MS,
    elapsedMs: hours * HOUR_MS + minutes * MINUTE_MS + seconds * SECOND_MS,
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

export function calculateDuration(start: FeedTime, end: FeedTime): FeedDuration {
  return start.timezone === end.timezone
    ? { calendarMs: end.wallTimeMs - start.wallTimeMs, elapsedMs: 0 }
    : { calendarMs: 0, elapsedMs: getEpochMs(end) - getEpochMs(start) };
}

/** The end is never before start, and an all-day event lasts at least one day. */
export function calculateEnd(start: FeedTime, { calendarMs, elapsedMs }: FeedDuration): FeedTime {
  if (start.isDate) {
    const dayCount = Math.max(1, Math.ceil((calendarMs + elapsedMs) / DAY_MS));
    return { ...start, wallTimeMs: start.wallTimeMs + dayCount * DAY_MS };
  }
  const endMs = convertFromWallTime(start.wallTimeMs + calendarMs, start.timezone) + elapsedMs;
  return { wallTimeMs: Math.max(endMs, getEpochMs(start)), timezone: 'UTC', isDate: false };
}

/** Returns the format of CalendarEvent.start. */
export function formatFeedTime(time: FeedTime): string {
  return time.isDate
    ? convertFromEpochDay(time.wallTimeMs / DAY_MS)
    : new Date(getEpochMs(time)).toISOString();
}
