import { createRange } from '@/lib/collections';
import { type DateRange, isInRange, type IsoDate } from '@/lib/time/isoDate';

import { calculateGregorianDate, calculateHijriDate, type HijriCalendar } from './hijriCalendar';
import { type HijriDate, RAMADAN } from './ummAlQura';

const HOLIDAYS = [
  { key: 'islamicNewYear', month: 1, day: 1 },
  { key: 'mawlid', month: 3, day: 12 },
  { key: 'ramadanStart', month: RAMADAN, day: 1 },
  { key: 'laylatAlQadr', month: RAMADAN, day: 27 },
  { key: 'eidAlFitr', month: 10, day: 1 },
  { key: 'arafah', month: 12, day: 9 },
  { key: 'eidAlAdha', month: 12, day: 10 },
] as const;

export const HOLIDAYS_PER_YEAR = HOLIDAYS.length;

export type HolidayKey = (typeof HOLIDAYS)[number]['key'];

export interface HolidayOccurrence {
  holiday: HolidayKey;
  date: IsoDate;
}

export function findHoliday({ month, day }: HijriDate): HolidayKey | null {
  return HOLIDAYS.find((holiday) => holiday.month === month && holiday.day === day)?.key ?? null;
}

/** The night begins on the evening before its Hijri date. */
export function isLaylatAlQadrEve(hijriDate: HijriDate): boolean {
  return findHoliday({ ...hijriDate, day: hijriDate.day + 1 }) === 'laylatAlQadr';
}

/** Returns the holidays within range in chronological order. */
export function listHolidays(calendar: HijriCalendar, range: DateRange): HolidayOccurrence[] {
  const firstYear = calculateHijriDate(calendar, range.first).year;
  const lastYear = calculateHijriDate(calendar, range.last).year;
  return createRange(lastYear - firstYear + 1)
    .flatMap((yearOffset) =>
      HOLIDAYS.map(({ key, month, day }) => ({
        holiday: key,
        date: calculateGregorianDate(calendar, { year: firstYear + yearOffset, month, day }),
      })),
    )
    .filter(({ date }) => isInRange(date, range));
}
