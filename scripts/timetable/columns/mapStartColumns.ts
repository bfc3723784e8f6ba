import type { AsrFactor } from '@/lib/prayer/altitudeCrossings';
import type { CalculationConfig } from '@/lib/prayer/PrayerConfig';
import { OBLIGATORY_PRAYERS, PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';
import { createPrayerInstant } from '@/lib/prayer/timetable';

import { parseTimeText } from '../cells/parseTimeText';
import { type DatedRow, parseTimeCell } from '../rows/DatedRow';
import { calculateSolarRanges, formatSolarRange, isInSolarRange } from '../solarRanges';
import {
  formatAmbiguity,
  formatColumnChoices,
  hasTimes,
  listUnusedColumns,
  preferColumnsWithTimes,
} from './columnCandidates';
import type { ColumnMap } from './columnKeys';
import { createColumnError } from './createColumnError';
import { PRIMARY_RANK } from '../tables/parseHeader';
import { type Column, getCell, type Table } from '../tables/Table';

/** asrFactor 1 selects the column with the earlier time, and 2 the other. */
function selectAsrColumn(table: Table, left: Column, right: Column, asrFactor: AsrFactor): Column {
  const leftLaterRows = table.rows.filter((row) => {
    const leftMinutes = parseTimeText(getCell(row, left), 'asr');
    const rightMinutes = parseTimeText(getCell(row, right), 'asr');
    return leftMinutes !== null && rightMinutes !== null && leftMinutes > rightMinutes;
  });
  const isLeftLater = leftLaterRows.length >= table.rows.length / 2;
  const [earlier, later] = isLeftLater ? [right, left] : [left, right];
  return asrFactor === 1 ? earlier : later;
}

/** Returns the columns whose header has the best-ranked name of prayer. */
function listColumnsByHeader(
  table: Table,
  columns: Column[],
  prayer: PrayerKey,
  asrFactor: AsrFactor,
): Column[] {
  const namedColumns = columns.filter(({ header }) => header.name?.time === prayer);
  const [lowestRank] = namedColumns.map(({ header }) => header.name?.rank).sort();
  const candidates = preferColumnsWithTimes(
    namedColumns.filter(({ header }) => header.name?.rank === lowestRank),
  );
  const [first, second, third] = candidates;
  return prayer === 'asr' && first && second && !third
    ? [selectAsrColumn(table, first, second, asrFactor)]
    : candidates;
}

/** Returns the unnamed columns whose cell in firstRow is within the solar range of prayer. */
function listColumnsByValue(
  firstRow: DatedRow,
  columns: Column[],
  prayer: PrayerKey,
  config: CalculationConfig,
): Column[] {
  const range = calculateSolarRanges(config, firstRow.date)[prayer];
  return columns.filter((column) => {
    if (column.header.name) return false;
    const time = parseTimeCell(firstRow, column, prayer);
    return (
      time &&
      isInSolarRange(createPrayerInstant(firstRow.date, prayer, time, config.timezone), range)
    );
  });
}

/** Returns the columns that qualify for each of the six times, the preferred one first. */
function listCandidates(
  firstRow: DatedRow,
  givenColumns: ColumnMap,
  config: CalculationConfig,
): Map<PrayerKey, Column[]> {
  const { table } = firstRow;
  const unusedColumns = listUnusedColumns(table, givenColumns).filter(
    ({ header }) => !header.terms.has('iqama'),
  );

  function listPrayerCandidates(prayer: PrayerKey, minIndex: number): Column[] {
    const givenColumn = givenColumns[prayer];
    if (givenColumn) return [givenColumn];
    const namedColumns = listColumnsByHeader(table, unusedColumns, prayer, config.asrFactor);
    // Beside a name of a lesser rank, such as Imsak, an unknown word may be the actual Fajr.
    if (namedColumns[0]?.header.name?.rank === PRIMARY_RANK) return namedColumns;
    // A dawn at 5:41 is also a valid 12-hour Isha, so the columns must be in the order of the day.
    const laterColumns = unusedColumns.filter(({ index }) => index >= minIndex);
    return [...namedColumns, ...listColumnsByValue(firstRow, laterColumns, prayer, config)];
  }

  const candidatesByPrayer = new Map<PrayerKey, Column[]>();
  let minIndex = 0;
  for (const prayer of PRAYER_KEYS) {
    const candidates = listPrayerCandidates(prayer, minIndex);
    candidatesByPrayer.set(prayer, candidates);
    if (candidates[0]) minIndex = Math.max(minIndex, candidates[0].index + 1);
  }
  return candidatesByPrayer;
}

/** Returns the lines of an error message, and none if every obligatory prayer has a column. */
function formatMissingColumns(
  { table, date }: DatedRow,
  columns: ColumnMap,
  config: CalculationConfig,
): string[] {
  const missingPrayers = OBLIGATORY_PRAYERS.filter((prayer) => !columns[prayer]);
  if (missingPrayers.length === 0) return [];
  const ranges = calculateSolarRanges(config, date);
  return [
    ...missingPrayers.map(
      (prayer) =>
        `No column for ${prayer}: no header names it, and no other column, in the order of the day, has a time ${formatSolarRange(ranges[prayer], config.timezone)} on ${date}.`,
    ),
    'Correct the row, add the column, or select it with --column KEY=LETTER.',
    ...formatColumnChoices('KEY', listUnusedColumns(table, columns).filter(hasTimes)),
  ];
}

/** Adds the columns of the six times to givenColumns. Only sunrise may be missing. */
export function mapStartColumns(
  firstRow: DatedRow,
  givenColumns: ColumnMap,
  config: CalculationConfig,
): ColumnMap {
  const candidatesByPrayer = listCandidates(firstRow, givenColumns, config);
  const columns = { ...givenColumns };
  for (const [prayer, [column]] of candidatesByPrayer) columns[prayer] = column;

  // A candidate that a later time uses, such as a 12-hour Isha for Fajr, is not an alternative.
  const unusedColumns = new Set(listUnusedColumns(firstRow.table, columns));
  const ambiguities = [...candidatesByPrayer].flatMap(([prayer, candidates]) =>
    formatAmbiguity(
      prayer,
      candidates.filter((column) => column === columns[prayer] || unusedColumns.has(column)),
    ),
  );
  const errorLines = [...ambiguities, ...formatMissingColumns(firstRow, columns, config)];
  if (errorLines.length > 0) throw createColumnError(firstRow.table, errorLines);
  return columns;
}
