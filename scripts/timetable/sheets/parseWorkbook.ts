import readWorkbook from 'read-excel-file/node';

import { InputError } from '@/lib/InputError';
import { DAY_MS, SECOND_MS } from '@/lib/time/durations';
import { convertFromEpochDay } from '@/lib/time/isoDate';

import { checkWorkbookSize } from './checkWorkbookSize';
import { createRow, type Row, type Sheet } from './Sheet';

const DOTTED_TIME_PATTERN = /^[1-9]\d?\.\d\d?$/;
const DOTTED_TIME_DECIMALS = 2;
// With more decimals than a time has, the day fraction 0.25 is not read as 00:25.
const FRACTION_DECIMALS = 4;

/** A time cell is a Date in 1899 or 1904, unless a formula has added it to a date. */
function formatDateCell(value: Date): string {
  // 06:40 is stored as a fraction of a day, and may arrive as 06:39:59.999.
  const epochMs = Math.round(value.getTime() / SECOND_MS) * SECOND_MS;
  const isDate = epochMs > 0 && epochMs % DAY_MS === 0;
  return isDate
    ? convertFromEpochDay(epochMs / DAY_MS)
    : new Date(epochMs).toISOString().replace(/^.*T|\.000Z$/g, '');
}

function formatNumberCell(value: number, isInDottedTimeColumn: boolean): string {
  const dottedTime = value.toFixed(DOTTED_TIME_DECIMALS);
  if (isInDottedTimeColumn && Number(dottedTime) === value) return dottedTime;
  return Number.isInteger(value) ? String(value) : value.toFixed(FRACTION_DECIMALS);
}

/** Times typed as 5.10 and 18.00 are stored as the numbers 5.1 and 18. */
function listDottedTimeColumns(values: unknown[][]): Set<number> {
  const columnIndices = new Set<number>();
  for (const rowValues of values) {
    rowValues.forEach((value, columnIndex) => {
      const isDottedTime = typeof value === 'number' && DOTTED_TIME_PATTERN.test(String(value));
      if (isDottedTime) columnIndices.add(columnIndex);
    });
  }
  return columnIndices;
}

function createRows(values: unknown[][]): Row[] {
  const dottedTimeColumns = listDottedTimeColumns(values);

  function formatCell(value: unknown, columnIndex: number): string {
    if (value instanceof Date) return formatDateCell(value);
    return typeof value === 'number'
      ? formatNumberCell(value, dottedTimeColumns.has(columnIndex))
      : String(value ?? '');
  }

  return values.map((rowValues, rowIndex) => createRow(rowIndex + 1, rowValues.map(formatCell)));
}

/** Returns every sheet, with date and time cells as text such as 2027-02-01 and 01:47:00. */
export async function parseWorkbook(filePath: string, bytes: Buffer): Promise<Sheet[]> {
  try {
    checkWorkbookSize(bytes);
    const sheets = await readWorkbook(bytes);
    return sheets.map(({ sheet, data }) => ({ filePath, name: sheet, rows: createRows(data) }));
  } catch (error) {
    throw new InputError(
      `${filePath}: cannot read the file as an .xlsx workbook: ${(error as Error).message}.`,
    );
  }
}
