import type { Coordinates } from '@/lib/coordinates';
import type { PostalCountry } from '@/lib/places/places';
import { createSearchKey } from '@/lib/places/searchKey';

import { type GazetteerPlace, groupPlacesByName } from './gazetteer';
import {
  calculateNeighbourDistanceKm,
  findPositionViolation,
  listNeighbours,
} from './positionChecks';
import { listRecordNames, type PostalRecord } from './PostalRecord';

export interface LocatedRecord extends PostalRecord {
  coordinates: Coordinates;
  method: 'source coordinates' | 'place name' | 'neighbouring code';
}

// A place that shares only the first words of a name must be this close to the neighbouring codes.
const MAX_PARTIAL_MATCH_KM = 20;

/** Returns the keys of "Haid bei Ansfelden" and "Haid", the most specific first. */
function listNameKeys(name: string): string[] {
  const words = createSearchKey(name).split(' ');
  return words.map((_, index) => words.slice(0, words.length - index).join(' '));
}

function hasSameName(record: PostalRecord, { name, alternateNames }: GazetteerPlace): boolean {
  return listRecordNames(record).some(
    (recordName) =>
      createSearchKey(recordName) === createSearchKey(name) || alternateNames.includes(recordName),
  );
}

function createPlaceFinder(places: GazetteerPlace[]): (record: PostalRecord) => GazetteerPlace[] {
  const placesByKey = groupPlacesByName(places, createSearchKey);
  return (record) =>
    listRecordNames(record)
      .flatMap(listNameKeys)
      .map((key) => placesByKey.get(key) ?? [])
      .map((matches) => matches.filter(({ region }) => region === (record.canton ?? region)))
      .find((matches) => matches.length > 0) ?? [];
}

function copyNeighbourPosition(
  record: PostalRecord,
  locatedRecords: LocatedRecord[],
): LocatedRecord {
  // The first digit is the postal zone: the Swiss code 3999 is 130 km from 4001.
  const zoneRecords = locatedRecords.filter(({ code }) => code.startsWith(record.code.charAt(0)));
  const [coordinates] = listNeighbours(zoneRecords, record.code);
  if (!coordinates) throw new Error(`Postal code ${record.code} has no located neighbour`);
  return { ...record, coordinates, method: 'neighbouring code' };
}

function fillMissingPositions(
  records: PostalRecord[],
  locatedRecords: LocatedRecord[],
): LocatedRecord[] {
  const locatedByCode = new Map(locatedRecords.map((record) => [record.code, record]));
  return records.map(
    (record) => locatedByCode.get(record.code) ?? copyNeighbourPosition(record, locatedRecords),
  );
}

/** Repeats until stable, because each discarded position changes the neighbours of others. */
function completeTable(
  country: PostalCountry,
  records: PostalRecord[],
  locatedRecords: LocatedRecord[],
): LocatedRecord[] {
  let validRecords = locatedRecords;
  while (true) {
    const table = fillMissingPositions(records, validRecords);
    const remainingRecords = validRecords.filter(
      (record) => !findPositionViolation(country, record, listNeighbours(table, record.code)),
    );
    if (remainingRecords.length === validRecords.length) return table;
    validRecords = remainingRecords;
  }
}

/**
 * Gives each record the first position that passes the checks: the source's own, then that of a
 * place with its name. A record with neither takes the position of the numerically nearest code.
 */
export function locateRecords(
  country: PostalCountry,
  records: PostalRecord[],
  gazetteer: GazetteerPlace[],
): LocatedRecord[] {
  const findPlaces = createPlaceFinder(gazetteer.filter((place) => place.country === country));

  // The records whose position is unambiguous decide between places of the same name.
  const referencePositions = records.flatMap((record) => {
    const places = findPlaces(record).filter((place) => hasSameName(record, place));
    const coordinates = record.coordinates ?? (places.length === 1 ? places[0] : undefined);
    return coordinates ? [{ code: record.code, coordinates }] : [];
  });

  function findOwnPosition(record: PostalRecord): LocatedRecord | undefined {
    const neighbours = listNeighbours(referencePositions, record.code);
    const getDistanceKm = (place: Coordinates): number =>
      calculateNeighbourDistanceKm(place, neighbours);
    const isValid = (coordinates: Coordinates): boolean =>
      !findPositionViolation(country, { code: record.code, coordinates }, neighbours);

    if (record.coordinates && isValid(record.coordinates)) {
      return { ...record, coordinates: record.coordinates, method: 'source coordinates' };
    }
    const coordinates = findPlaces(record)
      .filter((place) => hasSameName(record, place) || getDistanceKm(place) <= MAX_PARTIAL_MATCH_KM)
      .sort((left, right) => getDistanceKm(left) - getDistanceKm(right))
      .find(isValid);
    return coordinates && { ...record, coordinates, method: 'place name' };
  }

  return completeTable(
    country,
    records,
    records.map(findOwnPosition).filter((record) => record !== undefined),
  );
}
