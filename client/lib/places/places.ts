import type { Coordinates } from '@/lib/coordinates';
import type { Language } from '@/lib/languages';

export const POSTAL_COUNTRIES = ['DE', 'AT', 'CH'] as const;
export type PostalCountry = (typeof POSTAL_COUNTRIES)[number];

export const POSTAL_CODE_LENGTHS: Record<PostalCountry, number> = { DE: 5, AT: 4, CH: 4 };

/** The maximum distance between the centre of a town and any of its postal codes. */
export const MAX_TOWN_RADIUS_KM = 30;

export interface PostalEntry {
  lat: number;
  lon: number;
  label: string;
}

/** The format of postal/DE.json and its siblings, keyed by postal code. */
export type PostalTable = Record<string, PostalEntry>;

export interface Place extends Coordinates {
  name: string;
  countryName: Record<Language, string>;
  postalCode?: string;
}

export interface PlaceMatch {
  place: Place;
  /** False if the query is only a part of the place's name, or a part of it names another place. */
  isExact: boolean;
}

export function formatPlace({ postalCode, name }: Place): string {
  return postalCode === undefined ? name : `${postalCode} ${name}`;
}

export function findSingleExactMatch(matches: PlaceMatch[]): Place | null {
  const [first, second] = matches.filter(({ isExact }) => isExact);
  return first && !second ? first.place : null;
}
