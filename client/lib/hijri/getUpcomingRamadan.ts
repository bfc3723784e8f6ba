import type { IsoDate } from '@/lib/time/isoDate';

import { type CalendarMonth, createCalendarMonth } from './calendarMonth';
import { calculateHijriDate, type HijriCalendar } from './hijriCalendar';
import { RAMADAN } from './ummAlQura';

/** Returns the Ramadan that contains date, or else the next one. */
export function getUpcomingRamadan(calendar: HijriCalendar, date: IsoDate): CalendarMonth {
  const hijriDate = calculateHijriDate(calendar, date);
  const year = hijriDate.month > RAMADAN ? hijriDate.year + 1 : hijriDate.year;
  return createCalendarMonth(calendar, { system: 'hijri', year, month: RAMADAN });
}
