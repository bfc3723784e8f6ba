import { createRange } from '@/lib/collections';
import { convertToLatinDigits, listNormalizedWords } from '@/lib/text';
import type { DateParts } from '@/lib/time/isoDate';

// The Levant and the Maghreb have month names of their own.
const LOCALES = [
  'en',
  'en-GB',
  'de',
  'de-AT',
  'bs',
  'sr-Latn',
  'tr',
  'fr',
  'ar',
  'ar-SY',
  'ar-MA',
  'ar-DZ',
];
const BOSNIAN_GENITIVES =
  'januara februara marta aprila maja juna jula augusta septembra oktobra novembra decembra'.split(
    ' ',
  );
const OTHER_SPELLINGS = { mrz: 3, maerz: 3, avgusta: 8 };

function joinWords(text: string): string {
  return ` ${listNormalizedWords(text).join(' ')} `;
}

function listMonthNames(locale: string, style: 'long' | 'short'): string[] {
  const { format } = new Intl.DateTimeFormat(locale, {
    month: style,
    calendar: 'gregory',
    timeZone: 'UTC',
  });
  return createRange(12).map((monthIndex) => format(Date.UTC(2000, monthIndex)));
}

const MONTH_NUMBERS = new Map(
  [
    ...LOCALES.flatMap((locale) => [
      listMonthNames(locale, 'long'),
      listMonthNames(locale, 'short'),
    ]),
    BOSNIAN_GENITIVES,
  ]
    .flatMap((names) => names.map((name, index): [string, number] => [name, index + 1]))
    .concat(Object.entries(OTHER_SPELLINGS))
    .map(([name, month]) => [joinWords(name), month]),
);

/** Returns the last month that text names: in "mar. 2 févr." the first word is a weekday. */
export function findNamedMonth(text: string): number | undefined {
  const words = joinWords(text);
  const matches = [...MONTH_NUMBERS].filter(([name]) => words.includes(name));
  return matches.sort(
    ([left], [right]) => words.lastIndexOf(right) - words.lastIndexOf(left),
  )[0]?.[1];
}

export function listNumbers(text: string): number[] {
  return (convertToLatinDigits(text).match(/\d+/g) ?? []).map(Number);
}

/** Reads an ISO date, a day-first date or one with a month name. The result may not be a real date. */
export function parseDateText(text: string): DateParts | null {
  // A spreadsheet may append the time 00:00:00.
  const numbers = listNumbers(text.replace(/[ T]0?0:00(:00)?$/, ''));
  // A word after the year is a weekday, even if it looks like a month (Bosnian "sub").
  const namedMonth =
    numbers.length === 2
      ? findNamedMonth(convertToLatinDigits(text).replace(/\D+$/, ''))
      : undefined;
  const [first, month, last, ...excess] = namedMonth
    ? [numbers[0], namedMonth, numbers[1]]
    : numbers;
  if (first === undefined || month === undefined || last === undefined || excess.length > 0) {
    return null;
  }

  if (first > 999) return { year: first, month, day: last };
  return { year: last < 100 ? 2000 + last : last, month, day: first };
}
