import { normalizeDegrees } from '@/lib/angles';

const DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;
const SECTOR_DEGREES = 45;

/** Returns the nearest of the eight compass directions. */
export function getCompassDirection(bearingDegrees: number): (typeof DIRECTIONS)[number] {
  // From 337.5° the index is past the last entry.
  return DIRECTIONS[Math.round(normalizeDegrees(bearingDegrees) / SECTOR_DEGREES)] ?? 'north';
}
