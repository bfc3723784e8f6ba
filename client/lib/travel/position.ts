import { calculateDistanceKm, type Coordinates } from '@/lib/coordinates';
import { MINUTE_MS } from '@/lib/time/durations';

export interface Position extends Coordinates {
  /** An ISO datetime. */
  obtainedAt: string;
}

// Within this distance prayer times differ by about a minute.
const MAX_NEARBY_DISTANCE_KM = 25;
// A fix can be dated by the satellites' clock, and a screen's now is that of its last tick.
const MAX_CLOCK_SKEW_MS = 15 * MINUTE_MS;

export function isDistant(from: Coordinates, to: Coordinates): boolean {
  return calculateDistanceKm(from, to) > MAX_NEARBY_DISTANCE_KM;
}

/** Returns Infinity if the age is unknown because the clock was set back. */
export function calculateAgeMs({ obtainedAt }: Position, now: Date): number {
  const ageMs = now.getTime() - Date.parse(obtainedAt);
  return ageMs < -MAX_CLOCK_SKEW_MS ? Infinity : ageMs;
}
