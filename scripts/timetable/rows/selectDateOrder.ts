import { countDaysBetween, formatIsoDate, type IsoDate, isValidDate } from '@/lib/time/isoDate';

import { type DateOrder, FIRST_YEAR, parseDateText } from '../cells/parseDateText';

function listValidDates(texts: string[], order: DateOrder, defaultYear: number): IsoDate[] {
  return texts.flatMap((text) => {
    const fields = parseDateText(text, order);
    const parts = fields && { ...fields, year: fields.year ?? defaultYear };
    return parts && isValidDate(parts) ? formatIsoDate(parts) : [];
  });
}

function areConsecutiveDays(dates: IsoDate[]): boolean {
  const sortedDates = [...new Set(dates)].sort();
  const [firstDate = ''] = sortedDates;
  return sortedDates.every((date, index) => countDaysBetween(firstDate, date) === index);
}

/** Returns the order of the dates with slashes in dateTexts, which are those of one file. */
export function selectDateOrder(dateTexts: string[], defaultYear = FIRST_YEAR): DateOrder {
  if (!dateTexts.some((text) => text.includes('/'))) return 'dayFirst';
  const dayFirstDates = listValidDates(dateTexts, 'dayFirst', defaultYear);
  const monthFirstDates = listValidDates(dateTexts, 'monthFirst', defaultYear);
  const isMonthFirst =
    monthFirstDates.length === dayFirstDates.length
      ? areConsecutiveDays(monthFirstDates) && !areConsecutiveDays(dayFirstDates)
      : monthFirstDates.length > dayFirstDates.length;
  return isMonthFirst ? 'monthFirst' : 'dayFirst';
}
