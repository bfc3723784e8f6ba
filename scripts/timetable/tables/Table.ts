import type { Header } from './parseHeader';
import type { Row, Sheet } from '../sheets/Sheet';

export interface Column {
  /** 0 for column A. */
  index: number;
  header: Header;
  /** header without an upper cell that spans it from the left. */
  ownHeader: Header;
  /** The cells of the data rows that are not blank. */
  values: string[];
}

/** The data rows of a sheet that share one header. */
export interface Table {
  sheet: Sheet;
  columns: Column[];
  rows: [Row, ...Row[]];
}

export function getCell(row: Row, column: Column): string {
  return row.cells[column.index] ?? '';
}
