import { type DateRange, getYearRange, type IsoDate, parseIsoDate } from './isoDate';

/** Returns the dates that a member can open: the previous, the current and the next year. */
export function getBrowsableRange(today: IsoDate): DateRange {
  const { year } = parseIsoDate(today);
  return getYearRange(year - 1, year + 1);
}
