import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import {
  isObligatoryPrayer,
  type PrayerOnDate,
  PRAYER_KEYS,
  type PrayerKey,
} from '@/lib/prayer/prayerKeys';
import { addMinutes } from '@/lib/time/durations';
import { addDays, isFridayDate, type IsoDate, listDates } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';

import { getJumaSittingIndex, type ReminderSettings } from './reminderSettings';

// iOS keeps at most 64 pending notifications.
const MAX_PENDING_REMINDERS = 60;
const OCCURRENCES_PER_PRAYER = 7;

export interface PlannedReminder {
  notificationId: string;
  subject: PrayerKey | 'juma';
  /** The time that Today shows. */
  time: Date;
  fireAt: Date;
  /** What the notification's "Prayed" action logs, or null if it has no action. */
  prayedTarget: PrayerOnDate | null;
}

function createReminder(
  subject: PlannedReminder['subject'],
  date: IsoDate,
  time: Date,
  leadMinutes: number,
): PlannedReminder {
  const hasPrayedAction = leadMinutes === 0 && subject !== 'juma' && isObligatoryPrayer(subject);
  return {
    notificationId: `${subject}-${date}`,
    subject,
    time,
    fireAt: addMinutes(time, -leadMinutes),
    prayedTarget: hasPrayedAction ? { prayer: subject, date } : null,
  };
}

/** Returns the next seven reminders of each enabled prayer and the next Juma, sorted by fireAt. */
export function planReminders(
  config: MosqueConfig,
  settings: ReminderSettings,
  now: Date,
): PlannedReminder[] {
  const today = getZonedDate(now, config.timezone);
  // Yesterday's Isha can be after midnight, and tomorrow's Fajr reminder before it.
  const dates = listDates({
    first: addDays(today, -1),
    last: addDays(today, OCCURRENCES_PER_PRAYER + 1),
  });
  const days = dates.map((date) => getDayTimes(config, date));
  const isPending = (reminder: PlannedReminder): boolean => reminder.fireAt > now;

  const prayerReminders = PRAYER_KEYS.filter((prayer) => settings.enabled[prayer]).flatMap(
    (prayer) =>
      days
        .map(({ date, times }) => createReminder(prayer, date, times[prayer], settings.leadMinutes))
        .filter(isPending)
        .slice(0, OCCURRENCES_PER_PRAYER),
  );
  const jumaReminders = dates
    .filter((date) => settings.jumaEnabled && isFridayDate(date))
    .flatMap((friday) => {
      const jumaTimes = getDayTimes(config, friday).jumaSittings.map(({ time }) => time);
      const time = jumaTimes[getJumaSittingIndex(settings, jumaTimes.length)];
      return time ? [createReminder('juma', friday, time, settings.jumaLeadMinutes)] : [];
    })
    .filter(isPending)
    .slice(0, 1);

  return [...prayerReminders, ...jumaReminders]
    .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime())
    .slice(0, MAX_PENDING_REMINDERS);
}
