import { createPostalPlace, type PlaceTables } from '@/lib/places/places';
import {
  createTownIndex,
  findNearestTown,
  findTowns,
  type TownIndex,
} from '@/lib/places/townIndex';
import type { PostalLookup } from '@/services/PostalLookup';

async function loadTables(): Promise<PlaceTables> {
  return (await import('./placeTables')).placeTables;
}

/** The tables are loaded on first use, and indexed on the first search by name. */
export function createBundledPostalLookup(): PostalLookup {
  let townIndex: Promise<TownIndex> | undefined;

  return {
    async findPostalCode(country, postalCode) {
      const entry = (await loadTables()).postalTables[country][postalCode];
      return entry ? createPostalPlace(postalCode, entry) : null;
    },
    async findTowns(query) {
      townIndex ??= loadTables().then(createTownIndex);
      return findTowns(await townIndex, query);
    },
    findNearestTown: async (coordinates) => findNearestTown(await loadTables(), coordinates),
  };
}
