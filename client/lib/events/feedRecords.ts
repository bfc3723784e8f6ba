import type { IsoDate } from '@/lib/time/isoDate';

export interface FeedProperty {
  /** Still escaped. */
  value: string;
  /** The TZID parameter. */
  timezone: string | undefined;
}

/** One VEVENT. */
export interface FeedRecord {
  /** Keyed by the property's name in upper case. */
  properties: Map<string, FeedProperty[]>;
  /** True if a line was not read, because its parameters exceed MAX_PARAMETERS_LENGTH. */
  hasOversizedParameters: boolean;
}

/** The message says why a record is dropped. */
export class InvalidRecordError extends Error {}

export const MAX_PARAMETERS_LENGTH = 1_000_000;
const MAX_TEXT_LENGTH = 1_000_000;

const EVENT_START_PATTERN = /\nBEGIN:VEVENT/i;
// DURATION, RRULE and RDATE are matched without their value, so they never count as past.
const TIMING_LINE_PATTERN =
  /\n(?:(?:DTSTART|DTEND|RECURRENCE-ID)[;:].*|(?:DURATION|RRULE|RDATE)[;:])/gi;
const SINGLE_DATE_PATTERN = /^\d{8}(?:T\d{6}Z?)?$/;
// Matching the quoted values as well skips any ";TZID=" inside them.
const TIMEZONE_OR_QUOTED_PATTERN = /;TZID=[^;]*|"[^"]*"/gi;
const ESCAPE_PATTERN = /\\[\\,;nN]/g;

// Runs on the raw text, because nearly all records of a feed are history.
function isPastBlock(block: string, cutoffDigits: string): boolean {
  const isPastLine = (line: string): boolean => {
    const value = line.slice(line.lastIndexOf(':') + 1);
    return value < cutoffDigits && SINGLE_DATE_PATTERN.test(value);
  };
  return block.match(TIMING_LINE_PATTERN)?.every(isPastLine) ?? false;
}

/** Returns the index of the first unquoted colon. A regex would overflow its stack on a long line. */
function findValueSeparator(line: string): number | undefined {
  const endIndex = Math.min(line.length, MAX_PARAMETERS_LENGTH);
  let isQuoted = false;
  for (let index = 0; index < endIndex; index += 1) {
    const character = line[index];
    if (character === ':' && !isQuoted) return index;
    if (character === '"') isQuoted = !isQuoted;
  }
  return undefined;
}

function findTimezoneParameter(nameAndParameters: string): string | undefined {
  if (!nameAndParameters.includes(';')) return undefined;
  return nameAndParameters
    .match(TIMEZONE_OR_QUOTED_PATTERN)
    ?.find((text) => text.startsWith(';'))
    ?.slice(';TZID='.length)
    .replaceAll('"', '');
}

function parseBlock(block: string): FeedRecord {
  const record: FeedRecord = { properties: new Map(), hasOversizedParameters: false };
  // Above 0 inside a nested component such as VALARM.
  let nestingDepth = 0;
  for (const line of block.split('\n')) {
    const separatorIndex = findValueSeparator(line);
    if (separatorIndex === undefined) {
      record.hasOversizedParameters ||= nestingDepth === 0 && line.length > MAX_PARAMETERS_LENGTH;
      continue;
    }

    const nameAndParameters = line.slice(0, separatorIndex);
    const [name = ''] = nameAndParameters.toUpperCase().split(';', 1);
    if (name === 'BEGIN') nestingDepth += 1;
    if (name === 'END') nestingDepth -= 1;
    if (nestingDepth < 0) break;
    if (nestingDepth > 0) continue;

    const properties = record.properties.get(name) ?? [];
    properties.push({
      value: line.slice(separatorIndex + 1).trim(),
      timezone: findTimezoneParameter(nameAndParameters),
    });
    record.properties.set(name, properties);
  }
  return record;
}

/** Omits each record that does not recur and whose dates are all before cutoffDate. */
export function parseFeedRecords(unfoldedText: string, cutoffDate: IsoDate): FeedRecord[] {
  const cutoffDigits = cutoffDate.replaceAll('-', '');
  const [, ...blocks] = unfoldedText.split(EVENT_START_PATTERN);
  return blocks.filter((block) => !isPastBlock(block, cutoffDigits)).map(parseBlock);
}

/** A property with an empty value counts as absent. */
export function findProperty(record: FeedRecord, name: string): FeedProperty | undefined {
  return record.properties.get(name)?.find(({ value }) => value !== '');
}

/** Returns the distinct items of each comma-separated list that has this name. */
export function listValues(record: FeedRecord, name: string): FeedProperty[] {
  return (record.properties.get(name) ?? []).flatMap(({ value, timezone }) =>
    [...new Set(value.split(','))]
      .map((item) => ({ value: item.trim(), timezone }))
      .filter((item) => item.value !== ''),
  );
}

/** Returns the unescaped text, or an empty string if the property is absent. */
export function getText(record: FeedRecord, name: string): string {
  const value = findProperty(record, name)?.value ?? '';
  return value
    .slice(0, MAX_TEXT_LENGTH)
    .replace(ESCAPE_PATTERN, (escape) => (escape.toLowerCase() === '\\n' ? '\n' : escape.slice(1)))
    .trim();
}
