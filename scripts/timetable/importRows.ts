import { InputError } from '@/lib/InputError';
import { OBLIGATORY_PRAYERS, PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import type { ZonedCoordinates } from '@/lib/prayer/solarDay';
import type { TimetableDay } from '@/lib/prayer/timetable';
import type { IsoDate } from '@/lib/time/isoDate';

import type { TableCell, TableRow } from './parseTableFile';
import {
  createCellError,
  formatRowPosition,
  type ImportOptions,
  parseRowDate,
  parseRowTimes,
} from './parseTableRow';

export type TimetableDays = Record<IsoDate, TimetableDay>;

function findDifferingCell(
  row: TableRow,
  day: TimetableDay,
  otherDay: TimetableDay,
): TableCell | undefined {
  const startPrayer = PRAYER_KEYS.find((prayer) => day[prayer] !== otherDay[prayer]);
  if (startPrayer) return row.starts[startPrayer];
  const iqamaPrayer = OBLIGATORY_PRAYERS.find(
    (prayer) => (day.iqama?.[prayer] ?? null) !== (otherDay.iqama?.[prayer] ?? null),
  );
  return iqamaPrayer && (row.iqamas[iqamaPrayer] ?? { column: `${iqamaPrayer} iqama`, text: '' });
}

function parseRows(
  rows: TableRow[],
  location: ZonedCoordinates,
  options: ImportOptions,
): TimetableDays {
  const entries = new Map<IsoDate, { row: TableRow; day: TimetableDay }>();
  for (const row of rows) {
    const date = parseRowDate(row, options.year);
    if (date === null) continue;

    const day = parseRowTimes(row, date, location, options);
    const earlier = entries.get(date) ?? { row, day };
    const differingCell = findDifferingCell(row, day, earlier.day);
    if (differingCell) {
      throw createCellError(
        row,
        date,
        differingCell,
        `conflicts with ${formatRowPosition(earlier.row)}, which has the same date`,
      );
    }
    entries.set(date, earlier);
  }
  return Object.fromEntries([...entries].map(([date, { day }]) => [date, day]));
}

function areRowsValid(
  rows: TableRow[],
  location: ZonedCoordinates,
  options: ImportOptions,
): boolean {
  try {
    parseRows(rows, location, options);
    return true;
  } catch {
    return false;
  }
}

/** Throws an InputError for the first invalid row. */
export function importRows(
  rows: TableRow[],
  location: ZonedCoordinates,
  options: ImportOptions,
): TimetableDays {
  try {
    return parseRows(rows, location, options);
  } catch (error) {
    const standardTime = !options.standardTime;
    if (error instanceof InputError && areRowsValid(rows, location, { ...options, standardTime })) {
      throw new InputError(
        `${error.message}\nEvery row is valid ${standardTime ? 'with' : 'without'} --standard-time.`,
      );
    }
    throw error;
  }
}
