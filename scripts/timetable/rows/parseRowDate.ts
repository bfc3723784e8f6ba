import { formatIsoDate, type IsoDate, isValidDate } from '@/lib/time/isoDate';

import { RowError } from './RowError';
import {
  type DateFields,
  type DateOrder,
  FIRST_YEAR,
  LAST_YEAR,
  parseDateText,
  parseDayText,
} from '../cells/parseDateText';
import type { DateSource } from '../columns/selectDateSource';
import type { Row } from '../sheets/Sheet';
import { getCell, type Table } from '../tables/Table';

export interface DateFormat extends DateSource {
  order: DateOrder;
}

const LEAP_DAY = { month: 2, day: 29 };

function parseDateFields(table: Table, row: Row, format: DateFormat): DateFields | null {
  const { column, monthSource, order } = format;
  if (!monthSource) return parseDateText(getCell(row, column), order);

  const month = monthSource.monthsByRow.get(row);
  if (!month) throw new RowError({ table, row }, monthSource.column, 'is not a Gregorian month');
  const day = parseDayText(getCell(row, column));
  return day ? { month, day } : null;
}

/** Returns null for a 29 February without a year, if defaultYear is a common year. */
export function parseRowDate(
  table: Table,
  row: Row,
  format: DateFormat,
  defaultYear: number | undefined,
): IsoDate | null {
  const createError = (problem: string): RowError =>
    new RowError({ table, row }, format.column, problem);

  const fields = parseDateFields(table, row, format);
  if (!fields) throw createError('is not a date such as 2027-02-01, 1.2.2027 or 1 Feb 2027');
  const { year = defaultYear, month, day } = fields;
  if (year === undefined) throw createError('has no year, so --year is required');
  if (year < FIRST_YEAR || year > LAST_YEAR) {
    throw createError(`is not in the years ${FIRST_YEAR} to ${LAST_YEAR}`);
  }

  const date = formatIsoDate({ year, month, day });
  if (isValidDate({ year, month, day })) return date;
  if (fields.year === undefined && month === LEAP_DAY.month && day === LEAP_DAY.day) return null;
  throw createError(`gives ${date}, which is not a valid date`);
}
