import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { TIMETABLE_FILE_NAME } from '@/lib/config/parseMosqueConfig';
import { InputError } from '@/lib/InputError';
import { findTimetableDay } from '@/lib/prayer/timetable';
import { countDaysBetween, type IsoDate } from '@/lib/time/isoDate';

import { findSolarViolation } from '../timetable/findSolarViolation';
import { formatCoverage } from '../timetable/timetableReports';

const EXPIRY_WARNING_DAYS = 60;

/** Repeats the import's solar check, since the file or the coordinates may have been edited. */
export function checkTimetable(config: MosqueConfig): void {
  for (const date of Object.keys(config.timetable)) {
    const day = findTimetableDay(config.timetable, date);
    const violation = day && findSolarViolation(config, date, day);
    if (violation) {
      throw new InputError(
        `${TIMETABLE_FILE_NAME}: ${date}.${violation.prayer} "${day[violation.prayer]}" ${violation.problem}.`,
      );
    }
  }
}

export function listTimetableNotes(
  { timetable, timetableRange }: MosqueConfig,
  today: IsoDate,
): string[] {
  if (!timetableRange) return ['There is no timetable, so every day is calculated.'];
  const needsRenewal = countDaysBetween(today, timetableRange.last) < EXPIRY_WARNING_DAYS;
  const warning = `Warning: after ${timetableRange.last} members see the table's times of another year, without its iqama and Juma cells, or calculated times. Import the next table and release an update.`;
  return needsRenewal ? [...formatCoverage(timetable), warning] : formatCoverage(timetable);
}
