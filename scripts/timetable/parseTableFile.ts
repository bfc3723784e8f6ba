import { isUtf8 } from 'node:buffer';

import { parse } from 'csv-parse/sync';

import { createRecord } from '@/lib/collections';
import { InputError } from '@/lib/InputError';
import type { AsrFactor } from '@/lib/prayer/altitudeCrossings';
import {
  OBLIGATORY_PRAYERS,
  type ObligatoryPrayer,
  PRAYER_KEYS,
  type PrayerKey,
} from '@/lib/prayer/prayerKeys';

import { type ColumnLayout, createHeaderParser } from './createHeaderParser';

export interface TableCell {
  /** The header's text. */
  column: string;
  text: string;
}

export interface TableRow {
  filePath: string;
  lineNumber: number;
  date: TableCell;
  starts: Record<PrayerKey, TableCell>;
  iqamas: Record<ObligatoryPrayer, TableCell | undefined>;
}

interface CsvRecord {
  lineNumber: number;
  cells: string[];
}

interface Header {
  layout: ColumnLayout;
  names: string[];
}

const DELIMITERS = [',', ';', '\t'];
const EMPTY_ROW_PATTERN = /^[,;\t ]+$/gm;
const MAX_HEADER_ROW = 1000;

export function isBlankCell({ text }: TableCell): boolean {
  return /^[-–:]*$/.test(text);
}

/** After a syntax error, records holds those before it. */
function parseCsv(
  text: string,
  delimiter: string,
  maxRecordCount?: number,
): { records: CsvRecord[]; errorLineNumber?: number } {
  const records: CsvRecord[] = [];
  let parsedLineCount = 0;
  try {
    parse(text, {
      delimiter,
      to: maxRecordCount,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      on_record: (cells, { lines }) => {
        const lineBreakCount = cells.join('').split('\n').length - 1;
        records.push({
          lineNumber: lines - lineBreakCount,
          cells: cells.map((cell) => cell.trim()),
        });
        parsedLineCount = lines;
        return null;
      },
    });
    return { records };
  } catch {
    const lineIndex = text
      .split('\n')
      .findIndex((line, index) => index >= parsedLineCount && line !== '');
    return { records, errorLineNumber: lineIndex + 1 };
  }
}

function createRow(
  filePath: string,
  { layout, names }: Header,
  { lineNumber, cells }: CsvRecord,
): TableRow {
  const getCell = (index: number): TableCell => ({
    column: names[index] ?? '',
    text: cells[index] ?? '',
  });
  return {
    filePath,
    lineNumber,
    date: getCell(layout.date),
    starts: createRecord(PRAYER_KEYS, (prayer) => getCell(layout.starts[prayer])),
    iqamas: createRecord(OBLIGATORY_PRAYERS, (prayer) =>
      layout.iqamas[prayer] === -1 ? undefined : getCell(layout.iqamas[prayer]),
    ),
  };
}

/** Returns the rows that have times. A header may be repeated, as above each month. */
export function parseTableFile(filePath: string, bytes: Buffer, asrFactor: AsrFactor): TableRow[] {
  if (!isUtf8(bytes)) {
    throw new InputError(`${filePath}: the file is not UTF-8 text. Save it as "CSV UTF-8".`);
  }
  const text = new TextDecoder()
    .decode(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(EMPTY_ROW_PATTERN, '');
  const parseHeader = createHeaderParser(filePath, asrFactor);

  const delimiter = DELIMITERS.find((candidate) =>
    parseCsv(text, candidate, MAX_HEADER_ROW).records.some(({ cells }) => parseHeader(cells)),
  );
  if (delimiter === undefined) {
    throw new InputError(
      `${filePath}: no header row among the first ${MAX_HEADER_ROW} rows names a date or day column and all six times, as in "Date,Fajr,Sunrise,Dhuhr,Asr,Maghrib,Isha". Cells must be separated by commas, semicolons or tabs.`,
    );
  }
  const { records, errorLineNumber } = parseCsv(text, delimiter);
  if (errorLineNumber !== undefined) {
    throw new InputError(`${filePath} line ${errorLineNumber}: a quotation mark is not closed`);
  }

  const rows: TableRow[] = [];
  let header: Header | undefined;
  for (const record of records.filter(({ cells }) => cells.filter(Boolean).length > 1)) {
    const layout = parseHeader(record.cells);
    if (layout) header = { layout, names: record.cells };
    else if (header) rows.push(createRow(filePath, header, record));
  }
  const rowsWithTimes = rows.filter(({ starts }) => !Object.values(starts).every(isBlankCell));
  if (rowsWithTimes.length === 0) {
    throw new InputError(`${filePath}: no row below the header has times`);
  }
  return rowsWithTimes;
}
