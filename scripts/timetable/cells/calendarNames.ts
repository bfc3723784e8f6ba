import { createRange } from '@/lib/collections';
import { DAYS_PER_WEEK } from '@/lib/time/durations';

import { listWords } from './tokens';

export const MONTHS_PER_YEAR = 12;

const LANGUAGES = ['en', 'de', 'bs', 'ar', 'tr', 'fr', 'nl'];
// These have month names of their own, such as Sept, Jänner, avgust and شباط.
const REGIONAL_LOCALES = ['en-GB', 'de-AT', 'sr-Latn', 'ar-SY', 'ar-MA', 'ar-DZ'];
const NAME_STYLES = ['long', 'short'] as const;
const BOSNIAN_GENITIVES =
  'januara februara marta aprila maja juna jula augusta septembra oktobra novembra decembra';
const OTHER_SPELLINGS = { mrz: 3, maerz: 3, avgusta: 8 };
const SAMPLE_YEAR = 2000;

const MONTH_DATES = createRange(MONTHS_PER_YEAR).map((index) => Date.UTC(SAMPLE_YEAR, index));
const WEEKDAY_DATES = createRange(DAYS_PER_WEEK).map((index) => Date.UTC(SAMPLE_YEAR, 0, index));

/** Returns one list of names, in the order of dates, for each locale and style. */
function listNames(locales: string[], field: 'month' | 'weekday', dates: number[]): string[][] {
  return locales.flatMap((locale) =>
    NAME_STYLES.map((style) => {
      const { format } = new Intl.DateTimeFormat(locale, { [field]: style, timeZone: 'UTC' });
      return dates.map((date) => listWords(format(date)).join(' '));
    }),
  );
}

const MONTHS_BY_NAME = new Map([
  ...[
    ...listNames([...LANGUAGES, ...REGIONAL_LOCALES], 'month', MONTH_DATES),
    listWords(BOSNIAN_GENITIVES),
  ].flatMap((names) => names.map((name, index) => [name, index + 1] as const)),
  ...Object.entries(OTHER_SPELLINGS),
]);

const WEEKDAY_NAMES = listNames(LANGUAGES, 'weekday', WEEKDAY_DATES).flat();

/** Returns the month, 1 to 12, of each name in tokens. A Levantine name may have two words. */
export function listNamedMonths(tokens: string[]): number[] {
  return tokens.flatMap(
    (token, index) =>
      MONTHS_BY_NAME.get(token) ?? MONTHS_BY_NAME.get(`${token} ${tokens[index + 1]}`) ?? [],
  );
}

export function isMonthName(text: string): boolean {
  return MONTHS_BY_NAME.has(listWords(text).join(' '));
}

/** Any abbreviation counts, such as "thur". */
export function isWeekdayWord(word: string): boolean {
  return WEEKDAY_NAMES.some((name) => name.startsWith(word));
}
