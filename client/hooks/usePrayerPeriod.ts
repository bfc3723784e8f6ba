import { useState } from 'react';

import {
  calculatePrayerPeriod,
  isInPrayerPeriod,
  type PrayerPeriod,
} from '@/lib/prayer/prayerPeriod';
import { MINUTE_MS } from '@/lib/time/durations';

import { useClockTicks } from './useClockTicks';
import { useRuntime } from './useRuntime';

/** Changes at each prayer time and at midnight, all of which are on whole minutes. */
export function usePrayerPeriod(): PrayerPeriod {
  const { config, services } = useRuntime();
  const [period, setPeriod] = useState(() =>
    calculatePrayerPeriod(config, services.clock.getNow()),
  );
  useClockTicks(MINUTE_MS, (now) => {
    if (!isInPrayerPeriod(period, now, config.timezone)) {
      setPeriod(calculatePrayerPeriod(config, now));
    }
  });
  return period;
}
