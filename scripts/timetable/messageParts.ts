import { formatColumnLetter } from './columns/columnLetters';
import type { Row, Sheet } from './sheets/Sheet';
import type { Column } from './tables/Table';

const MAX_QUOTED_LENGTH = 60;
const REPORT_LABEL_WIDTH = 20;

export function quoteText(text: string): string {
  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text,
  );
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatReportLine(label: string, text: string): string {
  return `  ${label.padEnd(REPORT_LABEL_WIDTH)}${text}`;
}

export function formatSheetName({ filePath, name }: Sheet): string {
  return name === undefined ? filePath : `${filePath} sheet ${quoteText(name)}`;
}

export function formatRowPosition(sheet: Sheet, row: Row): string {
  return `${formatSheetName(sheet)} line ${row.lineNumber}`;
}

export function formatColumnName({ index, header }: Column): string {
  const letter = formatColumnLetter(index);
  return header.text ? `column ${letter} ${quoteText(header.text)}` : `column ${letter}`;
}
