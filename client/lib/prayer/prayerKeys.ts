import type { IsoDate } from '@/lib/time/isoDate';

export const PRAYER_KEYS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type PrayerKey = (typeof PRAYER_KEYS)[number];

export const OBLIGATORY_PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type ObligatoryPrayer = (typeof OBLIGATORY_PRAYERS)[number];

export interface PrayerOnDate {
  prayer: ObligatoryPrayer;
  date: IsoDate;
}

export function isObligatoryPrayer(prayer: PrayerKey): prayer is ObligatoryPrayer {
  return prayer !== 'sunrise';
}
