import { CsvError, parse } from 'csv-parse/sync';

import { InputError } from '@/lib/InputError';

import { createRow, type Row, type Sheet } from './Sheet';
import { countEmbeddedTimes, MIN_TIMES_PER_DAY } from '../cells/parseTimeText';

const DELIMITERS = [',', ';', '\t'];
const EMPTY_ROW_PATTERN = /^[,;\s]+$/;
const SAMPLE_LINE_COUNT = 100;
// A century has 36,525 days. csv-parse is slow on lines that differ in their number of cells.
const MAX_LINE_COUNT = 200_000;

/** Returns the delimiter that puts the most times into cells of their own. */
function selectDelimiter(lines: string[]): string | undefined {
  const sampleLines = lines
    .filter((line) => countEmbeddedTimes(line) > 1)
    .slice(0, SAMPLE_LINE_COUNT);
  const cellCounts = DELIMITERS.map(
    (delimiter) =>
      sampleLines
        .flatMap((line) => line.split(delimiter))
        .filter((cell) => countEmbeddedTimes(cell) === 1).length,
  );
  return DELIMITERS[cellCounts.indexOf(Math.max(...cellCounts))];
}

/** A line that has only delimiters is returned as an empty one. */
function splitLines(filePath: string, text: string): string[] {
  const lines = text.split(/\r\n?|\n/).map((line) => line.replace(EMPTY_ROW_PATTERN, ''));
  const lineCount = lines.filter(Boolean).length;
  if (lineCount > MAX_LINE_COUNT) {
    throw new InputError(
      `${filePath}: it has ${lineCount} lines, and the limit is ${MAX_LINE_COUNT}.`,
    );
  }
  return lines;
}

/** Ditto marks at the end of one line and the start of the next would make one row of two days. */
function checkRowLines(filePath: string, lineNumber: number, rowLines: string[]): void {
  const dayLines = rowLines.filter((line) => countEmbeddedTimes(line) >= MIN_TIMES_PER_DAY);
  if (dayLines.length <= 1) return;
  throw new InputError(
    `${filePath} line ${lineNumber}: a quotation mark (") joins ${dayLines.length} lines with times into one row. If it is a ditto mark, write the value instead.`,
  );
}

export function parseDelimitedText(filePath: string, text: string): Sheet {
  const lines = splitLines(filePath, text);
  const rows: Row[] = [];
  let parsedLineCount = 0;

  function getNextLineNumber(): number {
    let lineIndex = parsedLineCount;
    while (lines[lineIndex] === '') lineIndex += 1;
    return lineIndex + 1;
  }

  try {
    parse(lines.join('\n'), {
      delimiter: selectDelimiter(lines),
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record: (cells, context) => {
        const lineNumber = getNextLineNumber();
        checkRowLines(filePath, lineNumber, lines.slice(lineNumber - 1, context.lines));
        rows.push(createRow(lineNumber, cells));
        parsedLineCount = context.lines;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(
      `${filePath} line ${getNextLineNumber()}: a quotation mark (") is not closed.`,
    );
  }
  return { filePath, rows };
}
