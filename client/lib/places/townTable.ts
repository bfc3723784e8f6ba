import { createRecord } from '@/lib/collections';
import { type Language, LANGUAGES } from '@/lib/languages';

import { calculateCellCoordinates } from './gridCell';
import type { Place } from './places';

export const ALIAS_SEPARATOR = '|';

/**
 * The format of postal/towns.json. A town is one row index of the first three arrays, which are
 * sorted by descending population. In Hermes bytecode such columns take far less space than rows,
 * and a name that is also a label of a postal table is stored once.
 */
export interface TownTable {
  names: string[];
  /** ISO 3166-1 alpha-2 codes. */
  countries: string[];
  /** Positions, as results of calculateCellIndex. */
  cellIndices: number[];
  /** A town's estimated radius is that of the first entry whose endRowIndex is above its row index. */
  sizeClasses: { radiusKm: number; endRowIndex: number }[];
  /** "row index|search key|search key…"; a town can have several entries. */
  aliases: string[];
  /** By row index, for towns that share their name with another town of their country. */
  postalCodes: Record<string, string>;
  /** By country code. */
  countryNames: Record<Language, Record<string, string>>;
}

export function getCountryName(table: TownTable, country: string): Place['countryName'] {
  return createRecord(LANGUAGES, (language) => table.countryNames[language][country] ?? country);
}

export function getTown(table: TownTable, rowIndex: number): Place {
  return {
    name: table.names[rowIndex] ?? '',
    countryName: getCountryName(table, table.countries[rowIndex] ?? ''),
    postalCode: table.postalCodes[rowIndex],
    ...calculateCellCoordinates(table.cellIndices[rowIndex] ?? NaN),
  };
}
