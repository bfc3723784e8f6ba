import { parseDateText } from '../cells/parseDateText';
import { countEmbeddedTimes, isTimeText } from '../cells/parseTimeText';
import { formatColumnName, quoteText } from '../messageParts';
import type { ColumnKey, ColumnMap } from './columnKeys';
import { formatColumnLetter } from './columnLetters';
import type { Column, Table } from '../tables/Table';

// A number without a sign or a unit may be anything, such as a Hijri day.
const EXPLICIT_DELAY_PATTERN = /^\+ ?\d|^\d+ ?min/i;

function hasTime(text: string): boolean {
  if (isTimeText(text) || EXPLICIT_DELAY_PATTERN.test(text)) return true;
  return countEmbeddedTimes(text) > 0 && !parseDateText(text);
}

/** Under an iqama marker any value counts, since it may give minutes. */
export function hasTimes({ header, values }: Column): boolean {
  return header.terms.has('iqama') ? values.length > 0 : values.some(hasTime);
}

export function listUnusedColumns(table: Table, columns: ColumnMap): Column[] {
  const usedColumns = Object.values(columns);
  return table.columns.filter((column) => !usedColumns.includes(column));
}

/** A notes column may have a prayer's name from the upper header cell on its left. */
export function preferColumnsWithTimes(candidates: Column[]): Column[] {
  return candidates.some(hasTimes) ? candidates.filter(hasTimes) : candidates;
}

/** Returns one indented line for each column, with the argument that selects it. */
export function formatColumnChoices(key: ColumnKey | 'KEY', columns: Column[]): string[] {
  return columns.map(
    (column) =>
      `  --column ${key}=${formatColumnLetter(column.index)} for ${formatColumnName(column)}, which starts with ${quoteText(column.values[0] ?? '')}`,
  );
}

/** Returns the lines of an error message, and none unless there are several candidates. */
export function formatAmbiguity(key: ColumnKey, candidates: Column[]): string[] {
  if (candidates.length <= 1) return [];
  return [`Several columns may be ${key}. Select one:`, ...formatColumnChoices(key, candidates)];
}
