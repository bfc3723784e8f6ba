import type { Coordinates } from '@/lib/coordinates';
import { DAY_MS, isWithinMaxAge } from '@/lib/time/durations';

export interface QiblaLocation extends Coordinates {
  source: 'gps' | 'postal';
  /** For a GPS fix this is the nearest town, or empty if none is near. */
  label: string;
  /** An ISO datetime. */
  obtainedAt: string;
}

export function isLocationReusable(location: QiblaLocation | null, now: Date): boolean {
  return location !== null && isWithinMaxAge(location.obtainedAt, DAY_MS, now);
}
