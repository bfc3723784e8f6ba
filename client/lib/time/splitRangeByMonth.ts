import { addDays, type DateRange, getMonthRange } from './isoDate';

/** Returns the part of range in each Gregorian month, in chronological order. */
export function splitRangeByMonth(range: DateRange): DateRange[] {
  const parts: DateRange[] = [];
  let { first } = range;
  while (first <= range.last) {
    const monthEnd = getMonthRange(first).last;
    parts.push({ first, last: monthEnd < range.last ? monthEnd : range.last });
    first = addDays(monthEnd, 1);
  }
  return parts;
}
