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
  return { weekdayIndex, ordinal: text.length > 2 ? parseInteger(text.slice(0, -2), -53, 53) : 0 };
}

/** A date without a time covers that whole day. */
function parseUntil(value: string, timezone: string): number {
  const until = parseFeedTime({ value, timezone }, timezone);
  return until.isDate ? until.wallTimeMs + DAY_MS - 1 : getWallTimeIn(until, timezone);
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

  const listValues = (name: string): string[] => parts[name]?.split(',') ?? [];
  return {
    frequency,
    interval: parseInteger(parts.INTERVAL ?? '1', 1, Infinity),
    count: parts.COUNT === undefined ? Infinity : parseInteger(parts.COUNT, 1, Infinity),
    untilWallTimeMs: parts.UNTIL === undefined ? Infinity : parseUntil(parts.UNTIL, timezone),
    weekStartIndex: parseWeekday(parts.WKST ?? 'MO').weekdayIndex,
    weekdays: listValues('BYDAY').map(parseWeekday),
    monthDays: listValues('BYMONTHDAY').map((text) => parseInteger(text, -31, 31)),
    months: listValues('BYMONTH').map((text) => parseInteger(text, 1, 12)),
    setPositions: listValues('BYSETPOS').map((text) => parseInteger(text, -366, 366)),
  };
}
