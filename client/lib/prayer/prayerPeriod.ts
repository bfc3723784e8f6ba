import { addDays, type IsoDate } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';

import { type Congregation, findCongregation } from './congregation';
import type { DayTimes } from './DayTimes';
import { getDayTimes } from './getDayTimes';
import type { PrayerConfig } from './PrayerConfig';
import { PRAYER_KEYS, type PrayerKey } from './prayerKeys';

export interface PrayerOccurrence {
  prayer: PrayerKey;
  /** The date of the timetable row, which for an Isha after midnight is the previous day. */
  date: IsoDate;
  time: Date;
  congregation: Congregation | null;
}

/** The part of one date that lies between two consecutive prayer times. */
export interface PrayerPeriod {
  today: IsoDate;
  previous: PrayerOccurrence;
  next: PrayerOccurrence;
}

export function listPrayerOccurrences(day: DayTimes): PrayerOccurrence[] {
  return PRAYER_KEYS.map((prayer) => ({
    prayer,
    date: day.date,
    time: day.times[prayer],
    congregation: findCongregation(day, prayer),
  }));
}

export function calculatePrayerPeriod(config: PrayerConfig, now: Date): PrayerPeriod {
  const today = getZonedDate(now, config.timezone);
  const occurrences = [-1, 0, 1].flatMap((dayOffset) =>
    listPrayerOccurrences(getDayTimes(config, addDays(today, dayOffset))),
  );
  const nextIndex = occurrences.findIndex((occurrence) => occurrence.time > now);
  const previous = occurrences[nextIndex - 1];
  const next = occurrences[nextIndex];
  if (!previous || !next) {
    throw new RangeError(
      `No prayer times enclose now=${now.toISOString()} at latitude=${config.latitude}`,
    );
  }
  return { today, previous, next };
}

export function isInPrayerPeriod(period: PrayerPeriod, now: Date, timezone: string): boolean {
  return (
    now >= period.previous.time &&
    now < period.next.time &&
    getZonedDate(now, timezone) === period.today
  );
}

export function hasStarted(prayerTime: Date, period: PrayerPeriod): boolean {
  return prayerTime <= period.previous.time;
}
