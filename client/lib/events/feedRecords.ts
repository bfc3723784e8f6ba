import type { IsoDate } from '@/lib/time/isoDate';

export interface FeedProperty {
  /** Still escaped. */
  value: string;
  /** The TZID parameter. */
  timezone: string | undefined;
}

/** The properties of one VEVENT, keyed by their name in upper case. */
export type FeedRecord = Map<string, FeedProperty[]>;

/** The message says why a record is dropped. */
export class InvalidRecordError extends Error {}

const LINE_FOLD_PATTERN = /\r?\n[ \t]/g;
const EVENT_START_PATTERN = /\nBEGIN:VEVENT/i;
const CONTENT_LINE_PATTERN = /^([\w-]+)((?:;(?:[^:;"]|"[^"]*")*)*):/;
const PARAMETER_PATTERN = /;([\w-]+)=((?:[^;"]|"[^"]*")*)/g;
const TIMING_LINE_PATTERN = /\n(?:DTSTART|DTEND|DURATION|RRULE|RDATE|RECURRENCE-ID)[;:].*/gi;
const SINGLE_DATE_PATTERN = /:(\d{8})(?:T\d{6}Z?)?$/;

// Runs on the raw text, because nearly all records of a feed are history.
function isPastBlock(block: string, cutoffDigits: string): boolean {
  const isPastLine = (line: string): boolean => {
    const dateDigits = SINGLE_DATE_PATTERN.exec(line)?.[1];
    return dateDigits !== undefined && dateDigits < cutoffDigits;
  };
  return block.match(TIMING_LINE_PATTERN)?.every(isPastLine) ?? false;
}

function findTimezoneParameter(parameters: string): string | undefined {
  if (parameters === '') return undefined;
  const match = [...parameters.matchAll(PARAMETER_PATTERN)].find(
    ([, name]) => name?.toUpperCase() === 'TZID',
  );
  return match?.[2]?.replaceAll('"', '');
}

function parseBlock(block: string): FeedRecord {
  const record: FeedRecord = new Map();
  // Above 0 inside a nested component such as VALARM.
  let nestingDepth = 0;
  for (const line of block.split('\n')) {
    const [prefix, rawName = '', parameters = ''] = CONTENT_LINE_PATTERN.exec(line) ?? [];
    if (prefix === undefined) continue;

    const name = rawName.toUpperCase();
    if (name === 'BEGIN') nestingDepth += 1;
    if (name === 'END') nestingDepth -= 1;
    if (nestingDepth < 0) break;
    if (nestingDepth > 0) continue;

    const properties = record.get(name) ?? [];
    properties.push({
      value: line.slice(prefix.length).trim(),
      timezone: findTimezoneParameter(parameters),
    });
    record.set(name, properties);
  }
  return record;
}

/** Omits each record that does not recur and whose dates are all before cutoffDate. */
export function parseFeedRecords(feedText: string, cutoffDate: IsoDate): FeedRecord[] {
  const cutoffDigits = cutoffDate.replaceAll('-', '');
  const [, ...blocks] = feedText.replace(LINE_FOLD_PATTERN, '').split(EVENT_START_PATTERN);
  return blocks.filter((block) => !isPastBlock(block, cutoffDigits)).map(parseBlock);
}

/** A property with an empty value counts as absent. */
export function findProperty(record: FeedRecord, name: string): FeedProperty | undefined {
  return record.get(name)?.find(({ value }) => value !== '');
}

/** Returns the unescaped text, or an empty string if the property is absent. */
export function getText(record: FeedRecord, name: string): string {
  const value = findProperty(record, name)?.value ?? '';
  return value
    .replace(/\\([\\,;nN])/g, (_, character: string) =>
      character.toLowerCase() === 'n' ? '\n' : character,
    )
    .trim();
}
