import { formatAmbiguity, formatColumnChoices } from './columnCandidates';
import { createColumnError } from './createColumnError';
import { type MonthSource, selectMonthSource } from './selectMonthSource';
import { listNamedMonths } from '../cells/calendarNames';
import { FIRST_YEAR, LAST_YEAR, parseDateText, parseDayText } from '../cells/parseDateText';
import { isTimeText } from '../cells/parseTimeText';
import { listNumbers } from '../cells/tokens';
import type { Column, Table } from '../tables/Table';

export interface DateSource {
  /** It holds dates or, if monthSource is set, days of the month. */
  column: Column;
  monthSource?: MonthSource;
}

const FIRST_HIJRI_YEAR = 1400;
const LAST_HIJRI_YEAR = 1599;

/** Half of the rows suffice, so a mistyped cell is reported as an invalid row. */
function hasMostly(table: Table, column: Column, isMatch: (value: string) => unknown): boolean {
  return column.values.filter((value) => isMatch(value)).length >= table.rows.length / 2;
}

function hasYear(text: string, firstYear: number, lastYear: number): boolean {
  return listNumbers(text).some((number) => number >= firstYear && number <= lastYear);
}

function isHijriColumn(table: Table, column: Column): boolean {
  return (
    column.header.terms.has('hijri') ||
    hasMostly(table, column, (value) => hasYear(value, FIRST_HIJRI_YEAR, LAST_HIJRI_YEAR))
  );
}

/** "01.02" is a date or a time. Dates differ in the first number, where times have the hour. */
function isTimeColumn(table: Table, column: Column): boolean {
  if (!hasMostly(table, column, isTimeText)) return false;
  const [first, second] = column.values.slice(0, 2).map((value) => parseDateText(value));
  const areConsecutiveDays = first && second?.month === first.month && second.day === first.day + 1;
  return !(areConsecutiveDays || (first && column.header.terms.has('date')));
}

/** True for dates in an unknown form. They are rejected, since a day column may count Ramadan. */
function hasUnreadableDates(table: Table, column: Column): boolean {
  return hasMostly(table, column, (value) => {
    const numberCount = listNumbers(value).length;
    return column.header.terms.has('date')
      ? numberCount > 0 && !parseDayText(value)
      : numberCount > 1 &&
          hasYear(value, FIRST_YEAR, LAST_YEAR) &&
          !column.header.terms.has('month');
  });
}

function hasMonthHeader({ header }: Column): boolean {
  return listNamedMonths(header.words).length > 0;
}

function selectDayColumn(table: Table, columns: Column[]): Column {
  const numberColumns = columns.filter((column) => hasMostly(table, column, parseDayText));
  const candidates = numberColumns.filter(
    (column) =>
      column.header.terms.has('date') || column.header.terms.has('day') || hasMonthHeader(column),
  );
  if (candidates.length > 1) throw createColumnError(table, formatAmbiguity('date', candidates));

  const [column] = candidates;
  if (column && (!column.header.terms.has('ramadan') || hasMonthHeader(column))) return column;
  throw createColumnError(table, [
    'No column holds Gregorian dates such as 2027-02-01, or days of the month under a header such as "Day". Select it with --column date=LETTER.',
    ...formatColumnChoices('date', numberColumns),
  ]);
}

/** optionColumn is that of --column date. */
export function selectDateSource(table: Table, optionColumn: Column | undefined): DateSource {
  const columns = table.columns.filter(
    (column) => !isTimeColumn(table, column) && !isHijriColumn(table, column),
  );
  const column =
    optionColumn ??
    columns.find((candidate) => hasMostly(table, candidate, parseDateText)) ??
    columns.find((candidate) => hasUnreadableDates(table, candidate)) ??
    selectDayColumn(table, columns);

  const isDayColumn =
    !hasMostly(table, column, parseDateText) && hasMostly(table, column, parseDayText);
  return isDayColumn
    ? { column, monthSource: selectMonthSource(table, column, columns) }
    : { column };
}
