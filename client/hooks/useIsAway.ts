import { getUtcOffsetMinutes } from '@/lib/time/timezone';
import { hasRecentDistantPosition } from '@/lib/travel/travelState';

import { useRuntime } from './useRuntime';
import { useTravelState } from './useTravelState';

/** True while the phone is distant from the mosque or has another UTC offset. */
export function useIsAway(): boolean {
  const { config, services } = useRuntime();
  const state = useTravelState();
  const deviceOffsetMinutes = services.clock.getDeviceUtcOffsetMinutes(state.now);
  const mosqueOffsetMinutes = getUtcOffsetMinutes(state.now, config.timezone);
  return deviceOffsetMinutes !== mosqueOffsetMinutes || hasRecentDistantPosition(state, config);
}
