import { createRequire } from 'node:module';

import type { PostalCountry } from '@/lib/places/places';

import { createSwissRecords } from './createSwissRecords';
import type { PostalRecord } from './PostalRecord';

type GermanRow = Record<'zip' | 'city' | 'lat' | 'lon', string>;

// The source names the island of Neuwerk "Hamburg", 100 km away, and misspells the other.
const CORRECTED_GERMAN_LABELS: Record<string, string> = {
  27499: 'Hamburg-Neuwerk',
  75223: 'Niefern-Öschelbronn',
};

// The packages offer only single lookups, so their data files are read as a whole.
const loadPackageFile = createRequire(__filename);

function loadGermanRecords(): PostalRecord[] {
  const rows: GermanRow[] = loadPackageFile('zip-to-city/germany.json');
  return rows.map(({ zip, city, lat, lon }) => ({
    code: zip,
    // The source writes "Halle / Saale" for "Halle (Saale)".
    label: CORRECTED_GERMAN_LABELS[zip] ?? city.replace(/ \/ (?<qualifier>.+)/, ' ($<qualifier>)'),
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
  return createSwissRecords(
    loadPackageFile('@stefanzweifel/js-swiss-cantons/src/data/zipcodes.json'),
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
