import type { Coordinates } from '@/lib/coordinates';
import type { Language } from '@/lib/languages';
import { convertToLatinDigits } from '@/lib/text';

export const POSTAL_COUNTRIES = ['DE', 'AT', 'CH'] as const;
export type PostalCountry = (typeof POSTAL_COUNTRIES)[number];

export const POSTAL_CODE_LENGTHS: Record<PostalCountry, number> = { DE: 5, AT: 4, CH: 4 };

export interface PostalEntry {
  lat: number;
  lon: number;
  label: string;
}

/** The format of postal/DE.json and its siblings, keyed by postal code. */
export type PostalTable = Record<string, PostalEntry>;

/** The format of postal/towns.json. */
export interface TownTable {
  /** Keyed by ISO 3166-1 alpha-2 code. */
  countryNames: Record<string, Record<Language, string>>;
  /** "name|country|latitude|longitude|search key|alias keys…", by descending population. */
  towns: string[];
}

export interface PlaceTables {
  postalTables: Record<PostalCountry, PostalTable>;
  townTable: TownTable;
}

export interface Place extends Coordinates {
  name: string;
  countryName?: Record<Language, string>;
  postalCode?: string;
}

export type PlaceQuery = { kind: 'postalCode' | 'invalidPostalCode' | 'townName'; text: string };

export function parsePlaceQuery(input: string, country: PostalCountry): PlaceQuery {
  const text = convertToLatinDigits(input).trim();
  // Also accepts "10 115", "D-10115" and "10115 Berlin".
  const digits = /^(?:[a-z]{1,2}-)?(\d[\d ]*)/i.exec(text)?.[1]?.replaceAll(' ', '');
  if (digits === undefined) return { kind: 'townName', text };
  return {
    kind: digits.length === POSTAL_CODE_LENGTHS[country] ? 'postalCode' : 'invalidPostalCode',
    text: digits,
  };
}

export function createPostalPlace(
  postalCode: string,
  { lat, lon, label }: PostalEntry,
  countryName?: Place['countryName'],
): Place {
  return { name: label, countryName, postalCode, latitude: lat, longitude: lon };
}

export function formatPlace({ postalCode, name }: Place): string {
  return postalCode === undefined ? name : `${postalCode} ${name}`;
}
