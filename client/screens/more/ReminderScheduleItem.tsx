import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListItem } from '@/components/ListItem';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { isDailySubject } from '@/lib/reminders/reminderSettings';
import { MINUTE_MS } from '@/lib/time/durations';
import { getZonedDate } from '@/lib/time/timezone';

/** Shows what the system has accepted, so the member can verify the reminders. */
export function ReminderScheduleItem(): ReactNode {
  const { config, reminderSchedule } = useRuntime();
  const { t, formatDate, formatDateAndTime, joinCaption } = useLocalizer();
  const now = useCurrentTime(MINUTE_MS);
  const scheduled = useStore(reminderSchedule.status, (status) => status.scheduled);
  const next = scheduled.find(({ fireAt }) => fireAt > now);
  // The daily reminders end first, so their last date is shown rather than Juma's or Suhur's.
  const last = scheduled.findLast(({ subject }) => isDailySubject(subject)) ?? scheduled.at(-1);

  if (!next || !last) {
    return (
      <ListItem
        icon="notifications-off-outline"
        label={t('reminders.none')}
        subtitle={t('reminders.noneHint')}
      />
    );
  }
  const lines = [
    joinCaption([t(`prayers.${next.subject}`), formatDateAndTime(next.fireAt)]),
    t('reminders.scheduledUntil', {
      date: formatDate(getZonedDate(last.fireAt, config.timezone), 'shortDate'),
    }),
  ];
  return (
    <ListItem
      icon="notifications-outline"
      label={t('reminders.next')}
      subtitle={lines.join('\n')}
    />
  );
}
