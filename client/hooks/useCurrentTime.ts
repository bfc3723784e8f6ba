import { useState } from 'react';

import { useClockTicks } from './useClockTicks';
import { useRuntime } from './useRuntime';

/** Renders the calling component every intervalMs, so keep that component small. */
export function useCurrentTime(intervalMs: number): Date {
  const { clock } = useRuntime().services;
  const [now, setNow] = useState(() => clock.getNow());
  useClockTicks(intervalMs, setNow);
  return now;
}
