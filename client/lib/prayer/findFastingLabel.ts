import { type HijriCalendar, isInRamadan } from '@/lib/hijri/hijriCalendar';
import type { IsoDate } from '@/lib/time/isoDate';

import type { PrayerKey } from './prayerKeys';

export type FastingLabel = 'suhurEnds' | 'iftar';

/** date is the date of the prayer, which after Isha is not the current date. */
export function findFastingLabel(
  calendar: HijriCalendar,
  date: IsoDate,
  prayer: PrayerKey,
): FastingLabel | null {
  if (prayer !== 'fajr' && prayer !== 'maghrib') return null;
  if (!isInRamadan(calendar, date)) return null;
  return prayer === 'fajr' ? 'suhurEnds' : 'iftar';
}
