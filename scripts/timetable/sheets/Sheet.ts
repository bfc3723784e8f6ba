export interface Row {
  /** 1-based: the line of a text file on which the row starts, or the row number of a workbook. */
  lineNumber: number;
  cells: string[];
}

/** A text file, or one sheet of a workbook. */
export interface Sheet {
  filePath: string;
  /** Absent for a text file. */
  name?: string;
  rows: Row[];
}

export interface InputFile {
  filePath: string;
  sheets: Sheet[];
}

/** Removes invisible characters, and reduces line breaks and other spacing to single spaces. */
function normalizeCell(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function createRow(lineNumber: number, texts: string[]): Row {
  return { lineNumber, cells: texts.map((text) => text && normalizeCell(text)) };
}
