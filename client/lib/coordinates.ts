import { convertToDegrees, convertToRadians, normalizeDegrees } from './angles';

/** A position in decimal degrees; north and east are positive. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

const EARTH_RADIUS_KM = 6371;

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  const fromLatitude = convertToRadians(from.latitude);
  const toLatitude = convertToRadians(to.latitude);
  const longitudeDelta = convertToRadians(to.longitude - from.longitude);
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial great-circle bearing, clockwise from true north. */
export function calculateBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLatitude = convertToRadians(from.latitude);
  const toLatitude = convertToRadians(to.latitude);
  const longitudeDelta = convertToRadians(to.longitude - from.longitude);
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return normalizeDegrees(convertToDegrees(Math.atan2(east, north)));
}
