import path from 'node:path';

import { createRecord } from '@/lib/collections';
import { InputError } from '@/lib/InputError';
import { OBLIGATORY_PRAYERS, PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';
import type { ZonedCoordinates } from '@/lib/prayer/solarDay';
import type { TimetableDay } from '@/lib/prayer/timetable';
import { type ClockTime, formatClockTime } from '@/lib/time/clockTime';
import { type DateParts, formatIsoDate, type IsoDate, isValidDate } from '@/lib/time/isoDate';
import { getDstOffsetMinutes } from '@/lib/time/timezone';

import { findSolarViolation } from './findSolarViolation';
import { findNamedMonth, listNumbers, parseDateText } from './parseDateText';
import { isBlankCell, type TableCell, type TableRow } from './parseTableFile';
import { parseTimeText } from './parseTimeText';

export interface ImportOptions {
  /** The year of rows that have only a day number. */
  year?: number;
  standardTime?: boolean;
}

export function formatRowPosition({ filePath, lineNumber }: TableRow): string {
  return `${filePath} line ${lineNumber}`;
}

export function createCellError(
  row: TableRow,
  date: IsoDate | null,
  cell: TableCell,
  problem: string,
): InputError {
  const position = date ? `${formatRowPosition(row)} (${date})` : formatRowPosition(row);
  return new InputError(
    `${position}, column "${cell.column}": ${JSON.stringify(cell.text)} ${problem}.`,
  );
}

function completeDayNumber(row: TableRow, day: number, year: number | undefined): DateParts {
  const fileName = path.basename(row.filePath);
  const monthNumbers = listNumbers(fileName).filter((number) => number <= 12);
  const month =
    findNamedMonth(fileName) ?? (monthNumbers.length === 1 ? monthNumbers[0] : undefined);
  if (month === undefined) {
    throw createCellError(
      row,
      null,
      row.date,
      'has no month, so the file must be named after it, as in 02.csv',
    );
  }
  if (year === undefined) {
    throw createCellError(row, null, row.date, 'has no year, so --year is required');
  }
  return { year, month, day };
}

/** Returns null for 29 February of a table without years, if year is a common year. */
export function parseRowDate(row: TableRow, year: number | undefined): IsoDate | null {
  const [day, ...otherNumbers] = listNumbers(row.date.text);
  const isDayNumber =
    day !== undefined && day <= 31 && otherNumbers.length === 0 && !findNamedMonth(row.date.text);
  const parts = isDayNumber ? completeDayNumber(row, day, year) : parseDateText(row.date.text);

  if (parts && isValidDate(parts) && parts.year >= 2000 && parts.year < 2100) {
    return formatIsoDate(parts);
  }
  if (isDayNumber && parts?.month === 2 && day === 29) return null;
  throw createCellError(
    row,
    null,
    row.date,
    'is not a valid date. Expected an ISO or day-first date, such as 2027-02-01 or 1.2.2027',
  );
}

/** Throws an InputError if a time is unreadable or does not fit the sun at location. */
export function parseRowTimes(
  row: TableRow,
  date: IsoDate,
  location: ZonedCoordinates,
  { standardTime }: ImportOptions,
): TimetableDay {
  const shiftMinutes = standardTime ? getDstOffsetMinutes(date, location.timezone) : 0;

  function parseCell(cell: TableCell, prayer: PrayerKey): ClockTime {
    const minutes = parseTimeText(cell.text, prayer);
    if (minutes === null) throw createCellError(row, date, cell, 'is not a time such as 05:13');
    return formatClockTime(minutes + shiftMinutes);
  }

  const times = createRecord(PRAYER_KEYS, (prayer) => parseCell(row.starts[prayer], prayer));
  const violation = findSolarViolation(location, date, times);
  if (violation) {
    const shiftNote =
      shiftMinutes === 0 ? '' : `is ${times[violation.prayer]} in summer time, but `;
    throw createCellError(row, date, row.starts[violation.prayer], shiftNote + violation.problem);
  }

  if (!Object.values(row.iqamas).some(Boolean)) return times;
  const iqama = createRecord(OBLIGATORY_PRAYERS, (prayer) => {
    const cell = row.iqamas[prayer];
    return cell && (isBlankCell(cell) ? null : parseCell(cell, prayer));
  });
  return { ...times, iqama };
}
