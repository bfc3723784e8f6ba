import { convertToLatinDigits } from '@/lib/text';

import { isWeekdayWord, listNamedMonths, MONTHS_PER_YEAR } from './calendarNames';
import { isNumberToken, listNumbers, listTokens, listWords } from './tokens';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The numbers of a date as it is written. They may not form a valid date. */
export interface DateFields {
  year?: number;
  month: number;
  day: number;
}

export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2099;
const MAX_DAY = 31;
const ORDINAL_SUFFIXES = ['st', 'nd', 'rd', 'th', 'er'];

const MIDNIGHT_SUFFIX_PATTERN = /[ T](?:0?0:00(?::00(?:\.000)?)?Z?|12:00(?::00)? ?AM)$/i;
const YEAR_FIRST_PATTERN = /^\D*(?<year>\d{4})\D\D?(?<month>\d\d?)\D\D?(?<day>\d\d?)\D*$/;
const COMPACT_PATTERN = /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/;
const DAY_FIRST_PATTERN =
  /^\D*(?<day>\d\d?) ?[-./] ?(?<month>\d\d?)(?: ?[-./] ?(?<year>\d{4}|\d\d))?\D*$/;
const MONTH_FIRST_PATTERN =
  /^\D*(?<month>\d\d?) ?\/ ?(?<day>\d\d?)(?: ?\/ ?(?<year>\d{4}|\d\d))?\D*$/;
// The number in "Sheet1", "Table 2" and "times (3)" counts copies, not months.
const COPY_NUMBER_PATTERN = /(?<=\p{L})(?:[1-9]\d*| \d$)|\(\d+\)/gu;

function parseYear(digits: string | undefined): number | undefined {
  if (digits === undefined) return undefined;
  return digits.length === 2 ? FIRST_YEAR + Number(digits) : Number(digits);
}

function parseNumericDate(text: string, order: DateOrder): DateFields | null {
  const match =
    YEAR_FIRST_PATTERN.exec(text) ??
    COMPACT_PATTERN.exec(text) ??
    (order === 'monthFirst' ? MONTH_FIRST_PATTERN.exec(text) : null) ??
    DAY_FIRST_PATTERN.exec(text);
  if (!match?.groups) return null;
  const { year, month, day } = match.groups;
  return { year: parseYear(year), month: Number(month), day: Number(day) };
}

function parseNamedDate(text: string): DateFields | null {
  const tokens = listTokens(text);
  const dayIndex = tokens.findIndex((token) => /^\d\d?$/.test(token));
  const [year, ...excessNumbers] = tokens.filter(
    (token, index) => isNumberToken(token) && index !== dayIndex,
  );
  if (dayIndex === -1 || excessNumbers.length > 0) return null;

  // A weekday may read as a month, as in "mar. 9 févr." and "6. mar sub".
  const month =
    listNamedMonths(tokens.slice(dayIndex))[0] ?? listNamedMonths(tokens.slice(0, dayIndex)).at(-1);
  return month ? { year: parseYear(year), month, day: Number(tokens[dayIndex]) } : null;
}

/** Reads an ISO date, a numeric date or one with a month name. order applies only to slashes. */
export function parseDateText(text: string, order: DateOrder = 'dayFirst'): DateFields | null {
  const dateText = convertToLatinDigits(text).replace(MIDNIGHT_SUFFIX_PATTERN, '');
  return parseNumericDate(dateText, order) ?? parseNamedDate(dateText);
}

/** Reads "8", "8th" or "Mon 8". Any other word may be an unknown month, so it gives null. */
export function parseDayText(text: string): number | null {
  const [day, ...otherNumbers] = listNumbers(text);
  const hasKnownWords = listWords(text).every(
    (word) => ORDINAL_SUFFIXES.includes(word) || isWeekdayWord(word),
  );
  return day && day <= MAX_DAY && otherNumbers.length === 0 && hasKnownWords ? day : null;
}

/** Returns the one month that text gives by name or else by number, and null for several. */
export function parseMonthText(text: string): number | null {
  const namedMonths = listNamedMonths(listWords(text));
  const numberedMonths = listNumbers(text.replace(COPY_NUMBER_PATTERN, ' ')).filter(
    (number) => number >= 1 && number <= MONTHS_PER_YEAR,
  );
  const [month, ...otherMonths] = new Set(namedMonths.length > 0 ? namedMonths : numberedMonths);
  return month && otherMonths.length === 0 ? month : null;
}
