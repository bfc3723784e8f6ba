import { CalendarDate, IslamicUmalquraCalendar } from '@internationalized/date';

import { convertToEpochDay, type DateParts, type IsoDate } from '@/lib/time/isoDate';

export type HijriDate = DateParts;

export const RAMADAN = 9;

const EPOCH_JULIAN_DAY = 2_440_588;
const calendar = new IslamicUmalquraCalendar();

export function calculateUmmAlQuraDate(date: IsoDate): HijriDate {
  const { year, month, day } = calendar.fromJulianDay(convertToEpochDay(date) + EPOCH_JULIAN_DAY);
  return { year, month, day };
}

/** A month index numbers the Hijri months consecutively across years. */
export function convertToMonthIndex(year: number, month: number): number {
  return year * 12 + month - 1;
}

export function convertFromMonthIndex(monthIndex: number): Omit<HijriDate, 'day'> {
  return { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
}

/** Returns the epoch day of the first of the month. */
export function getUmmAlQuraMonthStart(monthIndex: number): number {
  const { year, month } = convertFromMonthIndex(monthIndex);
  return calendar.toJulianDay(new CalendarDate(calendar, year, month, 1)) - EPOCH_JULIAN_DAY;
}
