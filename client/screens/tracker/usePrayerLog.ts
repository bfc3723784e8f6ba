import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import type { IsoDate } from '@/lib/time/isoDate';
import { getPrayerLog, type PrayerLog } from '@/lib/tracker/prayerLogs';

export function usePrayerLog(date: IsoDate): PrayerLog {
  return useStore(useRuntime().stores.prayerLogs, ({ data }) => getPrayerLog(data, date));
}
