import { createSearchKey } from '@/lib/places/searchKey';

import type { PostalRecord } from './PostalRecord';

type SwissRow = Record<'city_name' | 'community_name' | 'canton', string>;

// The source keeps one arbitrary row of a code that several municipalities share. These are the
// codes whose row omits their main town. The list is model-labelled.
const MAIN_MUNICIPALITIES: Record<string, string> = {
  1040: 'Echallens',
  1180: 'Rolle',
  1227: 'Carouge',
  1470: 'Estavayer-le-Lac',
  1510: 'Moudon',
  1723: 'Marly',
  1820: 'Montreux',
  3053: 'Münchenbuchsee',
  3303: 'Jegenstorf',
  3422: 'Kirchberg (BE)',
  3714: 'Frutigen',
  3800: 'Interlaken',
  3855: 'Brienz (BE)',
  3860: 'Meiringen',
  3953: 'Leuk',
  3963: 'Crans-Montana',
  4704: 'Niederbipp',
  5012: 'Schönenwerd',
  5242: 'Birr',
  6005: 'Luzern',
  6340: 'Baar',
  6900: 'Lugano',
  8135: 'Langnau am Albis',
  8212: 'Neuhausen am Rheinfall',
  8580: 'Amriswil',
  9050: 'Appenzell',
  9470: 'Buchs (SG)',
};

/** Labels each code with its municipality. */
export function createSwissRecords(rowsByCode: Record<string, SwissRow>): PostalRecord[] {
  // Liechtenstein shares the Swiss code range, and 9999 is a placeholder for a lake.
  const entries = Object.entries(rowsByCode).filter(
    ([code, row]) => row.canton !== 'LI' && code !== '9999',
  );
  const municipalitiesByKey = new Map(
    entries.map(([, row]) => [
      createSearchKey(`${row.canton} ${row.community_name}`),
      row.community_name,
    ]),
  );

  return entries.map(([code, row]) => {
    const locality = row.city_name.replace(/ \d+$/, '');
    // A row of a town that extends across its border can name the neighbour, or even a lake.
    const ownMunicipality = municipalitiesByKey.get(createSearchKey(`${row.canton} ${locality}`));
    const label = MAIN_MUNICIPALITIES[code] ?? ownMunicipality ?? row.community_name;
    return { code, label, locality, canton: row.canton };
  });
}
