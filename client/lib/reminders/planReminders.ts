import { createRange } from '@/lib/collections';
import { getUpcomingRamadan } from '@/lib/hijri/getUpcomingRamadan';
import type { HijriCalendar } from '@/lib/hijri/hijriCalendar';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import type { PrayerConfig } from '@/lib/prayer/PrayerConfig';
import {
  isObligatoryPrayer,
  PRAYER_KEYS,
  type PrayerKey,
  type PrayerOnDate,
} from '@/lib/prayer/prayerKeys';
import { addMinutes, DAYS_PER_WEEK } from '@/lib/time/durations';
import {
  addDays,
  countDaysBetween,
  getNextFriday,
  type IsoDate,
  listDates,
} from '@/lib/time/isoDate';
import { createZonedInstant, getZonedDate } from '@/lib/time/timezone';

import { findResumeDate } from './reminderPause';
import {
  getJumaSittingIndex,
  type ReminderSettings,
  type ReminderSubject,
} from './reminderSettings';

const OCCURRENCES_PER_PRAYER = 7;
const JUMA_OCCURRENCES = 12;
const SUHUR_ADVANCE_DAYS = 12 * DAYS_PER_WEEK;

export interface PlannedReminder {
  notificationId: string;
  subject: ReminderSubject;
  day: DayTimes;
  /** The time that Today shows. */
  time: Date;
  fireAt: Date;
  /** What the notification's "Prayed" action logs, or null if it has no action. */
  prayedTarget: PrayerOnDate | null;
}

export interface PlanOptions {
  config: PrayerConfig;
  settings: ReminderSettings;
  calendar: HijriCalendar;
  pausedUntil: IsoDate | null;
  now: Date;
}

interface PlanContext extends PlanOptions {
  /** Today, or the date on which the pause ends. */
  startDate: IsoDate;
  isUpcoming: (reminder: PlannedReminder) => boolean;
}

function createReminder(
  subject: ReminderSubject,
  day: DayTimes,
  time: Date,
  leadMinutes: number,
): PlannedReminder {
  return {
    notificationId: `${subject}-${day.date}`,
    subject,
    day,
    time,
    fireAt: addMinutes(time, -leadMinutes),
    prayedTarget: null,
  };
}

function createPrayerReminder(
  prayer: PrayerKey,
  day: DayTimes,
  leadMinutes: number,
): PlannedReminder {
  const hasPrayedAction = leadMinutes === 0 && isObligatoryPrayer(prayer);
  return {
    ...createReminder(prayer, day, day.times[prayer], leadMinutes),
    prayedTarget: hasPrayedAction ? { prayer, date: day.date } : null,
  };
}

function planPrayers({ config, settings, startDate, isUpcoming }: PlanContext): PlannedReminder[] {
  // The previous day's Isha can be after midnight, and the next day's Fajr reminder before it.
  const days = listDates({
    first: addDays(startDate, -1),
    last: addDays(startDate, OCCURRENCES_PER_PRAYER + 1),
  }).map((date) => getDayTimes(config, date));

  return PRAYER_KEYS.filter((prayer) => settings.enabled[prayer]).flatMap((prayer) =>
    days
      .map((day) => createPrayerReminder(prayer, day, settings.leadMinutes))
      .filter(isUpcoming)
      .slice(0, OCCURRENCES_PER_PRAYER),
  );
}

function planJuma({ config, settings, startDate, isUpcoming }: PlanContext): PlannedReminder[] {
  if (!settings.jumaEnabled) return [];
  const firstFriday = getNextFriday(startDate);
  // One more week, since the first Friday's reminder may have fired.
  return createRange(JUMA_OCCURRENCES + 1)
    .flatMap((weekIndex) => {
      const day = getDayTimes(config, addDays(firstFriday, weekIndex * DAYS_PER_WEEK));
      const sitting = day.jumaSittings[getJumaSittingIndex(settings, day.jumaSittings.length)];
      return sitting ? [createReminder('juma', day, sitting.time, settings.jumaLeadMinutes)] : [];
    })
    .filter(isUpcoming)
    .slice(0, JUMA_OCCURRENCES);
}

function planSuhur({
  config,
  settings,
  calendar,
  startDate,
  isUpcoming,
}: PlanContext): PlannedReminder[] {
  if (!settings.suhurEnabled) return [];
  const ramadan = getUpcomingRamadan(calendar, startDate);
  if (countDaysBetween(startDate, ramadan.first) > SUHUR_ADVANCE_DAYS) return [];
  return listDates(ramadan)
    .map((date) => getDayTimes(config, date))
    .map((day) => createReminder('suhur', day, day.times.fajr, settings.suhurLeadMinutes))
    .filter(isUpcoming);
}

/** Returns the upcoming reminders, sorted by fireAt. limitReminders applies the system's cap. */
export function planReminders(options: PlanOptions): PlannedReminder[] {
  const { config, pausedUntil, now } = options;
  const today = getZonedDate(now, config.timezone);
  const startDate = findResumeDate(pausedUntil, today) ?? today;
  const startTime = createZonedInstant(startDate, 0, config.timezone);
  const context: PlanContext = {
    ...options,
    startDate,
    isUpcoming: ({ fireAt }) => fireAt > now && fireAt >= startTime,
  };
  return [...planSuhur(context), ...planPrayers(context), ...planJuma(context)].sort(
    (left, right) => left.fireAt.getTime() - right.fireAt.getTime(),
  );
}
