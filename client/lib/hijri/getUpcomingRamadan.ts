import { addDays, type DateRange, type IsoDate } from '@/lib/time/isoDate';

import { calculateGregorianDate, calculateHijriDate, type HijriCalendar } from './hijriCalendar';
import { RAMADAN } from './ummAlQura';

/** Returns the Ramadan that contains date, or else the next one. */
export function getUpcomingRamadan(
  calendar: HijriCalendar,
  date: IsoDate,
): DateRange & { hijriYear: number } {
  const hijriDate = calculateHijriDate(calendar, date);
  const year = hijriDate.month > RAMADAN ? hijriDate.year + 1 : hijriDate.year;
  return {
    hijriYear: year,
    first: calculateGregorianDate(calendar, { year, month: RAMADAN, day: 1 }),
    last: addDays(calculateGregorianDate(calendar, { year, month: RAMADAN + 1, day: 1 }), -1),
  };
}
