import { calculateDistanceKm, type Coordinates } from '@/lib/coordinates';

import { calculateCellCoordinates, calculateCellIndex } from './gridCell';
import type { Place } from './places';
import { getTown, type TownTable } from './townTable';

interface NearbyTown {
  rowIndex: number;
  distanceKm: number;
  radiusKm: number;
}

const MAX_DISTANCE_KM = 30;
const KM_PER_LATITUDE_DEGREE = 111;
const MAX_LATITUDE_DELTA = MAX_DISTANCE_KM / KM_PER_LATITUDE_DEGREE;

function getRadiusKm({ sizeClasses }: TownTable, rowIndex: number): number {
  return sizeClasses.find(({ endRowIndex }) => rowIndex < endRowIndex)?.radiusKm ?? 0;
}

function listNearbyTowns(table: TownTable, coordinates: Coordinates): NearbyTown[] {
  const { latitude } = coordinates;
  const minCellIndex = calculateCellIndex({
    latitude: latitude - MAX_LATITUDE_DELTA,
    longitude: -180,
  });
  const maxCellIndex = calculateCellIndex({
    latitude: latitude + MAX_LATITUDE_DELTA,
    longitude: 180,
  });
  const nearbyTowns: NearbyTown[] = [];
  table.cellIndices.forEach((cellIndex, rowIndex) => {
    // This excludes the towns at other latitudes without the cost of the distance formula.
    if (cellIndex < minCellIndex || cellIndex > maxCellIndex) return;
    const distanceKm = calculateDistanceKm(calculateCellCoordinates(cellIndex), coordinates);
    if (distanceKm <= MAX_DISTANCE_KM) {
      nearbyTowns.push({ rowIndex, distanceKm, radiusKm: getRadiusKm(table, rowIndex) });
    }
  });
  return nearbyTowns;
}

/**
 * Prefers a town whose radius contains coordinates, since a suburb's centre can be nearer than that
 * of the city around them. Returns null if no town is within 30 km.
 */
export function findNearestTown(table: TownTable, coordinates: Coordinates): Place | null {
  const nearbyTowns = listNearbyTowns(table, coordinates);
  const [containingTown] = nearbyTowns
    .filter(({ distanceKm, radiusKm }) => distanceKm < radiusKm)
    .sort((left, right) => left.distanceKm / left.radiusKm - right.distanceKm / right.radiusKm);
  const [nearestTown] = nearbyTowns.sort((left, right) => left.distanceKm - right.distanceKm);
  const town = containingTown ?? nearestTown;
  return town ? getTown(table, town.rowIndex) : null;
}
