import { createRange } from '@/lib/collections';

import { parseHeader } from './parseHeader';
import type { Column } from './Table';
import { isBlankText } from '../cells/parseTimeText';
import type { Row } from '../sheets/Sheet';

// An upper cell is copied to every column that it spans, so its length must be bounded.
const MAX_HEADER_CELL_LENGTH = 200;

function getHeaderCell(row: Row | undefined, columnIndex: number): string {
  return row?.cells[columnIndex]?.slice(0, MAX_HEADER_CELL_LENGTH) ?? '';
}

/** "Fajr" spans "Begins" and "Iqama", but not "Sunrise". */
function canSpan(upperText: string, lowerText: string): boolean {
  if (!upperText || !lowerText) return false;
  const upperTime = parseHeader(upperText).name?.time;
  const lowerTime = parseHeader(lowerText).name?.time;
  return !upperTime || !lowerTime || upperTime === lowerTime;
}

/** Joins the last two of headerRows. An empty upper cell continues the one on its left. */
function createEmptyColumns(headerRows: Row[], columnCount: number): Column[] {
  const columns: Column[] = [];
  let upperText = '';
  for (const index of createRange(columnCount)) {
    const ownUpperText = getHeaderCell(headerRows.at(-2), index);
    const lowerText = getHeaderCell(headerRows.at(-1), index);
    const isSpanned = !ownUpperText && canSpan(upperText, lowerText);
    if (!isSpanned) upperText = ownUpperText;

    const ownHeader = parseHeader(`${ownUpperText} ${lowerText}`.trim());
    const header = isSpanned ? parseHeader(`${upperText} ${lowerText}`) : ownHeader;
    columns.push({ index, header, ownHeader, values: [] });
  }
  return columns;
}

export function createColumns(headerRows: Row[], dataRows: Row[]): Column[] {
  let columnCount = 0;
  for (const { cells } of [...headerRows, ...dataRows]) {
    columnCount = Math.max(columnCount, cells.findLastIndex(Boolean) + 1);
  }
  const columns = createEmptyColumns(headerRows, columnCount);
  for (const { cells } of dataRows) {
    cells.forEach((cell, columnIndex) => {
      if (!isBlankText(cell)) columns[columnIndex]?.values.push(cell);
    });
  }
  return columns;
}
