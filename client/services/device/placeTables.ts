import type { PostalCountry, PostalTable, TownTable } from '@/lib/places/places';

import austria from '../../../postal/AT.json';
import switzerland from '../../../postal/CH.json';
import germany from '../../../postal/DE.json';
import towns from '../../../postal/towns.json';

export const POSTAL_TABLES: Record<PostalCountry, PostalTable> = {
  DE: germany,
  AT: austria,
  CH: switzerland,
};
export const TOWN_TABLE: TownTable = towns;
