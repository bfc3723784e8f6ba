import { formatIsoDate, getYearRange, listDates } from '@/lib/time/isoDate';

import { parseDateText, parseDayText, parseMonthText } from './parseDateText';

test.each([
  '2027-02-09',
  '2027-02-09 00:00:00',
  '2027/2/9',
  '20270209',
  '9.2.2027',
  '9. 2. 2027.',
  '09/02/2027',
  '09-02-2027',
  '09.02.27',
  'mar. 09/02/2027',
  '9-Feb-27',
  'February 9th, 2027',
  '09 Şubat 2027 Salı',
  'mar. 9 févr. 2027',
  '9 févr. 2027 mar.',
  'utorak, 9. februara 2027.',
  'dinsdag 9 februari 2027',
  '٩ شباط ٢٠٢٧',
])('parseDateText reads "%s" as 9 February 2027', (text) => {
  expect(parseDateText(text)).toEqual({ year: 2027, month: 2, day: 9 });
});

test.each(['06.03.', '6/3', '6-Mar', '6-mrt', 'Sat Mar 6', 'sub, 6. mar', '6. mar sub'])(
  'parseDateText reads "%s" as 6 March without a year',
  (text) => {
    expect(parseDateText(text)).toEqual({ month: 3, day: 6 });
  },
);

test.each(['en', 'de', 'bs', 'ar-EG', 'tr', 'fr', 'nl'])(
  'parseDateText reads every day of a year as Intl abbreviates it in %s',
  (locale) => {
    const options = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' };
    const { format } = new Intl.DateTimeFormat(locale, options);
    const dates = listDates(getYearRange(2027));

    const fields = dates.map((date) => parseDateText(format(new Date(date))));

    expect(fields.map((field) => formatIsoDate({ ...field, year: 2027 }))).toEqual(dates);
  },
);

test('parseDateText reads a month name of two words', () => {
  expect(parseDateText('7 كانون الثاني')).toEqual({ month: 1, day: 7 });
});

test.each(['12 Recep 1447', '1 (Wed)', '46419', '9 Feb 2027 / 2 Ramadan', '2027-02-08T23:00:00Z'])(
  'parseDateText returns null for "%s"',
  (text) => {
    expect(parseDateText(text)).toBeNull();
  },
);

test('parseDateText returns null for a text of 50 kB', () => {
  expect(parseDateText(`7 ${'Jan '.repeat(12_500)}2027`)).toBeNull();
});

test.each([
  ['8.', 8],
  ['8th', 8],
  ['8 (Thur)', 8],
  ['8 Shkurt', null],
  ['8 9', null],
  ['32', null],
])('parseDayText reads "%s" as %s', (text, expectedDay) => {
  expect(parseDayText(text)).toBe(expectedDay);
});

test.each([
  ['02', 2],
  ['vaktija_10.2027', 10],
  ['oktober 2027 v2', 10],
  ['02 (1)', 2],
  ['Sheet1', null],
  ['Table 2', null],
  ['February-March', null],
])('parseMonthText reads "%s" as %s', (text, expectedMonth) => {
  expect(parseMonthText(text)).toBe(expectedMonth);
});
