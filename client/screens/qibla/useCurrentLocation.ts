import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { Position } from '@/lib/travel/position';
import type { LabelledPosition } from '@/lib/travel/QiblaLocation';
import { findCurrentPosition, type TravelState } from '@/lib/travel/travelState';

/** Returns the current position with its label. A last known position gets its nearest town. */
export function useCurrentLocation(state: TravelState): LabelledPosition | null {
  const { postalLookup } = useRuntime().services;
  const [lookup, setLookup] = useState<{ position: Position; label: string } | null>(null);
  const position = findCurrentPosition(state);
  const isSaved = position === state.savedLocation;

  useEffect(() => {
    if (!position || isSaved) return;
    void postalLookup
      .findNearestTown(position)
      .then((town) => setLookup({ position, label: town?.name ?? '' }));
  }, [isSaved, position, postalLookup]);

  if (!position) return null;
  if (isSaved) return state.savedLocation;
  return { ...position, source: 'gps', label: lookup?.position === position ? lookup.label : '' };
}
