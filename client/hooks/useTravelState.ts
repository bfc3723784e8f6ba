import { useState } from 'react';
import { useStore } from 'zustand';

import { MINUTE_MS } from '@/lib/time/durations';
import type { TravelState } from '@/lib/travel/travelState';

import { useClockTicks } from './useClockTicks';
import { useRuntime } from './useRuntime';

/** Renders the calling component every minute. It calls no location API. */
export function useTravelState(): TravelState {
  const { locationController, services, stores } = useRuntime();
  const { clock } = services;
  const savedLocation = useStore(stores.qiblaLocation, ({ data }) => data);
  const lastKnownPosition = useStore(locationController.lastKnownPosition);
  const [now, setNow] = useState(() => clock.getNow());
  const [deviceTimezone, setDeviceTimezone] = useState(() => clock.getDeviceTimezone());
  useClockTicks(MINUTE_MS, (instant) => {
    setNow(instant);
    setDeviceTimezone(clock.getDeviceTimezone());
  });
  return { savedLocation, lastKnownPosition, deviceTimezone, now };
}
