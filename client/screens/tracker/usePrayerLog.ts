import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import type { IsoDate } from '@/lib/time/isoDate';
import { getPrayerLog } from '@/lib/tracker/prayerLogs';
import type { PrayerLog } from '@/lib/tracker/TrackerData';

export function usePrayerLog(date: IsoDate): PrayerLog {
  return useStore(useRuntime().stores.prayerLogs, ({ data }) => getPrayerLog(data, date));
}
