import { createSearchKey, createUnqualifiedKey } from '@/lib/places/searchKey';

import { COMMON_ALIASES } from './commonAliases';
import type { GazetteerPlace } from './gazetteer';
import type { Town } from './Town';

const MIN_WORLD_CITY_POPULATION = 1_000_000;
const MIN_POSTAL_CITY_POPULATION = 100_000;
// Excludes airport codes and lower-case transliterations.
const LATIN_NAME_PATTERN = /^(?=\p{Lu}\p{Ll})[\p{Script=Latin} .'-]{3,20}$/u;
const ARABIC_NAME_PATTERN = /^[\u0621-\u064a ]+$/;
// The key of a name in the Serbian alphabet is that of the Bosnian name: "Минхен" and "Minhen".
const SERBIAN_NAME_PATTERN = /^[а-ик-шђјљњћџ ]+$/i;

function isWellKnown(place: GazetteerPlace, hasPostalCode: boolean): boolean {
  const minPopulation = hasPostalCode ? MIN_POSTAL_CITY_POPULATION : MIN_WORLD_CITY_POPULATION;
  return place.isCapital || place.country === 'BA' || place.population >= minPopulation;
}

/** Most Latin names are in languages that no member uses, so distant cities do not get them all. */
function listAliasPatterns({ timezone, country }: GazetteerPlace): RegExp[] {
  const patterns = [ARABIC_NAME_PATTERN, SERBIAN_NAME_PATTERN];
  return timezone.startsWith('Europe/') || country === 'SA'
    ? [...patterns, LATIN_NAME_PATTERN]
    : patterns;
}

function listGazetteerAliases({ gazetteerPlace: place, postalCode }: Town): string[] {
  if (!place) return [];
  const patterns = isWellKnown(place, postalCode !== undefined) ? listAliasPatterns(place) : [];
  return [place.name, ...place.alternateNames].filter(
    (alias) => COMMON_ALIASES.has(alias) || patterns.some((pattern) => pattern.test(alias)),
  );
}

/** Returns the search keys of the town's other names. */
export function listAliasKeys(town: Town): string[] {
  const aliases = [...listGazetteerAliases(town), ...(town.duplicateNames ?? [])];
  const nameKeys = [createSearchKey(town.name), createUnqualifiedKey(town.name)];
  return [...new Set(aliases.map(createSearchKey))].filter((key) => !nameKeys.includes(key));
}
