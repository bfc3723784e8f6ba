import type { PlaceTables } from '@/lib/places/places';

import austria from '../../../postal/AT.json';
import switzerland from '../../../postal/CH.json';
import germany from '../../../postal/DE.json';
import towns from '../../../postal/towns.json';

export const placeTables: PlaceTables = {
  postalTables: { DE: germany, AT: austria, CH: switzerland },
  townTable: towns,
};
