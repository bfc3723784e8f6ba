import { createRecord, groupByKey } from '@/lib/collections';
import { POSTAL_COUNTRIES, type PostalCountry, type PostalEntry } from '@/lib/places/places';

import { createTownTable } from './postal/createTownTable';
import { type GazetteerPlace, loadGazetteer } from './postal/gazetteer';
import { listTowns } from './postal/listTowns';
import { type LocatedRecord, locateRecords } from './postal/locateRecords';
import { listPositionViolations } from './postal/positionChecks';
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
  const violations = listPositionViolations(country, records);
  if (violations.length > 0) throw new Error(violations.join('\n'));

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
const recordsByCountry = createRecord(POSTAL_COUNTRIES, (country) =>
  buildPostalTable(country, gazetteer),
);
const townTable = createTownTable(listTowns(gazetteer, recordsByCountry));
saveFile('postal/towns.json', `${formatJsonEntries(Object.entries(townTable))}\n`);
console.log(`towns.json: ${townTable.names.length} towns`);
