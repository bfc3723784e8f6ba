import { InputError } from '@/lib/InputError';

import { parseDateText } from '../cells/parseDateText';
import { countEmbeddedTimes, isTimeText, MIN_TIMES_PER_DAY } from '../cells/parseTimeText';
import { formatRowPosition, quoteText } from '../messageParts';
import { createColumns } from './createColumns';
import { parseHeader } from './parseHeader';
import type { Table } from './Table';
import type { Row, Sheet } from '../sheets/Sheet';

// Fewer than a day has, so that a row with a mistyped time is rejected and not skipped.
export const MIN_DATA_ROW_TIMES = 3;
const MIN_HEADER_WORDS = 2;

function isDataRow({ cells }: Row): boolean {
  return cells.filter(isTimeText).length >= MIN_DATA_ROW_TIMES;
}

/** True for a row such as "2027-02-03,closed,closed". */
function isDateWithoutTimes({ cells }: Row, areTimeColumns: boolean[]): boolean {
  const hasDate = cells.some((cell, index) => !areTimeColumns[index] && parseDateText(cell));
  return hasDate && cells.filter((cell) => parseHeader(cell).name).length < MIN_HEADER_WORDS;
}

function isHeaderRow(row: Row, areTimeColumns: boolean[]): boolean {
  const wordCells = row.cells.filter(
    (cell, index) => areTimeColumns[index] && /[\p{L}\uFFFD]/u.test(cell) && !isTimeText(cell),
  );
  return wordCells.length >= MIN_HEADER_WORDS && !isDateWithoutTimes(row, areTimeColumns);
}

function listHeaderRows(precedingRows: Row[], dataRow: Row): Row[] {
  if (precedingRows.length === 0) return [];
  const areTimeColumns = dataRow.cells.map(isTimeText);
  return precedingRows.filter((row) => isHeaderRow(row, areTimeColumns));
}

/** True for a Juma cell as timetable:print writes it, which may have any number of times. */
function isSittingList(cell: string): boolean {
  return cell.split('/').every(isTimeText);
}

/** Throws an InputError if one of texts holds a whole day, which the import would lose. */
function checkEmbeddedTimes(sheet: Sheet, row: Row, texts: string[]): void {
  const text = texts.find((candidate) => countEmbeddedTimes(candidate) >= MIN_TIMES_PER_DAY);
  if (text === undefined) return;
  throw new InputError(
    `${formatRowPosition(sheet, row)}: ${quoteText(text)} holds ${countEmbeddedTimes(text)} times that are not in cells of their own. Likely cause: a line with another delimiter, or one in quotation marks.`,
  );
}

/** Returns the data rows of sheet, as one table for each header. */
export function findTables(sheet: Sheet): Table[] {
  const sections: { headerRows: Row[]; rows: Table['rows'] }[] = [];
  let precedingRows: Row[] = [];
  for (const row of sheet.rows) {
    if (!isDataRow(row)) {
      checkEmbeddedTimes(sheet, row, [row.cells.join(' ')]);
      precedingRows.push(row);
      continue;
    }
    checkEmbeddedTimes(
      sheet,
      row,
      row.cells.filter((cell) => !isSittingList(cell)),
    );
    const headerRows = listHeaderRows(precedingRows, row);
    const currentSection = sections.at(-1);
    if (currentSection && headerRows.length === 0) currentSection.rows.push(row);
    else sections.push({ headerRows, rows: [row] });
    precedingRows = [];
  }
  return sections.map(({ headerRows, rows }) => ({
    sheet,
    columns: createColumns(headerRows, rows),
    rows,
  }));
}

/** Returns a warning for each row outside the tables that has a time, or numbers such as 0550. */
export function listSkippedRowWarnings(sheet: Sheet): string[] {
  return sheet.rows
    .filter((row) => !isDataRow(row))
    .filter(
      ({ cells }) =>
        cells.some((cell) => countEmbeddedTimes(cell) > 0 && !parseDateText(cell)) ||
        cells.filter((cell) => /^\p{Nd}/u.test(cell)).length >= MIN_TIMES_PER_DAY,
    )
    .map(
      (row) =>
        `Warning: ${formatRowPosition(sheet, row)} is not imported, because it has fewer than ${MIN_DATA_ROW_TIMES} times: ${quoteText(row.cells.filter(Boolean).join(' '))}.`,
    );
}
