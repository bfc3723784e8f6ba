import { groupByKey } from '@/lib/collections';
import { calculateDistanceKm } from '@/lib/coordinates';
import { POSTAL_COUNTRIES, type PostalCountry } from '@/lib/places/places';
import { createSearchKey, createUnqualifiedKey } from '@/lib/places/searchKey';

import type { GazetteerPlace } from './gazetteer';
import { listAliasKeys } from './listAliasKeys';
import { listPostalTowns } from './listPostalTowns';
import type { LocatedRecord } from './locateRecords';
import { getPopulation, type Town } from './Town';

const DEFAULT_MIN_POPULATION = 100_000;
const MIN_POPULATIONS: Record<string, number> = {
  BA: 0,
  // The Swiss postal source omits towns that share their code.
  CH: 1_000,
  HR: 10_000,
  ME: 10_000,
  MK: 10_000,
  RS: 10_000,
  SI: 10_000,
  XK: 10_000,
};
const MIN_NAMESAKE_POPULATION = 10_000;
const MIN_NAMESAKE_POPULATION_RATIO = 0.1;
const MIN_QUALIFIER_POPULATION = 10_000;
const MAX_DUPLICATE_DISTANCE_KM = 3;

function isListed({ country, population, isCapital, isDistrict }: GazetteerPlace): boolean {
  const minPopulation = MIN_POPULATIONS[country] ?? DEFAULT_MIN_POPULATION;
  return isCapital || minPopulation === 0 || (population >= minPopulation && !isDistrict);
}

function createTown(gazetteerPlace: GazetteerPlace): Town {
  const { name, region, country, latitude, longitude } = gazetteerPlace;
  // Several large cities of the United States share a name.
  const qualifiedName = country === 'US' ? `${name}, ${region}` : name;
  return { name: qualifiedName, country, latitude, longitude, gazetteerPlace };
}

function sortByPopulation(towns: Town[]): Town[] {
  return [...towns].sort((left, right) => getPopulation(right) - getPopulation(left));
}

/** Without Toledo in Spain, the only exact match of "Toledo" would be in Ohio. */
function listNamesakes(towns: Town[], unlistedPlaces: GazetteerPlace[]): GazetteerPlace[] {
  const maxPopulations = new Map<string, number>();
  for (const town of towns) {
    for (const key of [createUnqualifiedKey(town.name), ...listAliasKeys(town)]) {
      maxPopulations.set(key, Math.max(maxPopulations.get(key) ?? 0, getPopulation(town)));
    }
  }
  return unlistedPlaces
    .filter(({ population, isDistrict }) => population >= MIN_NAMESAKE_POPULATION && !isDistrict)
    .filter(({ name, population }) => {
      const maxPopulation = maxPopulations.get(createUnqualifiedKey(name)) ?? Infinity;
      return population >= maxPopulation * MIN_NAMESAKE_POPULATION_RATIO;
    });
}

/** "Brugg" and "Brugg AG" are one town, but "Weisenheim am Berg" and "Weisenheim am Sand" are two. */
function isSameTown(left: Town, right: Town): boolean {
  const leftKey = createSearchKey(left.name);
  const rightKey = createSearchKey(right.name);
  return (
    left.country === right.country &&
    (leftKey.startsWith(rightKey) || rightKey.startsWith(leftKey)) &&
    calculateDistanceKm(left, right) < MAX_DUPLICATE_DISTANCE_KM
  );
}

function mergeDuplicates(towns: Town[]): Town[] {
  const townsByKey = groupByKey(towns, ({ name }) => createUnqualifiedKey(name));
  const findFirstListing = (town: Town): Town =>
    townsByKey.get(createUnqualifiedKey(town.name))?.find((other) => isSameTown(other, town)) ??
    town;
  return [...groupByKey(towns, findFirstListing).values()].flatMap(([town, ...duplicates]) =>
    town ? [{ ...town, duplicateNames: duplicates.map(({ name }) => name) }] : [],
  );
}

/** Names the smaller Kiseljak "Kiseljak (Tuzla)", since no postal code distinguishes the two. */
function qualifyRepeatedNames(towns: Town[]): Town[] {
  const townsByName = groupByKey(towns, ({ name }) => name);
  return towns.map((town, rowIndex) => {
    const isSameCountry = ({ country }: Town): boolean => country === town.country;
    if (town.postalCode || townsByName.get(town.name)?.find(isSameCountry) === town) return town;
    const [nearestTown] = towns
      .slice(0, rowIndex)
      .filter((other) => isSameCountry(other) && other.name !== town.name)
      .filter((other) => getPopulation(other) >= MIN_QUALIFIER_POPULATION)
      .sort((left, right) => calculateDistanceKm(left, town) - calculateDistanceKm(right, town));
    return nearestTown ? { ...town, name: `${town.name} (${nearestTown.name})` } : town;
  });
}

/** Returns the towns that can be found by name, by descending population. */
export function listTowns(
  gazetteer: GazetteerPlace[],
  recordsByCountry: Record<PostalCountry, LocatedRecord[]>,
): Town[] {
  const postalTowns = POSTAL_COUNTRIES.flatMap((country) =>
    listPostalTowns(country, recordsByCountry[country], gazetteer),
  );
  const postalPlaces = new Set(postalTowns.map(({ gazetteerPlace }) => gazetteerPlace));
  const otherPlaces = gazetteer.filter((place) => !postalPlaces.has(place));
  const towns = [...postalTowns, ...otherPlaces.filter(isListed).map(createTown)];
  const namesakes = listNamesakes(
    towns,
    otherPlaces.filter((place) => !isListed(place)),
  );
  const sortedTowns = sortByPopulation([...towns, ...namesakes.map(createTown)]);
  return qualifyRepeatedNames(mergeDuplicates(sortedTowns));
}
