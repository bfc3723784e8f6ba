import type { ZonedCoordinates } from '@/lib/prayer/solarDay';
import type { ClockTime } from '@/lib/time/clockTime';
import type { IsoDate } from '@/lib/time/isoDate';

import { TIME_KEYS, type TimeKey } from '../columns/columnKeys';
import { findSolarViolation } from '../findSolarViolation';
import { formatRowPosition } from '../messageParts';
import type { ParsedRow } from './parseRowTimes';
import { RowError } from './RowError';

/** Throws a RowError if parsedRow violates the solar check or differs from an earlier row. */
export type RowValidator = (parsedRow: ParsedRow) => void;

function formatValue(value: ClockTime | ClockTime[] | null | undefined): string {
  return (Array.isArray(value) ? value.join('/') : value) || 'no time';
}

function checkSolarRanges(parsedRow: ParsedRow, location: ZonedCoordinates): void {
  const { date, times, columns, shiftMinutes } = parsedRow;
  const violation = findSolarViolation(location, date, times);
  if (!violation) return;
  const { prayer, problem } = violation;
  const shiftNote = shiftMinutes === 0 ? '' : `is ${times[prayer]} in summer time, but `;
  throw new RowError(parsedRow, columns[prayer], `${shiftNote}as ${prayer} ${problem}`);
}

function checkConflict(parsedRow: ParsedRow, earlierRow: ParsedRow, key: TimeKey): void {
  const { columns, times } = parsedRow;
  const earlierValue = formatValue(earlierRow.times[key]);
  if (formatValue(times[key]) === earlierValue) return;
  throw new RowError(
    parsedRow,
    key === 'juma' ? (columns.juma ?? columns.dhuhr_iqama) : columns[key],
    `conflicts with ${formatRowPosition(earlierRow.table.sheet, earlierRow.row)}, which has ${earlierValue} for the same date`,
  );
}

export function createRowValidator(location: ZonedCoordinates): RowValidator {
  // Files may differ in their columns, so each key of a date has its own first row.
  const firstRowsByDate = new Map<IsoDate, Partial<Record<TimeKey, ParsedRow>>>();

  return (parsedRow) => {
    const { date, times } = parsedRow;
    if (!firstRowsByDate.has(date)) checkSolarRanges(parsedRow, location);

    const firstRows = firstRowsByDate.get(date) ?? {};
    for (const key of TIME_KEYS.filter((timeKey) => timeKey in times)) {
      firstRows[key] ??= parsedRow;
      checkConflict(parsedRow, firstRows[key], key);
    }
    firstRowsByDate.set(date, firstRows);
  };
}
