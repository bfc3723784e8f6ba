import { useState } from 'react';

import { MINUTE_MS } from '@/lib/time/durations';
import type { IsoDate } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';

import { useClockTicks } from './useClockTicks';
import { useRuntime } from './useRuntime';

/** Returns the current date in the mosque's timezone. */
export function useToday(): IsoDate {
  const { config, services } = useRuntime();
  const [today, setToday] = useState(() => getZonedDate(services.clock.getNow(), config.timezone));
  useClockTicks(MINUTE_MS, (now) => setToday(getZonedDate(now, config.timezone)));
  return today;
}
