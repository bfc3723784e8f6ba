import { createRecord } from '@/lib/collections';
import { calculateDistanceKm } from '@/lib/coordinates';
import { LANGUAGES } from '@/lib/languages';
import type { TownTable } from '@/lib/places/places';
import { createSearchKey } from '@/lib/places/townIndex';

import type { GazetteerPlace } from './gazetteer';
import type { LocatedRecord } from './locateRecords';

const MIN_POPULATION = 100_000;
// GeoNames does not tag its aliases by language, so only well-known cities get them.
const MIN_ALIAS_POPULATION = 1_000_000;
const ALIAS_COUNTRIES = ['DE', 'AT', 'CH', 'BA'];
// Latin names that are not airport codes or lower-case transliterations, and Arabic names.
const ALIAS_PATTERN = /^(?=\p{Lu}\p{Ll})[\p{Script=Latin} .'-]{3,20}$|^[\u0621-\u064a ]+$/u;
const SAME_CITY_KM = 10;

function isListed({ country, population, isCapital, isDistrict }: GazetteerPlace): boolean {
  return country === 'BA' || isCapital || (population >= MIN_POPULATION && !isDistrict);
}

function listAliases(place: GazetteerPlace): string[] {
  const hasAliases =
    place.isCapital ||
    place.population >= MIN_ALIAS_POPULATION ||
    ALIAS_COUNTRIES.includes(place.country);
  return hasAliases ? place.alternateNames.filter((name) => ALIAS_PATTERN.test(name)) : [];
}

/** Prefers the postal tables' "München" to GeoNames' "Munich". */
function getLocalName(place: GazetteerPlace, postalRecords: LocatedRecord[]): string {
  if (!ALIAS_COUNTRIES.includes(place.country)) return place.name;
  const record = postalRecords.find(
    ({ label, coordinates }) =>
      place.alternateNames.includes(label) &&
      calculateDistanceKm(place, coordinates) < SAME_CITY_KM,
  );
  return record?.label ?? place.name;
}

function formatTownRow(place: GazetteerPlace, postalRecords: LocatedRecord[]): string {
  const name = getLocalName(place, postalRecords);
  const keys = new Set([name, place.name, ...listAliases(place)].map(createSearchKey));
  // Several large cities of the United States share a name.
  const label = place.country === 'US' ? `${name}, ${place.region}` : name;
  return [
    label,
    place.country,
    place.latitude.toFixed(2),
    place.longitude.toFixed(2),
    ...keys,
  ].join('|');
}

export function createTownTable(
  gazetteer: GazetteerPlace[],
  postalRecords: LocatedRecord[],
): TownTable {
  const places = gazetteer
    .filter(isListed)
    .sort((left, right) => right.population - left.population);
  const countries = [...new Set(places.map(({ country }) => country))].sort();
  return {
    countryNames: createRecord(countries, (country) =>
      createRecord(
        LANGUAGES,
        (language) => new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? country,
      ),
    ),
    towns: places.map((place) => formatTownRow(place, postalRecords)),
  };
}
