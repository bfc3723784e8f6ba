import { padNumber } from '@/lib/text';
import { convertToEpochDay, type IsoDate } from '@/lib/time/isoDate';

import { convertFromMonthIndex, convertToMonthIndex, getUmmAlQuraMonthStart } from './ummAlQura';

/** Maps a Hijri month (YYYY-MM) to the Gregorian date of its first day. */
export type AnnouncedMonthStarts = Readonly<Record<string, IsoDate>>;

/** Maps a month index to the epoch day that replaces its Umm al-Qura start. */
export type MonthStartOverrides = ReadonlyMap<number, number>;

const MIN_MONTH_DAYS = 29;
const MAX_MONTH_DAYS = 30;
const MAX_SHIFT_DAYS = 2;

function parseHijriMonth(hijriMonth: string): number {
  return convertToMonthIndex(Number(hijriMonth.slice(0, 4)), Number(hijriMonth.slice(5)));
}

export function formatHijriMonth(monthIndex: number): string {
  const { year, month } = convertFromMonthIndex(monthIndex);
  return `${year}-${padNumber(month)}`;
}

export function getMonthStart(overrides: MonthStartOverrides, monthIndex: number): number {
  return overrides.get(monthIndex) ?? getUmmAlQuraMonthStart(monthIndex);
}

/** Returns the requirement that the start of hijriMonth violates, or null. */
export function findMonthStartViolation(
  announcedStarts: AnnouncedMonthStarts,
  hijriMonth: string,
  date: IsoDate,
): string | null {
  const monthIndex = parseHijriMonth(hijriMonth);
  const epochDay = convertToEpochDay(date);
  if (Math.abs(epochDay - getUmmAlQuraMonthStart(monthIndex)) > MAX_SHIFT_DAYS) {
    return `must be within ${MAX_SHIFT_DAYS} days of the month's start in the Umm al-Qura calendar`;
  }
  for (const [otherMonth, otherDate] of Object.entries(announcedStarts)) {
    const monthCount = monthIndex - parseHijriMonth(otherMonth);
    const meanMonthDays = (epochDay - convertToEpochDay(otherDate)) / monthCount;
    if (monthCount > 0 && (meanMonthDays < MIN_MONTH_DAYS || meanMonthDays > MAX_MONTH_DAYS)) {
      return `must leave 29 or 30 days for each month since ${otherMonth} (${otherDate})`;
    }
  }
  return null;
}

/** Moves the starts after (step 1) or before (step -1) monthIndex until a month's length is valid. */
function shiftAdjacentStarts(
  overrides: Map<number, number>,
  monthIndex: number,
  step: 1 | -1,
): void {
  for (let index = monthIndex; ; index += step) {
    const start = getMonthStart(overrides, index);
    const monthDays = Math.abs(getMonthStart(overrides, index + step) - start);
    const validMonthDays = Math.min(Math.max(monthDays, MIN_MONTH_DAYS), MAX_MONTH_DAYS);
    if (monthDays === validMonthDays) return;
    overrides.set(index + step, start + step * validMonthDays);
  }
}

/**
 * Returns the announced starts, and the adjacent starts that must move so that every month keeps
 * 29 or 30 days. announcedStarts must pass findMonthStartViolation.
 */
export function calculateMonthStartOverrides(
  announcedStarts: AnnouncedMonthStarts,
): MonthStartOverrides {
  const overrides = new Map<number, number>();
  for (const [hijriMonth, date] of Object.entries(announcedStarts)) {
    const monthIndex = parseHijriMonth(hijriMonth);
    overrides.set(monthIndex, convertToEpochDay(date));
    shiftAdjacentStarts(overrides, monthIndex, 1);
    shiftAdjacentStarts(overrides, monthIndex, -1);
  }
  return overrides;
}
