import {
  addDays,
  type DateRange,
  formatIsoDate,
  getMonthRange,
  type IsoDate,
  parseIsoDate,
  type DateParts,
} from '@/lib/time/isoDate';

import {
  calculateGregorianDate,
  calculateHijriDate,
  type HijriCalendar,
  isInRamadan,
} from './hijriCalendar';
import { convertFromMonthIndex, convertToMonthIndex } from './ummAlQura';

export const CALENDAR_SYSTEMS = ['gregorian', 'hijri'] as const;
export type CalendarSystem = (typeof CALENDAR_SYSTEMS)[number];

export interface MonthId extends Omit<DateParts, 'day'> {
  system: CalendarSystem;
}

/** A Gregorian or a Hijri month, with the Gregorian dates of its first and last day. */
export interface CalendarMonth extends MonthId, DateRange {}

/** Ramadan is shown as one table. */
export function getDefaultCalendarSystem(calendar: HijriCalendar, date: IsoDate): CalendarSystem {
  return isInRamadan(calendar, date) ? 'hijri' : 'gregorian';
}

export function getMonthId(
  calendar: HijriCalendar,
  system: CalendarSystem,
  date: IsoDate,
): MonthId {
  const { year, month } =
    system === 'hijri' ? calculateHijriDate(calendar, date) : parseIsoDate(date);
  return { system, year, month };
}

export function createCalendarMonth(calendar: HijriCalendar, monthId: MonthId): CalendarMonth {
  const firstDay = { ...monthId, day: 1 };
  if (monthId.system === 'gregorian') {
    return { ...monthId, ...getMonthRange(formatIsoDate(firstDay)) };
  }
  const nextMonth = convertFromMonthIndex(convertToMonthIndex(monthId.year, monthId.month) + 1);
  return {
    ...monthId,
    first: calculateGregorianDate(calendar, firstDay),
    last: addDays(calculateGregorianDate(calendar, { ...nextMonth, day: 1 }), -1),
  };
}
