import type { PostalCountry, PostalTable } from '@/lib/places/places';
import type { TownTable } from '@/lib/places/townTable';

export interface PlaceTables {
  loadPostalTable: (country: PostalCountry) => Promise<PostalTable>;
  loadTownTable: () => Promise<TownTable>;
}

const POSTAL_TABLE_IMPORTS: Record<PostalCountry, () => Promise<{ default: PostalTable }>> = {
  DE: () => import('../../../postal/DE.json'),
  AT: () => import('../../../postal/AT.json'),
  CH: () => import('../../../postal/CH.json'),
};

/** Evaluating a table takes up to tens of milliseconds, so each is imported on first use. */
export const placeTables: PlaceTables = {
  loadPostalTable: async (country) => (await POSTAL_TABLE_IMPORTS[country]()).default,
  loadTownTable: async () => (await import('../../../postal/towns.json')).default,
};
