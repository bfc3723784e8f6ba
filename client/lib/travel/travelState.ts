import type { Coordinates } from '@/lib/coordinates';
import { DAY_MS } from '@/lib/time/durations';

import { calculateAgeMs, isDistant, type Position } from './position';
import type { QiblaLocation } from './QiblaLocation';

/** What is known about the phone's position without a prompt and without starting the GPS. */
export interface TravelState {
  savedLocation: QiblaLocation | null;
  lastKnownPosition: Position | null;
  deviceTimezone: string;
  now: Date;
}

const MAX_REUSE_AGE_MS = DAY_MS;
const MAX_AWAY_AGE_MS = 3 * DAY_MS;

function findNewestPosition(state: TravelState): Position | null {
  const { savedLocation, lastKnownPosition, now } = state;
  if (!savedLocation || !lastKnownPosition) return savedLocation ?? lastKnownPosition;
  return calculateAgeMs(lastKnownPosition, now) < calculateAgeMs(savedLocation, now)
    ? lastKnownPosition
    : savedLocation;
}

/** Returns the newest position, or null if a timezone change shows that the phone has left it. */
export function findCurrentPosition(state: TravelState): Position | null {
  const { savedLocation, deviceTimezone } = state;
  const position = findNewestPosition(state);
  if (!position || !savedLocation?.deviceTimezone) return position;
  const hasTimezoneChanged = savedLocation.deviceTimezone !== deviceTimezone;
  return hasTimezoneChanged && !isDistant(position, savedLocation) ? null : position;
}

/** True if the timezone has changed since savedLocation, or a newer position is distant from it. */
export function hasLeftSavedLocation(state: TravelState): boolean {
  if (!state.savedLocation) return false;
  const position = findCurrentPosition(state);
  return position === null || isDistant(position, state.savedLocation);
}

export function isSavedLocationReusable(state: TravelState): boolean {
  const { savedLocation, now } = state;
  if (!savedLocation || hasLeftSavedLocation(state)) return false;
  return calculateAgeMs(savedLocation, now) < MAX_REUSE_AGE_MS;
}

/** A place that the member entered does not expire, since the GPS may never be available. */
export function hasValidEnteredPlace(state: TravelState): boolean {
  return state.savedLocation?.source === 'postal' && !hasLeftSavedLocation(state);
}

/** True if the newest position is from the last three days and distant from mosque. */
export function hasRecentDistantPosition(state: TravelState, mosque: Coordinates): boolean {
  const position = findNewestPosition(state);
  if (!position) return false;
  return calculateAgeMs(position, state.now) < MAX_AWAY_AGE_MS && isDistant(position, mosque);
}
