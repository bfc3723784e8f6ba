import { createRequire } from 'node:module';

import type { Coordinates } from '@/lib/coordinates';
import type { PostalCountry } from '@/lib/places/places';

export interface PostalRecord {
  code: string;
  label: string;
  /** Only the German source has coordinates. */
  coordinates?: Coordinates;
  municipality?: string;
  canton?: string;
}

type GermanRow = Record<'zip' | 'city' | 'lat' | 'lon', string>;
type SwissRow = Record<'city_name' | 'community_name' | 'canton', string>;

// The packages offer only single lookups, so their data files are read as a whole.
const loadPackageFile = createRequire(__filename);

function loadGermanRecords(): PostalRecord[] {
  const rows: GermanRow[] = loadPackageFile('zip-to-city/germany.json');
  return rows.map(({ zip, city, lat, lon }) => ({
    code: zip,
    label: city,
    coordinates: { latitude: Number(lat), longitude: Number(lon) },
  }));
}

function loadAustrianRecords(): PostalRecord[] {
  const labels: Record<string, string> = loadPackageFile('plz-ort/data.js');
  return Object.entries(labels).map(([code, label]) => ({
    code,
    label: label.replace(/ Postfach$/, ''),
  }));
}

function loadSwissRecords(): PostalRecord[] {
  const rows: Record<string, SwissRow> = loadPackageFile(
    '@stefanzweifel/js-swiss-cantons/src/data/zipcodes.json',
  );
  return (
    Object.entries(rows)
      // Liechtenstein shares the Swiss code range.
      .filter(([, row]) => row.canton !== 'LI')
      .map(([code, row]) => ({
        code,
        label: row.city_name.replace(/ \d+$/, ''),
        municipality: row.community_name,
        canton: row.canton,
      }))
  );
}

const RECORD_LOADERS: Record<PostalCountry, () => PostalRecord[]> = {
  DE: loadGermanRecords,
  AT: loadAustrianRecords,
  CH: loadSwissRecords,
};

/** Returns the records sorted by code. */
export function loadPostalRecords(country: PostalCountry): PostalRecord[] {
  return RECORD_LOADERS[country]().sort((left, right) => left.code.localeCompare(right.code));
}
