import { InvalidArgumentError } from 'commander';

import type { ImportOptions } from '../ImportOptions';
import { COLUMN_KEYS, type ColumnMap } from './columnKeys';
import { formatColumnLetter, parseColumnLetter } from './columnLetters';
import { createColumnError } from './createColumnError';
import type { Table } from '../tables/Table';

const COLUMN_OPTION_PATTERN = /^(?<name>\w+)=(?<letter>[a-z]{1,3})$/;

/** Adds one --column KEY=LETTER to the earlier ones. */
export function parseColumnOption(
  text: string,
  earlierIndices: ImportOptions['column'] = {},
): ImportOptions['column'] {
  const { name, letter } = COLUMN_OPTION_PATTERN.exec(text.toLowerCase())?.groups ?? {};
  const key = COLUMN_KEYS.find((columnKey) => columnKey === name);
  if (!key || !letter) {
    throw new InvalidArgumentError(
      `Expected KEY=LETTER, such as fajr=C. The keys are ${COLUMN_KEYS.join(', ')}.`,
    );
  }
  if (key in earlierIndices) throw new InvalidArgumentError(`${key} already has a column.`);
  return { ...earlierIndices, [key]: parseColumnLetter(letter) };
}

/** Returns the columns that --column selects. */
export function mapOptionColumns(table: Table, options: ImportOptions): ColumnMap {
  const columns: ColumnMap = {};
  for (const key of COLUMN_KEYS) {
    const index = options.column?.[key];
    if (index === undefined) continue;
    if (index >= table.columns.length) {
      throw createColumnError(table, [
        `--column ${key}=${formatColumnLetter(index)} is beyond the last column, ${formatColumnLetter(table.columns.length - 1)}.`,
      ]);
    }
    columns[key] = table.columns[index];
  }
  return columns;
}
