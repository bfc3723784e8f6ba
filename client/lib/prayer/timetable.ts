import { z } from 'zod/v3';

import { createRecord } from '@/lib/collections';
import { clockTimeField } from '@/lib/fields';
import { type ClockTime, NOON_MINUTE, parseClockTime } from '@/lib/time/clockTime';
import { MINUTES_PER_DAY } from '@/lib/time/durations';
import type { DateRange, IsoDate } from '@/lib/time/isoDate';
import { createZonedInstant } from '@/lib/time/timezone';

import { OBLIGATORY_PRAYERS, PRAYER_KEYS, type PrayerKey } from './prayerKeys';

/** Version 1 lacks only the optional juma cell, so it loads without a migration. */
export const TIMETABLE_FORMAT_VERSION = 2;

export const timetableDaySchema = z.strictObject({
  ...createRecord(PRAYER_KEYS, () => clockTimeField),
  // null means that the day has no iqama for the prayer; an absent key defers to iqamaRules.
  iqama: z
    .strictObject(createRecord(OBLIGATORY_PRAYERS, () => clockTimeField.nullish()))
    .optional(),
  // The sittings of a Friday; an absent key defers to the config.
  juma: z.array(clockTimeField).min(1).optional(),
});
export type TimetableDay = z.infer<typeof timetableDaySchema>;

/** A day is validated when it is read, so the length of the table does not delay the launch. */
export type Timetable = Readonly<Record<IsoDate, unknown>>;

export function findTimetableDay(timetable: Timetable, date: IsoDate): TimetableDay | undefined {
  return date in timetable ? timetableDaySchema.safeParse(timetable[date]).data : undefined;
}

/**
 * Returns minutes relative to the midnight that starts the prayer's date. An evening prayer with
 * a morning time is on the next day, and a Fajr with an evening time on the previous one.
 */
function parsePrayerClockTime(prayer: PrayerKey, clockTime: ClockTime): number {
  const minuteOfDay = parseClockTime(clockTime);
  const isEveningPrayer = prayer === 'maghrib' || prayer === 'isha';
  if (isEveningPrayer && minuteOfDay < NOON_MINUTE) return minuteOfDay + MINUTES_PER_DAY;
  if (prayer === 'fajr' && minuteOfDay >= NOON_MINUTE) return minuteOfDay - MINUTES_PER_DAY;
  return minuteOfDay;
}

export function createPrayerInstant(
  date: IsoDate,
  prayer: PrayerKey,
  clockTime: ClockTime,
  timezone: string,
): Date {
  return createZonedInstant(date, parsePrayerClockTime(prayer, clockTime), timezone);
}

export function createPrayerInstants(
  date: IsoDate,
  day: TimetableDay,
  timezone: string,
): Record<PrayerKey, Date> {
  return createRecord(PRAYER_KEYS, (prayer) =>
    createPrayerInstant(date, prayer, day[prayer], timezone),
  );
}

/** Returns null for an empty timetable. Dates within the range may be absent. */
export function findTimetableRange(timetable: Timetable): DateRange | null {
  const dates = Object.keys(timetable).sort();
  const first = dates[0];
  const last = dates.at(-1);
  return first && last ? { first, last } : null;
}
