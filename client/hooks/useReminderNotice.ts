import { useState } from 'react';
import { useStore } from 'zustand';

import type { Notice } from '@/components/Notice';
import { useLocalizer } from '@/i18n/localizerContext';
import { hasEnabledReminder } from '@/lib/reminders/reminderSettings';
import type { ReminderStatus } from '@/runtime/createReminderController';

import { useRuntime } from './useRuntime';

type ReminderProblem = 'denied' | 'failed' | 'inexact';

function findProblem(status: ReminderStatus, hasReminder: boolean): ReminderProblem | null {
  const isDenied = status.permission !== null && status.permission !== 'granted';
  if (isDenied && (hasReminder || status.deniedRequestCount > 0)) return 'denied';
  if (status.hasFailure) return 'failed';
  return hasReminder && !status.hasExactAlarms ? 'inexact' : null;
}

/** Returns the reason why a reminder that the member asked for may not arrive on time. */
export function useReminderNotice(): Notice | null {
  const { reminders, services, stores } = useRuntime();
  const { t } = useLocalizer();
  const hasReminder = useStore(stores.reminderSettings, ({ data }) => hasEnabledReminder(data));
  const problem = useStore(reminders.status, (status) => findProblem(status, hasReminder));
  const deniedRequestCount = useStore(reminders.status, (status) => status.deniedRequestCount);
  const [dismissedKey, setDismissedKey] = useState<string | null>(null);

  // A dismissed notice returns after another denied request, or when its problem recurs.
  const key = `${problem}-${deniedRequestCount}`;
  if (dismissedKey !== null && dismissedKey !== key) setDismissedKey(null);
  if (!problem || key === dismissedKey) return null;

  const actions: Record<ReminderProblem, Notice['action']> = {
    denied: {
      label: t('common.openSettings'),
      onPress: () => services.linkOpener.openSystemSettings(),
    },
    failed: { label: t('common.retry'), onPress: reminders.syncReminders },
    inexact: { label: t('reminders.allowExact'), onPress: reminders.requestExactAlarms },
  };
  return {
    title: t(`reminders.${problem}Title`),
    message: t(`reminders.${problem}Message`),
    action: actions[problem],
    onDismiss: () => setDismissedKey(key),
  };
}
