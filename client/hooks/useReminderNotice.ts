import type { Notice } from '@/components/Notice';
import { useLocalizer } from '@/i18n/localizerContext';
import { closeReminderNotice, findReminderProblem } from '@/runtime/reminderNotices';
import type { ReminderProblem } from '@/stores/createReminderStateStore';

import { useCombinedStores } from './useCombinedStores';
import { useRuntime } from './useRuntime';

/** Returns the reason why a reminder that the member asked for may not arrive on time. */
export function useReminderNotice(): Notice | null {
  const runtime = useRuntime();
  const { reminderPermission, reminderSchedule, services, stores } = runtime;
  const { t } = useLocalizer();
  const problem = useCombinedStores(
    [
      reminderPermission.status,
      reminderSchedule.status,
      stores.reminderSettings,
      stores.reminderState,
    ],
    () => findReminderProblem(runtime),
  );
  if (!problem) return null;

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => services.linkOpener.openSystemSettings(),
  };
  const actions: Record<ReminderProblem, Notice['action']> = {
    denied: settingsAction,
    muted: settingsAction,
    failed: { label: t('common.retry'), onPress: reminderSchedule.syncReminders },
    inexact: { label: t('reminders.allowExact'), onPress: reminderSchedule.requestExactAlarms },
  };
  return {
    title: t(`reminders.${problem}Title`),
    message: t(`reminders.${problem}Message`),
    action: actions[problem],
    onDismiss: () => closeReminderNotice(runtime, problem),
  };
}
