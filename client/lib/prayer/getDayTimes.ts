import { createRecord } from '@/lib/collections';
import type { MosqueConfig } from '@/lib/config/parseMosqueConfig';
import { addMinutes } from '@/lib/time/durations';
import type { IsoDate } from '@/lib/time/isoDate';

import { calculateDayTimes } from './calculateDayTimes';
import {
  OBLIGATORY_PRAYERS,
  type ObligatoryPrayer,
  PRAYER_KEYS,
  type PrayerKey,
} from './prayerKeys';
import { createPrayerInstant, findTimetableDay } from './timetable';

export interface DayTimes {
  date: IsoDate;
  /** An Isha after midnight belongs to this record although its instant is on the next date. */
  times: Record<PrayerKey, Date>;
  iqamaTimes: Partial<Record<PrayerKey, Date>>;
  source: 'timetable' | 'calculated';
}

function findRuleIqama(
  config: MosqueConfig,
  date: IsoDate,
  prayer: ObligatoryPrayer,
  start: Date,
): Date | undefined {
  const rule = config.iqamaRules[prayer];
  if (rule === undefined) return undefined;
  if (typeof rule === 'number') return addMinutes(start, rule);

  const fixedTime = createPrayerInstant(date, prayer, rule, config.timezone);
  return fixedTime < start ? start : fixedTime;
}

/** The single source of a day's times: the mosque's timetable, or else the calculation. */
export function getDayTimes(config: MosqueConfig, date: IsoDate): DayTimes {
  const timetableDay = findTimetableDay(config.timetable, date);
  const times = timetableDay
    ? createRecord(PRAYER_KEYS, (prayer) =>
        createPrayerInstant(date, prayer, timetableDay[prayer], config.timezone),
      )
    : calculateDayTimes(config, date);

  const iqamaTimes = createRecord(OBLIGATORY_PRAYERS, (prayer) => {
    const clockTime = timetableDay?.iqama?.[prayer];
    if (clockTime === undefined) return findRuleIqama(config, date, prayer, times[prayer]);
    return clockTime === null
      ? undefined
      : createPrayerInstant(date, prayer, clockTime, config.timezone);
  });

  return { date, times, iqamaTimes, source: timetableDay ? 'timetable' : 'calculated' };
}

/** True for a calculated day of a mosque that has a timetable for other days. */
export function isOutsideTimetable(config: MosqueConfig, { source }: DayTimes): boolean {
  return source === 'calculated' && config.timetableRange !== null;
}
