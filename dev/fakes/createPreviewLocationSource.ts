import type { Coordinates } from '@/lib/coordinates';
import { calculateAgeMs, isDistant, type Position } from '@/lib/travel/position';
import type { LocationSource } from '@/services/LocationSource';
import { parseOrUndefined } from '@/stores/loadStoredData';

import { FakeLocationSource } from './FakeLocationSource';

// A reload with an unchanged now parameter sets the clock back. A move to other coordinates must
// still be dated after the location that the previous page saved.
function calculateFixTime(coordinates: Coordinates, now: Date): Date {
  const text = localStorage.getItem('munara.qiblaLocation') ?? '';
  const saved = (parseOrUndefined(JSON.parse, text) as { data?: Position } | undefined)?.data;
  const isSavedNewer = saved && isDistant(saved, coordinates) && calculateAgeMs(saved, now) <= 0;
  return isSavedNewer ? new Date(Date.parse(saved.obtainedAt) + 1) : now;
}

/** Simulates a phone whose system has a current fix at coordinates, or a denial for null. */
export function createPreviewLocationSource(
  coordinates: Coordinates | null,
  now: Date,
): LocationSource {
  const source = new FakeLocationSource({ status: 'denied' });
  if (coordinates) source.setPosition(coordinates, calculateFixTime(coordinates, now));
  return source;
}
