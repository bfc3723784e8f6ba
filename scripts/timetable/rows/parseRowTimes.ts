import { createRecord } from '@/lib/collections';
import { calculateDayTimes } from '@/lib/prayer/calculateDayTimes';
import type { CalculationConfig } from '@/lib/prayer/PrayerConfig';
import {
  OBLIGATORY_PRAYERS,
  type ObligatoryPrayer,
  PRAYER_KEYS,
  type PrayerKey,
} from '@/lib/prayer/prayerKeys';
import { type ClockTime, formatClockTime, parseClockTime } from '@/lib/time/clockTime';
import { isFridayDate } from '@/lib/time/isoDate';
import { formatZonedClockTime } from '@/lib/time/timezone';

import { type DatedRow, parseTimeCell } from './DatedRow';
import { RowError } from './RowError';
import { isBlankText, parseDelayText, parseJumaText } from '../cells/parseTimeText';
import { type ColumnMap, getIqamaKey, type IqamaKey } from '../columns/columnKeys';
import { type Column, getCell } from '../tables/Table';

/** A key is absent if the table has no column for it. A blank cell is null, or [] for juma. */
type RowTimes = Record<PrayerKey, ClockTime> &
  Partial<Record<IqamaKey, ClockTime | null>> & { juma?: ClockTime[] };

export interface ParsedRow extends DatedRow {
  columns: ColumnMap;
  times: RowTimes;
}

function parseStartCell(datedRow: DatedRow, column: Column, prayer: PrayerKey): ClockTime {
  const time = parseTimeCell(datedRow, column, prayer);
  if (!time) throw new RowError(datedRow, column, 'is not a time such as 05:13');
  return time;
}

function parseIqamaCell(
  datedRow: DatedRow,
  column: Column,
  prayer: ObligatoryPrayer,
  start: ClockTime,
): ClockTime | null {
  const text = getCell(datedRow.row, column);
  if (isBlankText(text)) return null;
  const delayMinutes = parseDelayText(text);
  if (delayMinutes !== null) return formatClockTime(parseClockTime(start) + delayMinutes);
  const time = parseTimeCell(datedRow, column, prayer);
  if (time) return time;
  throw new RowError(
    datedRow,
    column,
    'is not a time such as 13:30, minutes such as +10, or a dash',
  );
}

/** Returns null if the cell is not a list of times. */
function findSittings({ row, shiftMinutes }: DatedRow, column: Column): ClockTime[] | null {
  const sittings = parseJumaText(getCell(row, column));
  return sittings && sittings.map((minutes) => formatClockTime(minutes + shiftMinutes));
}

function parseJumaCell(datedRow: DatedRow, column: Column): ClockTime[] {
  const sittings = isBlankText(getCell(datedRow.row, column)) ? [] : findSittings(datedRow, column);
  if (sittings) return sittings;
  throw new RowError(datedRow, column, 'is not a time such as 13:30, or times such as 12:45/13:45');
}

/** Several times in a Friday's Dhuhr iqama cell are Juma sittings. */
export function findDhuhrCellSittings(datedRow: DatedRow, columns: ColumnMap): ClockTime[] | null {
  if (!columns.dhuhr_iqama || !isFridayDate(datedRow.date)) return null;
  const sittings = findSittings(datedRow, columns.dhuhr_iqama);
  return sittings && sittings.length > 1 ? sittings : null;
}

/** Throws a RowError for the first unreadable cell. A time without a column is calculated. */
export function parseRowTimes(
  datedRow: DatedRow,
  columns: ColumnMap,
  config: CalculationConfig,
): ParsedRow {
  const times: RowTimes = createRecord(PRAYER_KEYS, (prayer) => {
    const column = columns[prayer];
    return column
      ? parseStartCell(datedRow, column, prayer)
      : formatZonedClockTime(calculateDayTimes(config, datedRow.date)[prayer], config.timezone);
  });

  const dhuhrCellSittings = findDhuhrCellSittings(datedRow, columns);
  for (const prayer of OBLIGATORY_PRAYERS) {
    const key = getIqamaKey(prayer);
    const column = columns[key];
    if (prayer === 'dhuhr' && dhuhrCellSittings) times[key] = null;
    else if (column) times[key] = parseIqamaCell(datedRow, column, prayer, times[prayer]);
  }

  if (columns.juma && isFridayDate(datedRow.date)) {
    times.juma = parseJumaCell(datedRow, columns.juma);
  }
  if (dhuhrCellSittings && !times.juma?.length) times.juma = dhuhrCellSittings;
  return { ...datedRow, columns, times };
}
