import { createBundledPostalLookup } from '@/services/device/createBundledPostalLookup';

import AT from '../postal/AT.json';
import CH from '../postal/CH.json';
import DE from '../postal/DE.json';
import townTable from '../postal/towns.json';

export const postalTables = { DE, AT, CH };

/** The phone's lookup on the real tables, imported statically because Jest does not run import(). */
export const bundledPostalLookup = createBundledPostalLookup({
  loadPostalTable: async (country) => postalTables[country],
  loadTownTable: async () => townTable,
});
