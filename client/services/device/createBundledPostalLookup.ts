import { findNearestTown } from '@/lib/places/findNearestTown';
import { findTowns } from '@/lib/places/findTowns';
import { createTownIndex, type TownIndex } from '@/lib/places/townIndex';
import { getCountryName } from '@/lib/places/townTable';
import type { PostalLookup } from '@/services/PostalLookup';

import { placeTables } from './placeTables';

/** The towns are indexed on the first search by name. */
export function createBundledPostalLookup({
  loadPostalTable,
  loadTownTable,
} = placeTables): PostalLookup {
  let townIndex: Promise<TownIndex> | undefined;

  return {
    async findPostalCode(country, postalCode) {
      const entry = (await loadPostalTable(country))[postalCode];
      if (!entry) return null;
      return {
        name: entry.label,
        countryName: getCountryName(await loadTownTable(), country),
        postalCode,
        latitude: entry.lat,
        longitude: entry.lon,
      };
    },
    async findTowns(query) {
      townIndex ??= loadTownTable().then(createTownIndex);
      return findTowns(await townIndex, query);
    },
    findNearestTown: async (coordinates) => findNearestTown(await loadTownTable(), coordinates),
  };
}
