import path from 'node:path';

import { isMonthName } from '../cells/calendarNames';
import { parseDayText, parseMonthText } from '../cells/parseDateText';
import { formatColumnName } from '../messageParts';
import { createColumnError } from './createColumnError';
import type { Row } from '../sheets/Sheet';
import { type Column, getCell, type Table } from '../tables/Table';

export interface MonthSource {
  /** Names the source in the report. */
  description: string;
  /** Absent if all rows have the month of a header or a name. */
  column?: Column;
  /** null for an unreadable cell of column. */
  monthsByRow: Map<Row, number | null>;
}

const MIN_DAYS_PER_MONTH = 28;

function findMonthColumn(table: Table, columns: Column[]): Column | undefined {
  const [firstRow] = table.rows;
  const candidates = columns.filter(
    (column) =>
      column.values.length > 0 &&
      (column.header.terms.has('month') ||
        (!column.header.terms.has('day') && column.values.every(isMonthName))),
  );
  return candidates.find((column) => parseMonthText(getCell(firstRow, column))) ?? candidates[0];
}

/** An empty cell has the month above it, as in a merged cell. */
function parseMonthColumn(table: Table, column: Column): MonthSource {
  const monthsByRow: MonthSource['monthsByRow'] = new Map();
  let month: number | null = null;
  for (const row of table.rows) {
    const text = getCell(row, column);
    if (text) month = parseMonthText(text);
    monthsByRow.set(row, month);
  }
  return { description: formatColumnName(column), column, monthsByRow };
}

/** True for consecutive days such as 27, 28, 1, 2. */
function spansTwoMonths(dayColumn: Column): boolean {
  const days = dayColumn.values.map((value) => parseDayText(value) ?? 0);
  const restartIndex = days.indexOf(1);
  const [firstDay = 0] = days;
  return (
    firstDay + restartIndex > MIN_DAYS_PER_MONTH &&
    days.every(
      (day, index) => day === (index < restartIndex ? firstDay + index : 1 + index - restartIndex),
    )
  );
}

/** Returns the months of the days in dayColumn. gregorianColumns may hold a month column. */
export function selectMonthSource(
  table: Table,
  dayColumn: Column,
  gregorianColumns: Column[],
): MonthSource {
  const otherColumns = gregorianColumns.filter((column) => column !== dayColumn);
  const monthColumn = findMonthColumn(table, otherColumns);
  if (monthColumn) return parseMonthColumn(table, monthColumn);

  if (spansTwoMonths(dayColumn)) {
    throw createColumnError(table, [
      `The days in ${formatColumnName(dayColumn)} continue into a second month. Add a column "Month", or write whole dates.`,
    ]);
  }
  const names = [
    { description: "the day column's header", text: dayColumn.header.words.join(' ') },
    { description: 'the sheet name', text: table.sheet.name ?? '' },
    { description: 'the file name', text: path.parse(table.sheet.filePath).name },
  ];
  for (const { description, text } of names) {
    const month = parseMonthText(text);
    if (month) return { description, monthsByRow: new Map(table.rows.map((row) => [row, month])) };
  }
  throw createColumnError(table, [
    `The days in ${formatColumnName(dayColumn)} have no month. Add a column "Month", or name the sheet or the file after one month, as in 02.csv.`,
  ]);
}
