import { groupByKey } from '@/lib/collections';
import { calculateDistanceKm, type Coordinates } from '@/lib/coordinates';
import { MAX_TOWN_RADIUS_KM, type PostalCountry } from '@/lib/places/places';
import { createSearchKey, createUnqualifiedKey } from '@/lib/places/searchKey';

import { type GazetteerPlace, groupPlacesByName } from './gazetteer';
import type { LocatedRecord } from './locateRecords';
import { listRecordNames } from './PostalRecord';
import type { Town } from './Town';

/** The codes of one town, each as a town of its own. */
type CodeCluster = [Town, ...Town[]];

// A gazetteer place of the same name is the same town if it is this close to one of its codes.
const MAX_PLACE_DISTANCE_KM = 10;

function isNearCluster(cluster: CodeCluster, coordinates: Coordinates, maxKm: number): boolean {
  return cluster.some((town) => calculateDistanceKm(town, coordinates) < maxKm);
}

function clusterByDistance(namesakes: Town[]): CodeCluster[] {
  const clusters: CodeCluster[] = [];
  for (const town of namesakes) {
    const cluster = clusters.find((other) => isNearCluster(other, town, MAX_TOWN_RADIUS_KM));
    if (cluster) cluster.push(town);
    else clusters.push([town]);
  }
  return clusters;
}

/** Lists a town with several codes once, under the postal name ("München", not GeoNames' "Munich"). */
export function listPostalTowns(
  country: PostalCountry,
  records: LocatedRecord[],
  gazetteer: GazetteerPlace[],
): Town[] {
  const placesByKey = groupPlacesByName(
    gazetteer
      .filter((place) => place.country === country)
      .sort((left, right) => right.population - left.population),
    createUnqualifiedKey,
  );

  function createTown(cluster: CodeCluster): Town {
    const [town] = cluster;
    const places = (placesByKey.get(createUnqualifiedKey(town.name)) ?? []).filter((place) =>
      isNearCluster(cluster, place, MAX_PLACE_DISTANCE_KM),
    );
    const gazetteerPlace =
      places.find(({ name }) => createSearchKey(name) === createSearchKey(town.name)) ?? places[0];
    const { latitude, longitude } = gazetteerPlace ?? town;
    return { ...town, latitude, longitude, gazetteerPlace };
  }

  const townsPerCode = records.flatMap((record) =>
    listRecordNames(record)
      .reverse()
      .map((name) => ({
        name,
        country,
        postalCode: record.code,
        latitude: record.coordinates.latitude,
        longitude: record.coordinates.longitude,
      })),
  );
  return [...groupByKey(townsPerCode, ({ name }) => createSearchKey(name)).values()]
    .flatMap(clusterByDistance)
    .map(createTown);
}
