import type { Coordinates } from '@/lib/coordinates';

export type LocationFailure = 'denied' | 'servicesDisabled' | 'timeout';
export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: LocationFailure };

export interface LocationSource {
  /** Asks for the permission if the member has not answered yet. Never rejects. */
  requestPosition(): Promise<PositionResult>;
}
