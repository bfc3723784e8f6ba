import type { ColumnKey } from './columns/columnKeys';

export interface ImportOptions {
  /** The year of dates that have none. */
  year?: number;
  /** True if the table ignores DST. */
  standardTime?: boolean;
  /** The column indices of --column. */
  column?: Partial<Record<ColumnKey, number>>;
}
