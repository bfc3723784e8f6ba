import type { Position } from './position';

export interface LabelledPosition extends Position {
  source: 'gps' | 'postal';
  /** For a GPS fix this is the nearest town, or empty if none is near. */
  label: string;
}

/** The stored location: the last GPS fix that the app requested, or an entered place. */
export interface QiblaLocation extends LabelledPosition {
  /** The phone's timezone at obtainedAt. Format version 1 did not record it. */
  deviceTimezone: string | null;
}
