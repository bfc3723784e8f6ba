import { countMinutesBetween, MINUTES_PER_DAY } from '@/lib/time/durations';

import type { PlannedReminder } from './planReminders';
import { isDailySubject } from './reminderSettings';

// iOS keeps at most 64 pending notifications.
const MAX_PENDING_REMINDERS = 60;

export interface LimitedReminder extends PlannedReminder {
  /** True if reminders end, or have ended, unless the member opens the app. */
  needsRenewal: boolean;
}

/** Keeps the earliest reminders. reservedCount other notifications count toward the cap. */
export function limitReminders(plan: PlannedReminder[], reservedCount = 0): LimitedReminder[] {
  const reminders = plan.slice(0, MAX_PENDING_REMINDERS - reservedCount);
  const lastPrayer = reminders.findLast(({ subject }) => isDailySubject(subject));
  const lastJuma = reminders.findLast(({ subject }) => subject === 'juma');
  const lastSuhur = reminders.findLast(({ subject }) => subject === 'suhur');
  const isSuhurTruncated = plan.slice(reminders.length).some(({ subject }) => subject === 'suhur');

  function needsRenewal(reminder: PlannedReminder): boolean {
    if (reminder.subject === 'suhur') return isSuhurTruncated && reminder === lastSuhur;
    if (reminder === lastJuma) return true;
    return (
      lastPrayer !== undefined &&
      countMinutesBetween(reminder.fireAt, lastPrayer.fireAt) < MINUTES_PER_DAY
    );
  }

  return reminders.map((reminder) => ({ ...reminder, needsRenewal: needsRenewal(reminder) }));
}
