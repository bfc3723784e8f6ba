import { calculateDistanceKm } from '@/lib/coordinates';
import type { PlaceQuery } from '@/lib/places/parsePlaceQuery';
import {
  MAX_TOWN_RADIUS_KM,
  type Place,
  type PlaceMatch,
  POSTAL_CODE_LENGTHS,
  POSTAL_COUNTRIES,
  type PostalCountry,
} from '@/lib/places/places';
import { createSearchKey } from '@/lib/places/searchKey';
import type { PostalLookup } from '@/services/PostalLookup';

async function findPostalPlaces(
  lookup: PostalLookup,
  countries: readonly PostalCountry[],
  postalCode: string,
): Promise<Place[]> {
  const places = await Promise.all(
    countries
      .filter((country) => POSTAL_CODE_LENGTHS[country] === postalCode.length)
      .map((country) => lookup.findPostalCode(country, postalCode)),
  );
  return places.filter((place) => place !== null);
}

function isInCountry({ countryName }: Place, name: string): boolean {
  return Object.values(countryName).map(createSearchKey).includes(createSearchKey(name));
}

function isInTown(place: Place, { place: town, isExact }: PlaceMatch): boolean {
  return isExact && calculateDistanceKm(town, place) < MAX_TOWN_RADIUS_KM;
}

/**
 * defaultCountry applies only to a code without a prefix or a name. A code that its name does not
 * confirm is no exact match: in "75015 Paris", 75015 is also a German code.
 */
export async function findPlaces(
  lookup: PostalLookup,
  { postalCode, prefixCountry, name }: PlaceQuery,
  defaultCountry: PostalCountry,
): Promise<PlaceMatch[]> {
  if (name === '') {
    const places = await findPostalPlaces(lookup, [prefixCountry ?? defaultCountry], postalCode);
    return places.map((place) => ({ place, isExact: true }));
  }

  const townMatches = await lookup.findTowns(name);
  const countries = prefixCountry ? [prefixCountry] : POSTAL_COUNTRIES;
  const postalPlaces = await findPostalPlaces(lookup, countries, postalCode);
  if (postalPlaces.length === 0) return townMatches;

  const confirmedPlaces = postalPlaces.filter(
    (place) => isInCountry(place, name) || townMatches.some((match) => isInTown(place, match)),
  );
  if (confirmedPlaces.length > 0) return confirmedPlaces.map((place) => ({ place, isExact: true }));
  const towns = townMatches.map(({ place }) => place);
  return [...towns, ...postalPlaces].map((place) => ({ place, isExact: false }));
}
