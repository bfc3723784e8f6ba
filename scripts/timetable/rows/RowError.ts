import { InputError } from '@/lib/InputError';
import type { IsoDate } from '@/lib/time/isoDate';

import { formatColumnName, formatRowPosition, quoteText } from '../messageParts';
import type { Row } from '../sheets/Sheet';
import { type Column, getCell, type Table } from '../tables/Table';

/** An error in one row. The import continues after it, in order to count the invalid rows. */
export class RowError extends InputError {
  /** problem continues a sentence whose subject is the cell. Only sunrise may have no column. */
  constructor(
    { table, row, date }: { table: Table; row: Row; date?: IsoDate },
    column: Column | undefined,
    problem: string,
  ) {
    const position = formatRowPosition(table.sheet, row) + (date ? ` (${date})` : '');
    const subject = column
      ? `${formatColumnName(column)}: ${quoteText(getCell(row, column))}`
      : 'without a sunrise column: the calculated sunrise';
    super(`${position}, ${subject} ${problem}.`);
  }
}
