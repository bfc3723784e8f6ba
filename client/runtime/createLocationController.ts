import { createStore } from 'zustand/vanilla';

import type { Coordinates } from '@/lib/coordinates';
import { formatPlace, type Place } from '@/lib/places/places';
import { isLocationReusable, type QiblaLocation } from '@/lib/qibla/qiblaLocation';
import { HOUR_MS, isWithinMaxAge } from '@/lib/time/durations';
import type { LocationFailure } from '@/services/LocationSource';
import type { ReadonlyStore } from '@/stores/createPersistedStore';

import type { RuntimeDependencies } from './RuntimeDependencies';

export interface LocationStatus {
  /** "idle" means that the stored location is in use. */
  activity: 'idle' | 'locating' | 'searching';
  /** The outcome of the last position request, if it failed. */
  failure: LocationFailure | null;
}

export interface LocationController {
  status: ReadonlyStore<LocationStatus>;
  requestGpsLocation: () => Promise<void>;
  refreshExpiredLocation: () => Promise<void>;
  startSearch: () => void;
  cancelSearch: () => void;
  selectPlace: (place: Place, label?: string) => void;
}

// Android's permission prompt itself causes a foreground event, so an immediate retry would loop.
const RETRY_DELAY_MS = HOUR_MS;

export function createLocationController({
  services,
  stores,
}: RuntimeDependencies): LocationController {
  const { clock, locationSource, postalLookup } = services;
  const status = createStore<LocationStatus>(() => ({ activity: 'idle', failure: null }));
  let failedAt: string | null = null;

  function saveLocation(
    source: QiblaLocation['source'],
    { latitude, longitude }: Coordinates,
    label: string,
  ): void {
    const obtainedAt = clock.getNow().toISOString();
    void stores.qiblaLocation.updateData(() => ({
      source,
      latitude,
      longitude,
      label,
      obtainedAt,
    }));
    status.setState({ activity: 'idle' });
  }

  async function locateDevice(activityOnFailure: 'idle' | 'searching'): Promise<void> {
    status.setState({ activity: 'locating', failure: null });
    const result = await locationSource.requestPosition();
    const town =
      result.status === 'found' ? await postalLookup.findNearestTown(result.coordinates) : null;

    // A late result must not replace the member's own search.
    if (status.getState().activity !== 'locating') return;
    if (result.status === 'found') {
      saveLocation('gps', result.coordinates, town?.name ?? '');
    } else {
      failedAt = clock.getNow().toISOString();
      status.setState({ activity: activityOnFailure, failure: result.status });
    }
  }

  async function refreshExpiredLocation(): Promise<void> {
    await stores.qiblaLocation.syncStorage();
    const location = stores.qiblaLocation.getState().data;
    const now = clock.getNow();
    if (status.getState().activity !== 'idle' || isLocationReusable(location, now)) return;
    if (failedAt !== null && isWithinMaxAge(failedAt, RETRY_DELAY_MS, now)) return;
    // A member who entered a place is not asked for it again each day.
    await locateDevice(location?.source === 'postal' ? 'idle' : 'searching');
  }

  return {
    status,
    refreshExpiredLocation,
    requestGpsLocation: () => locateDevice('searching'),
    startSearch: () => status.setState({ activity: 'searching' }),
    cancelSearch: () => status.setState({ activity: 'idle' }),
    selectPlace: (place, label = formatPlace(place)) => saveLocation('postal', place, label),
  };
}
