import { calculateBearingDegrees, calculateDistanceKm, type Coordinates } from '@/lib/coordinates';

export interface Qibla {
  bearingDegrees: number;
  distanceKm: number;
}

const KAABA_COORDINATES: Coordinates = { latitude: 21.4225, longitude: 39.8262 };
const MIN_DISTANCE_KM = 0.05;

/** Returns null within 50 m of the Kaaba, where a position is too imprecise for a bearing. */
export function findQibla(coordinates: Coordinates): Qibla | null {
  const distanceKm = calculateDistanceKm(coordinates, KAABA_COORDINATES);
  if (distanceKm <= MIN_DISTANCE_KM) return null;
  return { bearingDegrees: calculateBearingDegrees(coordinates, KAABA_COORDINATES), distanceKm };
}
