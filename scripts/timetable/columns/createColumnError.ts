import { InputError } from '@/lib/InputError';

import { formatRowPosition } from '../messageParts';
import type { Table } from '../tables/Table';

/** The position of the first row tells the tables of one sheet apart. */
export function createColumnError(table: Table, messageLines: string[]): InputError {
  return new InputError(
    `${formatRowPosition(table.sheet, table.rows[0])}: ${messageLines.join('\n')}`,
  );
}
