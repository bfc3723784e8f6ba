import type { ZonedCoordinates } from '@/lib/prayer/solarDay';
import type { ClockTime } from '@/lib/time/clockTime';

import { TIME_KEYS } from '../columns/columnKeys';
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

export function createRowValidator(location: ZonedCoordinates): RowValidator {
  // The first valid row that has each value, by date and key. Files may differ in their columns.
  const firstRows = new Map<string, ParsedRow>();

  return (parsedRow) => {
    const { date, times } = parsedRow;
    const isNewDate = !firstRows.has(`${date} fajr`);
    if (isNewDate) checkSolarRanges(parsedRow, location);

    for (const key of TIME_KEYS.filter((timeKey) => timeKey in times)) {
      const firstRow = firstRows.get(`${date} ${key}`) ?? parsedRow;
      firstRows.set(`${date} ${key}`, firstRow);
      const firstValue = formatValue(firstRow.times[key]);
      if (formatValue(times[key]) === firstValue) continue;
      throw new RowError(
        parsedRow,
        parsedRow.columns[key],
        `conflicts with ${formatRowPosition(firstRow.table.sheet, firstRow.row)}, which has ${firstValue} for the same date`,
      );
    }
  };
}
