import type { DayTimes } from '@/lib/prayer/DayTimes';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import type { PrayerConfig } from '@/lib/prayer/PrayerConfig';
import { addDays } from '@/lib/time/isoDate';

import { listIqamaWarnings } from '../config/checkIqamaRules';
import { listJumaWarnings } from '../config/checkJumaRules';

/** Warns of each iqama cell of days that is outside its prayer's time, and of such Juma cells. */
export function listCongregationWarnings(config: PrayerConfig, days: DayTimes[]): string[] {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  // listIqamaWarnings summarizes the days that it receives, and needs the next one for Isha's end.
  const iqamaWarnings = days.flatMap((day) => {
    const nextDate = addDays(day.date, 1);
    const nextDay = daysByDate.get(nextDate) ?? getDayTimes(config, nextDate);
    return listIqamaWarnings([day, { ...nextDay, iqamas: {} }], config.timezone);
  });
  const daysWithJumaCell = days.filter(({ jumaSittings }) => jumaSittings[0]?.field === null);
  return [...iqamaWarnings, ...listJumaWarnings(daysWithJumaCell, config.timezone)];
}
