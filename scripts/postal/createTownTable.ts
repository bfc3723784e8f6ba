import { createRecord, groupByKey } from '@/lib/collections';
import { LANGUAGES } from '@/lib/languages';
import { calculateCellIndex } from '@/lib/places/gridCell';
import { ALIAS_SEPARATOR, type TownTable } from '@/lib/places/townTable';

import { listAliasKeys } from './listAliasKeys';
import { getPopulation, type Town } from './Town';

// A typical density of a European city. It gives Sarajevo a radius of 8 km, and Berlin 19 km.
const INHABITANTS_PER_SQUARE_KM = 3_000;

function calculateRadiusKm(town: Town): number {
  return Math.floor(Math.sqrt(getPopulation(town) / INHABITANTS_PER_SQUARE_KM / Math.PI));
}

function listSizeClasses(towns: Town[]): TownTable['sizeClasses'] {
  const radiiKm = towns.map(calculateRadiusKm);
  return [...new Set(radiiKm)].map((radiusKm) => ({
    radiusKm,
    endRowIndex: radiiKm.lastIndexOf(radiusKm) + 1,
  }));
}

/** Arabic keys get their own entry, because Hermes stores a string that is not ASCII as UTF-16. */
function listAliasEntries(town: Town, rowIndex: number): string[] {
  const keysByEncoding = groupByKey(listAliasKeys(town), (key) => /^\p{ASCII}+$/u.test(key));
  return [...keysByEncoding.values()].map((keys) => [rowIndex, ...keys].join(ALIAS_SEPARATOR));
}

function createPostalCodeRecord(towns: Town[]): TownTable['postalCodes'] {
  const namesakes = [...groupByKey(towns, ({ name, country }) => `${country} ${name}`).values()]
    .filter((group) => group.length > 1)
    .flat();
  return Object.fromEntries(
    namesakes.flatMap((town) => (town.postalCode ? [[towns.indexOf(town), town.postalCode]] : [])),
  );
}

function createCountryNames(towns: Town[]): TownTable['countryNames'] {
  const countries = [...new Set(towns.map(({ country }) => country))].sort();
  return createRecord(LANGUAGES, (language) => {
    const displayNames = new Intl.DisplayNames(language, { type: 'region' });
    return createRecord(countries, (country) => displayNames.of(country) ?? country);
  });
}

/** towns must be sorted by descending population. */
export function createTownTable(towns: Town[]): TownTable {
  return {
    names: towns.map(({ name }) => name),
    countries: towns.map(({ country }) => country),
    cellIndices: towns.map(calculateCellIndex),
    sizeClasses: listSizeClasses(towns),
    aliases: towns.flatMap(listAliasEntries),
    postalCodes: createPostalCodeRecord(towns),
    countryNames: createCountryNames(towns),
  };
}
