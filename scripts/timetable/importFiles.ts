import { InputError } from '@/lib/InputError';
import type { CalculationConfig } from '@/lib/prayer/PrayerConfig';

import { mapOptionColumns } from './columns/columnOption';
import { selectDateSource } from './columns/selectDateSource';
import { formatColumnReport } from './formatColumnReport';
import type { ImportOptions } from './ImportOptions';
import { type ImportContext, type ImportedTable, importTable } from './importTable';
import { createRowValidator } from './rows/createRowValidator';
import type { ParsedRow } from './rows/parseRowTimes';
import { selectDateOrder } from './rows/selectDateOrder';
import type { InputFile } from './sheets/Sheet';
import { findTables, listSkippedRowWarnings, MIN_DATA_ROW_TIMES } from './tables/findTables';

export interface ImportResult {
  rows: ParsedRow[];
  /** The lines that say which columns were used, and what was not imported. */
  report: string[];
}

function importFile({ filePath, sheets }: InputFile, context: ImportContext): ImportedTable[] {
  const { options } = context;
  const tables = sheets.flatMap(findTables).map((table) => ({
    table,
    dateSource: selectDateSource(table, mapOptionColumns(table, options).date),
  }));
  if (tables.length === 0) {
    throw new InputError(
      `${filePath}: no row has ${MIN_DATA_ROW_TIMES} or more times such as 05:13. Expected an .xlsx workbook, or text whose cells are separated by commas, semicolons or tabs.`,
    );
  }
  const dateTexts = tables.flatMap(({ dateSource }) => dateSource.column.values);
  const order = selectDateOrder(dateTexts, options.year);
  return tables.map(({ table, dateSource }) =>
    importTable(table, { ...dateSource, order }, context),
  );
}

function importTables(
  files: InputFile[],
  context: Omit<ImportContext, 'validateRow'>,
): ImportedTable[] {
  const validateRow = createRowValidator(context.config);
  return files.flatMap((file) => importFile(file, { ...context, validateRow }));
}

/** Throws an InputError that names the first invalid row and counts the others. */
function importValidTables(
  files: InputFile[],
  config: CalculationConfig,
  options: ImportOptions,
): ImportedTable[] {
  const messages: string[] = [];
  const tables = importTables(files, {
    config,
    options,
    onRowError: ({ message }) => messages.push(message),
  });
  if (messages.length === 0) return tables;

  const otherCount = messages.length - 1;
  const subject = otherCount === 1 ? '1 more row is' : `${otherCount || 'No'} more rows are`;
  throw new InputError(`${messages[0]}\n${subject} invalid.`);
}

function canImport(files: InputFile[], config: CalculationConfig, options: ImportOptions): boolean {
  try {
    importTables(files, {
      config,
      options,
      onRowError: (error) => {
        throw error;
      },
    });
    return true;
  } catch {
    return false;
  }
}

/**
 * Finds the tables of files, maps their columns, parses their rows and checks them against the
 * solar times. Throws an InputError unless every row is valid.
 */
export function importFiles(
  files: InputFile[],
  config: CalculationConfig,
  options: ImportOptions,
): ImportResult {
  try {
    const tables = importValidTables(files, config, options);
    return {
      rows: tables.flatMap(({ validRows }) => validRows),
      report: [
        ...formatColumnReport(tables),
        ...files.flatMap(({ sheets }) => sheets.flatMap(listSkippedRowWarnings)),
        ...tables.flatMap(({ warnings }) => warnings),
      ],
    };
  } catch (error) {
    const standardTime = !options.standardTime;
    if (error instanceof InputError && canImport(files, config, { ...options, standardTime })) {
      throw new InputError(
        `${error.message}\nEvery row is valid ${standardTime ? 'with' : 'without'} --standard-time.`,
      );
    }
    throw error;
  }
}
