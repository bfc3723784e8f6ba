import { addDays, convertFromEpochDay, convertToEpochDay, type IsoDate } from '@/lib/time/isoDate';

import { getMonthStart, type MonthStartOverrides } from './monthStarts';
import {
  calculateUmmAlQuraDate,
  convertFromMonthIndex,
  convertToMonthIndex,
  type HijriDate,
  RAMADAN,
} from './ummAlQura';

/** Umm al-Qura, modified by the mosque's month starts and then by the member's adjustment. */
export interface HijriCalendar {
  monthStartOverrides: MonthStartOverrides;
  /** Days added to the Hijri date. */
  hijriAdjust: number;
}

export function calculateHijriDate(
  { monthStartOverrides, hijriAdjust }: HijriCalendar,
  date: IsoDate,
): HijriDate {
  const adjustedDate = addDays(date, hijriAdjust);
  const epochDay = convertToEpochDay(adjustedDate);
  const { year, month } = calculateUmmAlQuraDate(adjustedDate);

  let monthIndex = convertToMonthIndex(year, month);
  if (epochDay < getMonthStart(monthStartOverrides, monthIndex)) monthIndex -= 1;
  else if (epochDay >= getMonthStart(monthStartOverrides, monthIndex + 1)) monthIndex += 1;

  return {
    ...convertFromMonthIndex(monthIndex),
    day: epochDay - getMonthStart(monthStartOverrides, monthIndex) + 1,
  };
}

export function calculateGregorianDate(
  { monthStartOverrides, hijriAdjust }: HijriCalendar,
  { year, month, day }: HijriDate,
): IsoDate {
  const monthStart = getMonthStart(monthStartOverrides, convertToMonthIndex(year, month));
  return convertFromEpochDay(monthStart + day - 1 - hijriAdjust);
}

export function isInRamadan(calendar: HijriCalendar, date: IsoDate): boolean {
  return calculateHijriDate(calendar, date).month === RAMADAN;
}
