import { isFridayDate } from '@/lib/time/isoDate';

import { formatColumnName, formatRowPosition, formatSheetName } from '../messageParts';
import { findDhuhrCellSittings, type ParsedRow } from './parseRowTimes';

function listOverriddenSittings(fridayRows: ParsedRow[]): string[] {
  return fridayRows.flatMap((parsedRow) => {
    const { table, row, columns, times } = parsedRow;
    const sittings = findDhuhrCellSittings(parsedRow, columns)?.join('/');
    if (!sittings || sittings === times.juma?.join('/')) return [];
    return `Warning: ${formatRowPosition(table.sheet, row)}: the sittings ${sittings} in the Dhuhr iqama cell are not imported, because the Juma column has other times.`;
  });
}

/** Returns warnings of the Juma times in one table that the import does not use. */
export function listUnusedJumaWarnings(parsedRows: ParsedRow[]): string[] {
  const [firstRow] = parsedRows;
  const jumaColumn = firstRow?.columns.juma;
  if (!jumaColumn || jumaColumn.values.length === 0) return [];

  const fridayRows = parsedRows.filter(({ date }) => isFridayDate(date));
  if (fridayRows.some(({ times }) => times.juma?.length)) return listOverriddenSittings(fridayRows);
  return [
    `Warning: ${formatSheetName(firstRow.table.sheet)}: ${formatColumnName(jumaColumn)} has no time on a Friday, so it is not imported. Check the year.`,
  ];
}
