import { groupByKey } from '@/lib/collections';
import { POSTAL_COUNTRIES, type PostalCountry, type PostalEntry } from '@/lib/places/places';

import { createTownTable } from './postal/createTownTable';
import { type GazetteerPlace, loadGazetteer } from './postal/gazetteer';
import { type LocatedRecord, locateRecords } from './postal/locateRecords';
import { listPositionFaults } from './postal/positionChecks';
import { loadPostalRecords } from './postal/postalSources';
import { formatJsonEntries, saveFile } from './support/files';

function createPostalEntry({
  coordinates: { latitude, longitude },
  label,
}: LocatedRecord): PostalEntry {
  return { lat: Number(latitude.toFixed(3)), lon: Number(longitude.toFixed(3)), label };
}

function buildPostalTable(country: PostalCountry, gazetteer: GazetteerPlace[]): LocatedRecord[] {
  const records = locateRecords(country, loadPostalRecords(country), gazetteer);
  const faults = listPositionFaults(country, records);
  if (faults.length > 0) throw new Error(faults.join('\n'));

  saveFile(
    `postal/${country}.json`,
    `${formatJsonEntries(records.map((record) => [record.code, createPostalEntry(record)]))}\n`,
  );
  const methodCounts = [...groupByKey(records, ({ method }) => method)].map(
    ([method, group]) => `${group.length} by ${method}`,
  );
  console.log(`${country}: ${records.length} codes, located ${methodCounts.join(', ')}`);
  return records;
}

const gazetteer = loadGazetteer();
const postalRecords = POSTAL_COUNTRIES.flatMap((country) => buildPostalTable(country, gazetteer));
const townTable = createTownTable(gazetteer, postalRecords);
saveFile('postal/towns.json', `${JSON.stringify(townTable, null, 1)}\n`);
console.log(`towns.json: ${townTable.towns.length} towns`);
