import { createStore } from 'zustand/vanilla';

import type { Coordinates } from '@/lib/coordinates';
import { HOUR_MS, isWithinMaxAge } from '@/lib/time/durations';
import type { Position } from '@/lib/travel/position';
import type { QiblaLocation } from '@/lib/travel/QiblaLocation';
import {
  hasLeftSavedLocation,
  hasValidEnteredPlace,
  isSavedLocationReusable,
  type TravelState,
} from '@/lib/travel/travelState';
import type { LocationFailure } from '@/services/LocationSource';
import type { ReadonlyStore } from '@/stores/createPersistedStore';

import type { RuntimeDependencies } from './RuntimeDependencies';

export interface LocationStatus {
  activity: 'idle' | 'locating' | 'searching';
  /** Set by a failed position request, until the next activity. */
  failure: LocationFailure | null;
}

export interface LocationController {
  status: ReadonlyStore<LocationStatus>;
  /** The system's cached fix. It is held in memory only. */
  lastKnownPosition: ReadonlyStore<Position | null>;
  /** Neither prompts nor starts the GPS, and does nothing in the background. */
  refreshLastKnownPosition: () => Promise<void>;
  /** Requests a position unless the saved location is reusable. */
  refreshSavedLocation: () => Promise<void>;
  requestGpsLocation: () => Promise<void>;
  /** Repeats a request that failed for lack of access, if the phone's settings now allow it. */
  retryIfAccessGranted: () => Promise<void>;
  startSearch: () => void;
  cancelSearch: () => void;
  selectPlace: (coordinates: Coordinates, label: string) => void;
}

// Android's permission prompt itself causes a foreground event, so an immediate retry would loop.
const RETRY_DELAY_MS = HOUR_MS;

export function createLocationController({
  services,
  stores,
}: RuntimeDependencies): LocationController {
  const { clock, lifecycle, locationSource, postalLookup } = services;
  const status = createStore<LocationStatus>(() => ({ activity: 'idle', failure: null }));
  const lastKnownPosition = createStore<Position | null>(() => null);
  let failedAt: string | null = null;

  function getTravelState(): TravelState {
    return {
      savedLocation: stores.qiblaLocation.getState().data,
      lastKnownPosition: lastKnownPosition.getState(),
      deviceTimezone: clock.getDeviceTimezone(),
      now: clock.getNow(),
    };
  }

  function setActivity(activity: LocationStatus['activity']): void {
    status.setState({ activity, failure: null });
  }

  function saveLocation(
    source: QiblaLocation['source'],
    { latitude, longitude }: Coordinates,
    label: string,
  ): void {
    const obtainedAt = clock.getNow().toISOString();
    const deviceTimezone = clock.getDeviceTimezone();
    const location = { source, latitude, longitude, label, obtainedAt, deviceTimezone };
    void stores.qiblaLocation.updateData(() => location);
    setActivity('idle');
  }

  async function locateDevice(trigger: 'automatic' | 'manual'): Promise<void> {
    setActivity('locating');
    const result = await locationSource.requestPosition();
    const town =
      result.status === 'found' ? await postalLookup.findNearestTown(result.coordinates) : null;

    // A late result must not replace the member's own search.
    if (status.getState().activity !== 'locating') return;
    if (result.status === 'found') {
      saveLocation('gps', result.coordinates, town?.name ?? '');
    } else {
      failedAt = clock.getNow().toISOString();
      const keepsPlace = trigger === 'automatic' && hasValidEnteredPlace(getTravelState());
      status.setState({ activity: keepsPlace ? 'idle' : 'searching', failure: result.status });
    }
  }

  async function refreshLastKnownPosition(): Promise<void> {
    if (!lifecycle.isInForeground()) return;
    lastKnownPosition.setState(await locationSource.findLastKnownPosition());
  }

  async function refreshSavedLocation(): Promise<void> {
    await Promise.all([stores.qiblaLocation.syncStorage(), refreshLastKnownPosition()]);
    const state = getTravelState();
    if (status.getState().activity !== 'idle' || isSavedLocationReusable(state)) return;

    const hasFallback = state.savedLocation !== null && !hasLeftSavedLocation(state);
    const hasJustFailed = failedAt !== null && isWithinMaxAge(failedAt, RETRY_DELAY_MS, state.now);
    if (hasFallback && hasJustFailed) return;
    await locateDevice('automatic');
  }

  async function retryIfAccessGranted(): Promise<void> {
    if (!(await locationSource.hasAccess())) return;
    const { failure } = status.getState();
    if (failure === 'denied' || failure === 'servicesDisabled') await locateDevice('manual');
  }

  return {
    status,
    lastKnownPosition,
    refreshLastKnownPosition,
    refreshSavedLocation,
    retryIfAccessGranted,
    requestGpsLocation: () => locateDevice('manual'),
    startSearch: () => setActivity('searching'),
    cancelSearch: () => setActivity('idle'),
    selectPlace: (coordinates, label) => saveLocation('postal', coordinates, label),
  };
}
