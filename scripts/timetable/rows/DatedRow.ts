import type { PrayerKey } from '@/lib/prayer/prayerKeys';
import { type ClockTime, formatClockTime } from '@/lib/time/clockTime';
import type { IsoDate } from '@/lib/time/isoDate';

import { parseTimeText } from '../cells/parseTimeText';
import type { Row } from '../sheets/Sheet';
import { type Column, getCell, type Table } from '../tables/Table';

export interface DatedRow {
  table: Table;
  row: Row;
  date: IsoDate;
  /** What --standard-time adds to every time of the row. */
  shiftMinutes: number;
}

/** Returns the local clock time of the cell, or null if it is not one time. */
export function parseTimeCell(
  { row, shiftMinutes }: DatedRow,
  column: Column,
  prayer: PrayerKey,
): ClockTime | null {
  const minutes = parseTimeText(getCell(row, column), prayer);
  return minutes === null ? null : formatClockTime(minutes + shiftMinutes);
}
