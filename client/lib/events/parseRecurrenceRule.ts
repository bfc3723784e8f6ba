import { DAY_MS } from '@/lib/time/durations';

import { InvalidRecordError } from './feedRecords';
import { getWallTimeIn, parseFeedTime } from './feedTime';

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const SUPPORTED_PARTS = [
  'FREQ',
  'INTERVAL',
  'COUNT',
  'UNTIL',
  'WKST',
  'BYDAY',
  'BYMONTHDAY',
  'BYMONTH',
  'BYSETPOS',
];
const MAX_WEEKS_PER_YEAR = 53;
const MAX_DAYS_PER_MONTH = 31;
const MAX_DAYS_PER_YEAR = 366;
// BYSETPOS has the most values: each day of a year, counted from either end.
const MAX_LIST_LENGTH = 2 * MAX_DAYS_PER_YEAR;

export const MONTHS_PER_YEAR = 12;

export interface RuleWeekday {
  /** 0 is Monday. */
  weekdayIndex: number;
  /** 2 is the second such weekday, -1 the last, and 0 every one. */
  ordinal: number;
}

/** An empty list does not restrict the dates. */
export interface RecurrenceRule {
  frequency: (typeof FREQUENCIES)[number];
  interval: number;
  /** Infinity without COUNT. */
  count: number;
  /** Inclusive; Infinity without UNTIL. */
  untilWallTimeMs: number;
  weekStartIndex: number;
  weekdays: RuleWeekday[];
  monthDays: number[];
  months: number[];
  setPositions: number[];
}

function parseInteger(text: string, min: number, max: number): number {
  const value = Number(text);
  if (!Number.isInteger(value) || value === 0 || value < min || value > max) {
    throw new InvalidRecordError(
      `RRULE value "${text}" must be a non-zero integer from ${min} to ${max}`,
    );
  }
  return value;
}

function parseWeekday(text: string): RuleWeekday {
  const weekdayIndex = WEEKDAY_CODES.indexOf(text.slice(-2));
  if (weekdayIndex === -1) throw new InvalidRecordError(`RRULE value "${text}" is not a weekday`);
  const ordinalText = text.slice(0, -2);
  const ordinal =
    ordinalText === '' ? 0 : parseInteger(ordinalText, -MAX_WEEKS_PER_YEAR, MAX_WEEKS_PER_YEAR);
  return { weekdayIndex, ordinal };
}

/** A date without a time covers that whole day. */
function parseUntil(value: string, timezone: string): number {
  const until = parseFeedTime({ value, timezone }, timezone);
  return until.isDate ? until.wallTimeMs + DAY_MS - 1 : getWallTimeIn(until, timezone);
}

function parseList(text: string | undefined): string[] {
  const values = [...new Set(text?.split(','))];
  if (values.length > MAX_LIST_LENGTH) {
    throw new InvalidRecordError(`an RRULE part has more than ${MAX_LIST_LENGTH} distinct values`);
  }
  return values;
}

function parseParts(ruleText: string): Partial<Record<string, string>> {
  const entries = ruleText
    .toUpperCase()
    .split(';')
    .filter(Boolean)
    .map((part) => part.split('='));
  const unsupportedEntry = entries.find(([name = '']) => !SUPPORTED_PARTS.includes(name));
  if (unsupportedEntry) {
    throw new InvalidRecordError(`RRULE part ${unsupportedEntry.join('=')} is not supported`);
  }
  return Object.fromEntries(entries);
}

/** timezone is that of the series' DTSTART. */
export function parseRecurrenceRule(ruleText: string, timezone: string): RecurrenceRule {
  const parts = parseParts(ruleText);
  const frequency = FREQUENCIES.find((candidate) => candidate === parts.FREQ);
  if (!frequency) {
    throw new InvalidRecordError(`RRULE part FREQ=${parts.FREQ ?? ''} is not supported`);
  }

  return {
    frequency,
    interval: parseInteger(parts.INTERVAL ?? '1', 1, Infinity),
    count: parts.COUNT === undefined ? Infinity : parseInteger(parts.COUNT, 1, Infinity),
    untilWallTimeMs: parts.UNTIL === undefined ? Infinity : parseUntil(parts.UNTIL, timezone),
    weekStartIndex: parseWeekday(parts.WKST ?? 'MO').weekdayIndex,
    weekdays: parseList(parts.BYDAY).map(parseWeekday),
    monthDays: parseList(parts.BYMONTHDAY).map((text) =>
      parseInteger(text, -MAX_DAYS_PER_MONTH, MAX_DAYS_PER_MONTH),
    ),
    months: parseList(parts.BYMONTH).map((text) => parseInteger(text, 1, MONTHS_PER_YEAR)),
    setPositions: parseList(parts.BYSETPOS).map((text) =>
      parseInteger(text, -MAX_DAYS_PER_YEAR, MAX_DAYS_PER_YEAR),
    ),
  };
}
