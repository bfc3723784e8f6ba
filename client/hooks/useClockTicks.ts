import { useEffectEvent, useLayoutEffect } from 'react';

import { useIsScreenActive } from './useIsScreenActive';
import { useRuntime } from './useRuntime';

/** Calls onTick when the screen becomes active, and every intervalMs while it stays active. */
export function useClockTicks(intervalMs: number, onTick: (now: Date) => void): void {
  const { clock } = useRuntime().services;
  const isActive = useIsScreenActive();
  const handleTick = useEffectEvent(() => onTick(clock.getNow()));

  // A layout effect, so that a screen is not painted with the time at which it was left.
  useLayoutEffect(() => {
    if (!isActive) return undefined;
    handleTick();
    return clock.subscribeToTicks(intervalMs, () => handleTick());
  }, [clock, intervalMs, isActive]);
}
