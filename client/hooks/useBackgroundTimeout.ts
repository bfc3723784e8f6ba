import { useEffect, useEffectEvent } from 'react';

import { isWithinMaxAge, MINUTE_MS } from '@/lib/time/durations';

import { useRuntime } from './useRuntime';

const BACKGROUND_TIMEOUT_MS = 15 * MINUTE_MS;

/** Calls onTimeout on return to the foreground after at least BACKGROUND_TIMEOUT_MS. */
export function useBackgroundTimeout(onTimeout: () => void): void {
  const { clock, lifecycle } = useRuntime().services;
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    let leftAt: string | null = null;
    return lifecycle.subscribeToChanges(() => {
      const now = clock.getNow();
      if (!lifecycle.isInForeground()) {
        leftAt ??= now.toISOString();
        return;
      }
      if (leftAt !== null && !isWithinMaxAge(leftAt, BACKGROUND_TIMEOUT_MS, now)) handleTimeout();
      leftAt = null;
    });
  }, [clock, lifecycle]);
}
