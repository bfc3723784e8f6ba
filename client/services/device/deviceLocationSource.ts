import { Location, LocationProfile } from 'expo-location/next';

import { SECOND_MS } from '@/lib/time/durations';
import type { LocationSource, PositionResult } from '@/services/LocationSource';

const TIMEOUT_SECONDS = 12;
const MAX_FIX_AGE_SECONDS = 15 * 60;

async function requestPosition(): Promise<PositionResult> {
  const { granted } = await Location.requestForegroundPermissions();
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
  requestPosition: () => requestPosition().catch(() => ({ status: 'timeout' })),
};
