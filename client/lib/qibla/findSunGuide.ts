import { getPosition } from 'suncalc';

import { calculateTurnDegrees } from '@/lib/angles';
import type { Coordinates } from '@/lib/coordinates';

/** Where the Qibla is for a member who faces the sun. */
export interface SunGuide {
  side: 'left' | 'right' | 'toward' | 'opposite';
  degrees: number;
}

// Above this altitude the eye cannot judge the sun's direction.
const MAX_ALTITUDE_DEGREES = 75;
const IN_LINE_DEGREES = 2;

/** Returns null while the sun is down or near the zenith. */
export function findSunGuide(
  { latitude, longitude }: Coordinates,
  bearingDegrees: number,
  now: Date,
): SunGuide | null {
  const { altitude, azimuth } = getPosition(now, latitude, longitude);
  if (altitude <= 0 || altitude > MAX_ALTITUDE_DEGREES) return null;

  const turnDegrees = calculateTurnDegrees(azimuth, bearingDegrees);
  const degrees = Math.round(Math.abs(turnDegrees));
  if (degrees <= IN_LINE_DEGREES) return { side: 'toward', degrees };
  if (degrees >= 180 - IN_LINE_DEGREES) return { side: 'opposite', degrees };
  return { side: turnDegrees < 0 ? 'left' : 'right', degrees };
}
