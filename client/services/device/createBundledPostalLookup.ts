import { createPostalPlace } from '@/lib/places/places';
import {
  createTownIndex,
  findNearestTown,
  findTowns,
  type TownIndex,
} from '@/lib/places/townIndex';
import type { PostalLookup } from '@/services/PostalLookup';

async function loadTownIndex(): Promise<TownIndex> {
  const { POSTAL_TABLES, TOWN_TABLE } = await import('./postalTables');
  return createTownIndex(TOWN_TABLE, POSTAL_TABLES);
}

/** The tables are loaded on first use. */
export function createBundledPostalLookup(): PostalLookup {
  let townIndex: Promise<TownIndex> | undefined;
  const getTownIndex = (): Promise<TownIndex> => (townIndex ??= loadTownIndex());

  return {
    async findPostalCode(country, postalCode) {
      const { POSTAL_TABLES } = await import('./postalTables');
      const entry = POSTAL_TABLES[country][postalCode];
      return entry ? createPostalPlace(postalCode, entry) : null;
    },
    findTowns: async (query) => findTowns(await getTownIndex(), query),
    findNearestTown: async (coordinates) => findNearestTown(await getTownIndex(), coordinates),
  };
}
