import { CalendarDate, endOfMonth } from '@internationalized/date';

import { createRange } from '@/lib/collections';
import { padNumber } from '@/lib/text';

import { DAY_MS, DAYS_PER_WEEK } from './durations';

/** A Gregorian date as YYYY-MM-DD. String order equals chronological order. */
export type IsoDate = string;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

/** Both ends are inclusive. */
export interface DateRange {
  first: IsoDate;
  last: IsoDate;
}

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const EPOCH_WEEKDAY_INDEX = 3;
const FRIDAY_INDEX = 4;

export function formatIsoDate({ year, month, day }: DateParts): IsoDate {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

export function parseIsoDate(date: IsoDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function isValidDate({ year, month, day }: DateParts): boolean {
  // CalendarDate clamps a month or a day that is out of range.
  const clampedDate = new CalendarDate(year, month, day);
  return clampedDate.month === month && clampedDate.day === day;
}

export function isIsoDate(text: string): boolean {
  return ISO_DATE_PATTERN.test(text) && isValidDate(parseIsoDate(text));
}

/** An epoch day is the number of days since 1970-01-01. */
export function convertToEpochDay(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

export function convertFromEpochDay(epochDay: number): IsoDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return convertFromEpochDay(convertToEpochDay(date) + dayCount);
}

export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return convertToEpochDay(end) - convertToEpochDay(start);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getEpochDayWeekdayIndex(epochDay: number): number {
  return (((epochDay + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: IsoDate): number {
  return getEpochDayWeekdayIndex(convertToEpochDay(date));
}

export function isFridayDate(date: IsoDate): boolean {
  return getWeekdayIndex(date) === FRIDAY_INDEX;
}

/** Returns date itself if it is a Friday. */
export function getNextFriday(date: IsoDate): IsoDate {
  return addDays(date, (FRIDAY_INDEX - getWeekdayIndex(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** Returns the month that is monthOffset months after the month of date. */
export function getMonthRange(date: IsoDate, monthOffset = 0): DateRange {
  const { year, month } = parseIsoDate(date);
  const firstDay = new CalendarDate(year, month, 1).add({ months: monthOffset });
  return { first: formatIsoDate(firstDay), last: formatIsoDate(endOfMonth(firstDay)) };
}

export function getYearRange(firstYear: number, lastYear: number = firstYear): DateRange {
  return { first: `${firstYear}-01-01`, last: `${lastYear}-12-31` };
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.first && date <= range.last;
}

/** Returns the date within the range that is nearest to date. */
export function clampDate(date: IsoDate, { first, last }: DateRange): IsoDate {
  if (date < first) return first;
  return date > last ? last : date;
}

export function listDates({ first, last }: DateRange): IsoDate[] {
  return createRange(countDaysBetween(first, last) + 1).map((index) => addDays(first, index));
}
