import { OBLIGATORY_PRAYERS, type ObligatoryPrayer, PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import type { PrayerPeriod } from '@/lib/prayer/prayerPeriod';

/** Returns yesterday's prayers whose time has not ended. It is empty from today's Fajr on. */
export function listOvernightPrayers({ today, previous }: PrayerPeriod): ObligatoryPrayer[] {
  if (previous.date >= today) return [];
  const currentIndex = PRAYER_KEYS.indexOf(previous.prayer);
  return OBLIGATORY_PRAYERS.filter((prayer) => PRAYER_KEYS.indexOf(prayer) >= currentIndex);
}
