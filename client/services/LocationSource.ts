import type { Coordinates } from '@/lib/coordinates';
import type { Position } from '@/lib/travel/position';

export type LocationFailure = 'denied' | 'servicesDisabled' | 'timeout';
export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: LocationFailure };

/** No method rejects, and only requestPosition prompts or starts the GPS. */
export interface LocationSource {
  /** True if the permission is granted and the location services are on. */
  hasAccess(): Promise<boolean>;
  /** Returns the system's cached fix, or null if there is none or hasAccess is false. */
  findLastKnownPosition(): Promise<Position | null>;
  /** Asks for the permission unless it is granted. */
  requestPosition(): Promise<PositionResult>;
}
