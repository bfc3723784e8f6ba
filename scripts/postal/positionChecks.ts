import { iso1A2Code } from '@rapideditor/country-coder';

import { calculateDistanceKm, type Coordinates } from '@/lib/coordinates';
import type { PostalCountry } from '@/lib/places/places';

export interface CodePosition {
  code: string;
  coordinates: Coordinates;
}

const NEIGHBOURS_PER_SIDE = 4;
// At 4,000 km from the Kaaba, a position error of this size changes the bearing by about 0.7°.
const MAX_NEIGHBOUR_DISTANCE_KM = 50;
// The island is farther than that from the mainland.
const HELIGOLAND_CODE = '27498';

/** Returns the positions of the codes around code, the numerically nearest first. */
export function listNeighbours(sortedPositions: CodePosition[], code: string): Coordinates[] {
  const index = sortedPositions.findLastIndex((position) => position.code <= code);
  const calculateCodeGap = (position: CodePosition): number =>
    Math.abs(Number(position.code) - Number(code));
  return sortedPositions
    .slice(Math.max(0, index - NEIGHBOURS_PER_SIDE), index + NEIGHBOURS_PER_SIDE + 1)
    .filter((position) => position.code !== code)
    .sort((left, right) => calculateCodeGap(left) - calculateCodeGap(right))
    .map((position) => position.coordinates);
}

/** Returns the second-smallest distance, so that two misplaced codes cannot confirm each other. */
export function calculateNeighbourDistanceKm(
  coordinates: Coordinates,
  neighbours: Coordinates[],
): number {
  const distancesKm = neighbours.map((neighbour) => calculateDistanceKm(coordinates, neighbour));
  return distancesKm.sort((left, right) => left - right)[1] ?? Infinity;
}

export function findPositionViolation(
  country: PostalCountry,
  { code, coordinates }: CodePosition,
  neighbours: Coordinates[],
): string | null {
  const actualCountry = iso1A2Code([coordinates.longitude, coordinates.latitude]);
  if (actualCountry !== country) return `lies in ${actualCountry}`;
  if (code === HELIGOLAND_CODE) return null;
  const distanceKm = calculateNeighbourDistanceKm(coordinates, neighbours);
  return distanceKm > MAX_NEIGHBOUR_DISTANCE_KM
    ? `is ${Math.round(distanceKm)} km from its neighbouring codes`
    : null;
}

export function listPositionViolations(
  country: PostalCountry,
  sortedPositions: CodePosition[],
): string[] {
  return sortedPositions.flatMap(({ code, coordinates }) => {
    const violation = findPositionViolation(
      country,
      { code, coordinates },
      listNeighbours(sortedPositions, code),
    );
    return violation ? [`${country} ${code} ${violation}`] : [];
  });
}
