import type { Localizer } from '@/i18n/createLocalizer';
import type { PlannedReminder } from '@/lib/reminders/planReminders';
import { DAY_MS } from '@/lib/time/durations';
import type { ReminderNotification } from '@/services/ReminderScheduler';

/** Reminders end if the app stays closed, so those in the plan's last 24 hours ask to open it. */
export function formatNotifications(
  plan: PlannedReminder[],
  mosqueName: string,
  { t, formatTimeOfDay }: Localizer,
): ReminderNotification[] {
  const planEndMs = Math.max(...plan.map((reminder) => reminder.fireAt.getTime()));
  return plan.map((reminder) => ({
    ...reminder,
    title: t('reminders.notificationTitle', {
      prayer: t(`prayers.${reminder.subject}`),
      time: formatTimeOfDay(reminder.time),
    }),
    body: planEndMs - reminder.fireAt.getTime() < DAY_MS ? t('reminders.keepComing') : mosqueName,
  }));
}
