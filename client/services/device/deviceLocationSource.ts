import { Location, LocationProfile } from 'expo-location/next';

import { SECOND_MS } from '@/lib/time/durations';
import type { Position } from '@/lib/travel/position';
import type { LocationSource, PositionResult } from '@/services/LocationSource';

const TIMEOUT_SECONDS = 12;
const MAX_FIX_AGE_SECONDS = 15 * 60;

async function hasAccess(): Promise<boolean> {
  const { granted } = await Location.getForegroundPermissions();
  return granted && Location.hasLocationServicesEnabled();
}

async function findLastKnownPosition(): Promise<Position | null> {
  if (!(await hasAccess())) return null;
  // With a timeout of 0, getPosition returns the cached fix and does not start the GPS.
  const position = await Location.getPosition({ timeout: 0 });
  if (!position) return null;
  const { latitude, longitude } = position.coordinates;
  return { latitude, longitude, obtainedAt: new Date(position.timestamp).toISOString() };
}

async function requestPosition(): Promise<PositionResult> {
  // After a grant of approximate location, each request would make Android ask for a precise one.
  const permission = await Location.getForegroundPermissions();
  const { granted } = permission.granted
    ? permission
    : await Location.requestForegroundPermissions();
  // iOS reports disabled services as a denial, so they are checked first.
  if (!Location.hasLocationServicesEnabled()) return { status: 'servicesDisabled' };
  if (!granted) return { status: 'denied' };

  const position = await Location.getPosition({
    timeout: TIMEOUT_SECONDS,
    maxCachedAge: MAX_FIX_AGE_SECONDS,
    // Android's default profile needs a network, which a traveller may lack.
    profile: LocationProfile.OTHER_NAVIGATION,
  });
  // After a timeout getPosition returns the last known fix, which may be from another country.
  const isCurrent = position && Date.now() - position.timestamp <= MAX_FIX_AGE_SECONDS * SECOND_MS;
  return isCurrent ? { status: 'found', coordinates: position.coordinates } : { status: 'timeout' };
}

export const deviceLocationSource: LocationSource = {
  hasAccess: () => hasAccess().catch(() => false),
  findLastKnownPosition: () => findLastKnownPosition().catch(() => null),
  requestPosition: () => requestPosition().catch(() => ({ status: 'timeout' })),
};
