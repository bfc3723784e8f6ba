import { calculateDistanceKm, type Coordinates } from '@/lib/coordinates';
import { listNormalizedWords } from '@/lib/text';

import {
  createPostalPlace,
  type Place,
  POSTAL_COUNTRIES,
  type PlaceTables,
  type TownTable,
} from './places';

interface IndexEntry {
  place: Place;
  /** The search key of the name, then those of the aliases, as "|name|alias|". */
  keys: string;
}

export type TownIndex = IndexEntry[];

const MIN_QUERY_LENGTH = 2;
const MAX_RESULT_COUNT = 12;
const SAME_TOWN_KM = 30;
const NEARBY_KM = 30;
const KM_PER_LATITUDE_DEGREE = 111;

/** Also equates "Göttingen" with "Goettingen", and "Sankt" with "St.". */
export function createSearchKey(name: string): string {
  return listNormalizedWords(name)
    .join(' ')
    .replace(/([aou])e/g, '$1')
    .replace(/\b(sankt|saint)\b/g, 'st');
}

function parseTownRow(row: string, countryNames: TownTable['countryNames']): IndexEntry {
  const [name = '', country = '', latitude, longitude, ...keys] = row.split('|');
  return {
    place: {
      name,
      countryName: countryNames[country],
      latitude: Number(latitude),
      longitude: Number(longitude),
    },
    keys: `|${keys.join('|')}|`,
  };
}

function listPostalPlaces({ townTable, postalTables }: PlaceTables): Place[] {
  return POSTAL_COUNTRIES.flatMap((country) =>
    Object.entries(postalTables[country]).map(([postalCode, entry]) =>
      createPostalPlace(postalCode, entry, townTable.countryNames[country]),
    ),
  );
}

function listTownEntries({ towns, countryNames }: TownTable): IndexEntry[] {
  return towns.map((row) => parseTownRow(row, countryNames));
}

/** The large cities come first, which ranks them above villages that match equally well. */
export function createTownIndex(tables: PlaceTables): TownIndex {
  const postalEntries = listPostalPlaces(tables).map((place) => ({
    place,
    keys: `|${createSearchKey(place.name)}|`,
  }));
  return [...listTownEntries(tables.townTable), ...postalEntries];
}

function isSameTown(listed: IndexEntry, candidate: IndexEntry): boolean {
  return (
    listed.keys.includes(candidate.keys) &&
    calculateDistanceKm(listed.place, candidate.place) < SAME_TOWN_KM
  );
}

/** Lists a town with several postal codes once. */
export function findTowns(index: TownIndex, query: string): Place[] {
  const key = createSearchKey(query);
  if (key.length < MIN_QUERY_LENGTH) return [];

  const matches = index.filter(({ keys }) => keys.includes(key));
  const rankedMatchers: ((keys: string) => boolean)[] = [
    (keys) => keys.startsWith(`|${key}|`),
    (keys) => keys.includes(`|${key}|`),
    (keys) => keys.startsWith(`|${key}`),
    (keys) => keys.includes(` ${key}`) || keys.includes(`|${key}`),
  ];
  const results: IndexEntry[] = [];
  for (const isMatch of rankedMatchers) {
    for (const candidate of matches) {
      if (results.length === MAX_RESULT_COUNT) break;
      if (isMatch(candidate.keys) && !results.some((listed) => isSameTown(listed, candidate))) {
        results.push(candidate);
      }
    }
  }
  return results.map(({ place }) => place);
}

/** Returns null if no town is within 30 km. */
export function findNearestTown(tables: PlaceTables, coordinates: Coordinates): Place | null {
  const towns = listTownEntries(tables.townTable).map(({ place }) => place);
  const [nearest] = [...towns, ...listPostalPlaces(tables)]
    .filter(
      (place) =>
        Math.abs(place.latitude - coordinates.latitude) * KM_PER_LATITUDE_DEGREE < NEARBY_KM,
    )
    .map((place) => ({ place, distanceKm: calculateDistanceKm(place, coordinates) }))
    .filter(({ distanceKm }) => distanceKm < NEARBY_KM)
    .sort((left, right) => left.distanceKm - right.distanceKm);
  return nearest?.place ?? null;
}

/** Returns the only match, or the first match if it alone has exactly the name in query. */
export function findUnambiguousTown(matches: Place[], query: string): Place | null {
  const [first, ...others] = matches;
  if (!first) return null;
  const hasExactName = ({ name }: Place): boolean =>
    createSearchKey(name) === createSearchKey(query);
  return others.length === 0 || (hasExactName(first) && !others.some(hasExactName)) ? first : null;
}
