import { OBLIGATORY_PRAYERS, type ObligatoryPrayer } from '@/lib/prayer/prayerKeys';

import { formatAmbiguity, listUnusedColumns, preferColumnsWithTimes } from './columnCandidates';
import { type ColumnKey, type ColumnMap, getIqamaKey } from './columnKeys';
import { createColumnError } from './createColumnError';
import type { Header } from '../tables/parseHeader';
import type { Column, Table } from '../tables/Table';

function isBareMarker(header: Header): boolean {
  return header.terms.has('iqama') && header.words.length === 0;
}

/** An unused column, such as the other Asr, has the prayer that its header names. */
function findColumnPrayer(
  column: Column | undefined,
  startColumns: ColumnMap,
): ObligatoryPrayer | undefined {
  if (!column) return undefined;
  return (
    OBLIGATORY_PRAYERS.find((prayer) => startColumns[prayer] === column) ??
    OBLIGATORY_PRAYERS.find((prayer) => column.header.name?.time === prayer)
  );
}

/** True for a table from Isha to Fajr in which each bare "Iqama" is to the left of its prayer. */
function isMirrored({ columns }: Table, startColumns: ColumnMap): boolean {
  const { fajr, isha } = startColumns;
  if (!fajr || !isha || fajr.index < isha.index) return false;
  const markers = columns.filter(({ ownHeader }) => isBareMarker(ownHeader));
  const countAdjacentPrayers = (offset: number): number =>
    markers.filter(({ index }) => findColumnPrayer(columns[index + offset], startColumns)).length;
  return countAdjacentPrayers(1) > countAdjacentPrayers(-1);
}

/** "Thuhr Iqama" belongs to the one prayer whose header has the unknown word "Thuhr". */
function findPrayerByWords(column: Column, startColumns: ColumnMap): ObligatoryPrayer | undefined {
  const prayers = OBLIGATORY_PRAYERS.filter((prayer) =>
    column.header.words.every((word) => startColumns[prayer]?.header.words.includes(word)),
  );
  return prayers.length === 1 ? prayers[0] : undefined;
}

function listCandidates(table: Table, startColumns: ColumnMap): Map<ColumnKey, Column[]> {
  const unusedColumns = listUnusedColumns(table, startColumns);
  const markedColumns = unusedColumns.filter(({ header }) => header.terms.has('iqama'));
  const isTableMirrored = isMirrored(table, startColumns);

  function findIqamaPrayer(column: Column): ObligatoryPrayer | undefined {
    const { index, header, ownHeader } = column;
    if (isTableMirrored && isBareMarker(ownHeader)) {
      return findColumnPrayer(table.columns[index + 1], startColumns);
    }
    if (header.name) return findColumnPrayer(column, startColumns);
    return isBareMarker(ownHeader)
      ? findColumnPrayer(table.columns[index - 1], startColumns)
      : findPrayerByWords(column, startColumns);
  }

  const candidatesByKey = new Map<ColumnKey, Column[]>();
  for (const prayer of OBLIGATORY_PRAYERS) {
    const candidates = markedColumns.filter((column) => findIqamaPrayer(column) === prayer);
    candidatesByKey.set(getIqamaKey(prayer), candidates);
  }
  const jumaColumns = unusedColumns.filter(({ header }) => header.name?.time === 'juma');
  candidatesByKey.set('juma', jumaColumns);

  // In a vaktija that has both, Zora is dawn and Sabah is when the mosque prays.
  const hasZora = table.columns.some(({ header }) => header.terms.has('zora'));
  if (hasZora && candidatesByKey.get('fajr_iqama')?.length === 0) {
    const sabahColumns = unusedColumns.filter(({ header }) => header.name?.term === 'sabah');
    candidatesByKey.set('fajr_iqama', sabahColumns);
  }
  return candidatesByKey;
}

/** Adds the iqama and Juma columns that startColumns lacks. Only headers identify them. */
export function mapCongregationColumns(table: Table, startColumns: ColumnMap): ColumnMap {
  const columns = { ...startColumns };
  const ambiguities: string[][] = [];
  for (const [key, namedColumns] of listCandidates(table, startColumns)) {
    if (columns[key]) continue;
    const candidates = preferColumnsWithTimes(namedColumns);
    columns[key] = candidates[0];
    if (candidates.length > 1) ambiguities.push(formatAmbiguity(key, candidates));
  }
  if (ambiguities.length > 0) throw createColumnError(table, ambiguities.flat());
  return columns;
}
