import type { IsoDate } from '@/lib/time/isoDate';

import { calculateDayTimes } from './calculateDayTimes';
import type { DayTimes, StartTimes } from './DayTimes';
import { findRepeatedTimes } from './findRepeatedTimes';
import type { PrayerConfig } from './PrayerConfig';
import { resolveCongregations } from './resolveCongregations';
import { createPrayerInstants, findTimetableDay, type TimetableDay } from './timetable';

function getStartTimes(
  config: PrayerConfig,
  date: IsoDate,
  timetableDay: TimetableDay | undefined,
): StartTimes {
  if (timetableDay) {
    const times = createPrayerInstants(date, timetableDay, config.timezone);
    return { date, times, source: 'timetable' };
  }
  const repeatedTimes = findRepeatedTimes(config, date);
  return repeatedTimes ?? { date, times: calculateDayTimes(config, date), source: 'calculated' };
}

/** The single source of a day's times: the timetable, another year of it, or the calculation. */
export function getDayTimes(config: PrayerConfig, date: IsoDate): DayTimes {
  const timetableDay = findTimetableDay(config.timetable, date);
  return resolveCongregations(config, getStartTimes(config, date, timetableDay), timetableDay);
}

/** True for a calculated day of a mosque that has a timetable for other days. */
export function isOutsideTimetable(config: PrayerConfig, { source }: DayTimes): boolean {
  return source === 'calculated' && config.timetableRange !== null;
}
