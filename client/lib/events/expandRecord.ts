import { DAY_MS } from '@/lib/time/durations';

import { hasEnded, type TimeSpan } from './calendarEvent';
import { expandRecurrenceRule } from './expandRecurrenceRule';
import {
  type FeedProperty,
  type FeedRecord,
  findProperty,
  InvalidRecordError,
} from './feedRecords';
import {
  calculateDuration,
  calculateEnd,
  type FeedDuration,
  type FeedTime,
  getEpochMs,
  getWallTimeIn,
  parseDuration,
  parseFeedTime,
} from './feedTime';
import { parseRecurrenceRule } from './parseRecurrenceRule';

export interface FeedWindow extends TimeSpan {
  /** The mosque's timezone. */
  timezone: string;
}

export interface OccurrenceTimes extends TimeSpan {
  start: FeedTime;
  end: FeedTime;
}

// Bounds how far before the window a recurrence must be expanded.
const MAX_DURATION_DAYS = 3660;

function listValues(record: FeedRecord, name: string): FeedProperty[] {
  return (record.get(name) ?? []).flatMap(({ value, timezone }) =>
    value
      .split(',')
      .filter(Boolean)
      .map((item) => ({ value: item.trim(), timezone })),
  );
}

function parseRecordDuration(record: FeedRecord, start: FeedTime, timezone: string): FeedDuration {
  const end = findProperty(record, 'DTEND');
  if (end) return calculateDuration(start, parseFeedTime(end, timezone));
  return parseDuration(findProperty(record, 'DURATION')?.value ?? 'PT0S');
}

function getDurationMs({ calendarMs, elapsedMs }: FeedDuration): number {
  return Math.max(0, calendarMs + elapsedMs);
}

function checkDuration(duration: FeedDuration): void {
  if (getDurationMs(duration) > MAX_DURATION_DAYS * DAY_MS) {
    throw new InvalidRecordError(`the event lasts more than ${MAX_DURATION_DAYS} days`);
  }
}

function createTimes(start: FeedTime, duration: FeedDuration): OccurrenceTimes {
  const end = calculateEnd(start, duration);
  return { start, end, startMs: getEpochMs(start), endMs: getEpochMs(end) };
}

/** An RDATE value is a start, optionally followed by "/" and its own end or duration. */
function parseAddedDate(
  { value, timezone }: FeedProperty,
  seriesDuration: FeedDuration,
  defaultTimezone: string,
): OccurrenceTimes {
  const [startText = '', endText] = value.split('/');
  const start = parseFeedTime({ value: startText, timezone }, defaultTimezone);
  if (endText === undefined) return createTimes(start, seriesDuration);

  const duration = endText.includes('P')
    ? parseDuration(endText)
    : calculateDuration(start, parseFeedTime({ value: endText, timezone }, defaultTimezone));
  checkDuration(duration);
  return createTimes(start, duration);
}

function listRuleStarts(
  record: FeedRecord,
  start: FeedTime,
  durationMs: number,
  window: TimeSpan,
): FeedTime[] {
  const ruleText = findProperty(record, 'RRULE')?.value;
  // An override is one occurrence, even if it repeats the rule of its series.
  if (ruleText === undefined || record.has('RECURRENCE-ID')) return [start];

  // A margin of one day covers every UTC offset.
  const wallTimeWindow = {
    startMs: window.startMs - durationMs - DAY_MS,
    endMs: window.endMs + DAY_MS,
  };
  // An all-day series ends on the date that UNTIL names, without a timezone conversion.
  const rule = parseRecurrenceRule(ruleText, start.isDate ? 'UTC' : start.timezone);
  return expandRecurrenceRule(rule, start.wallTimeMs, wallTimeWindow).map((wallTimeMs) => ({
    ...start,
    wallTimeMs,
  }));
}

/** Compares instants if both have a time, and dates otherwise. */
function refersToStart(reference: FeedTime, start: FeedTime): boolean {
  if (Math.abs(reference.wallTimeMs - start.wallTimeMs) > 2 * DAY_MS) return false;
  if (!reference.isDate && !start.isDate) return getEpochMs(reference) === getEpochMs(start);

  const isMidnight = reference.wallTimeMs % DAY_MS === 0;
  const referenceMs = isMidnight ? reference.wallTimeMs : getWallTimeIn(reference, start.timezone);
  return Math.floor(referenceMs / DAY_MS) === Math.floor(start.wallTimeMs / DAY_MS);
}

/** Returns the record's occurrences in window, without its EXDATEs and overriddenStarts. */
export function expandRecord(
  record: FeedRecord,
  overriddenStarts: FeedTime[],
  window: FeedWindow,
): OccurrenceTimes[] {
  const startProperty = findProperty(record, 'DTSTART');
  if (!startProperty) throw new InvalidRecordError('DTSTART is missing');
  const parseTime = (property: FeedProperty): FeedTime => parseFeedTime(property, window.timezone);
  const firstStart = parseTime(startProperty);
  const duration = parseRecordDuration(record, firstStart, window.timezone);
  checkDuration(duration);

  const candidates = [
    ...listRuleStarts(record, firstStart, getDurationMs(duration), window).map((start) =>
      createTimes(start, duration),
    ),
    ...listValues(record, 'RDATE').map((property) =>
      parseAddedDate(property, duration, window.timezone),
    ),
  ].filter((times) => !hasEnded(times, window.startMs) && times.startMs < window.endMs);
  if (candidates.length === 0) return [];

  const excludedStarts = [...listValues(record, 'EXDATE').map(parseTime), ...overriddenStarts];
  return candidates.filter(
    ({ start }) => !excludedStarts.some((excludedStart) => refersToStart(excludedStart, start)),
  );
}
