import type { CalculationConfig } from '@/lib/prayer/PrayerConfig';
import { getDstOffsetMinutes } from '@/lib/time/timezone';

import type { ColumnMap } from './columns/columnKeys';
import { mapOptionColumns } from './columns/columnOption';
import { mapCongregationColumns } from './columns/mapCongregationColumns';
import { mapStartColumns } from './columns/mapStartColumns';
import type { ImportOptions } from './ImportOptions';
import { formatRowPosition } from './messageParts';
import type { RowValidator } from './rows/createRowValidator';
import type { DatedRow } from './rows/DatedRow';
import { listUnusedJumaWarnings } from './rows/listUnusedJumaWarnings';
import { type DateFormat, parseRowDate } from './rows/parseRowDate';
import { type ParsedRow, parseRowTimes } from './rows/parseRowTimes';
import { RowError } from './rows/RowError';
import type { Table } from './tables/Table';

export interface ImportContext {
  config: CalculationConfig;
  options: ImportOptions;
  validateRow: RowValidator;
  onRowError: (error: RowError) => void;
}

export interface ImportedTable {
  table: Table;
  dateFormat: DateFormat;
  validRows: ParsedRow[];
  warnings: string[];
}

/** Maps the time columns by the first row that has a date, then parses and validates each row. */
export function importTable(
  table: Table,
  dateFormat: DateFormat,
  { config, options, validateRow, onRowError }: ImportContext,
): ImportedTable {
  function mapColumns(firstRow: DatedRow): ColumnMap {
    const givenColumns = { ...mapOptionColumns(table, options), date: dateFormat.column };
    return mapCongregationColumns(table, mapStartColumns(firstRow, givenColumns, config));
  }

  const validRows: ParsedRow[] = [];
  const leapDayWarnings: string[] = [];
  let columns: ColumnMap | undefined;
  for (const row of table.rows) {
    try {
      const date = parseRowDate(table, row, dateFormat, options.year);
      if (!date) {
        leapDayWarnings.push(
          `Warning: ${formatRowPosition(table.sheet, row)} is not imported, because ${options.year} has no 29 February.`,
        );
        continue;
      }
      const shiftMinutes = options.standardTime ? getDstOffsetMinutes(date, config.timezone) : 0;
      const datedRow = { table, row, date, shiftMinutes };
      columns ??= mapColumns(datedRow);
      const parsedRow = parseRowTimes(datedRow, columns, config);
      validateRow(parsedRow);
      validRows.push(parsedRow);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      onRowError(error);
    }
  }
  const warnings = [...leapDayWarnings, ...listUnusedJumaWarnings(validRows)];
  return { table, dateFormat, validRows, warnings };
}
