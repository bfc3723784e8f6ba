import { listEnabledSubjects } from '@/lib/reminders/reminderSettings';
import { getReminderChannel } from '@/services/ReminderScheduler';
import { updateFields } from '@/stores/createPersistedStore';
import { REMINDER_PROBLEMS, type ReminderProblem } from '@/stores/createReminderStateStore';

import type { AppRuntime } from './AppRuntime';
import { isPermissionMissing } from './createReminderPermissionController';

function listProblems({
  reminderPermission,
  reminderSchedule,
  stores,
}: AppRuntime): ReminderProblem[] {
  const permissionStatus = reminderPermission.status.getState();
  const { wasRequested, hasExactAlarms, mutedChannels } = permissionStatus;
  const subjects = listEnabledSubjects(stores.reminderSettings.getState().data);
  const hasReminder = subjects.length > 0;

  if (isPermissionMissing(permissionStatus)) {
    return hasReminder || wasRequested ? ['denied'] : [];
  }
  const hasProblem: Record<ReminderProblem, boolean> = {
    denied: false,
    muted: subjects.some((subject) => mutedChannels.includes(getReminderChannel(subject))),
    failed: reminderSchedule.status.getState().hasFailure,
    inexact: hasReminder && !hasExactAlarms,
  };
  return REMINDER_PROBLEMS.filter((problem) => hasProblem[problem]);
}

/** Returns the most severe problem whose notice the member has not closed. */
export function findReminderProblem(runtime: AppRuntime): ReminderProblem | null {
  const { closedNotices } = runtime.stores.reminderState.getState().data;
  return listProblems(runtime).find((problem) => !closedNotices.includes(problem)) ?? null;
}

/** The notice stays closed until the member enables a reminder, or the problem ends and recurs. */
export function closeReminderNotice({ stores }: AppRuntime, problem: ReminderProblem): void {
  void stores.reminderState.updateData((state) => ({
    ...state,
    closedNotices: [...state.closedNotices, problem],
  }));
}

/** Must run only after a sync, when the status of every problem is known. */
export function resetResolvedNotices(runtime: AppRuntime): void {
  const { reminderState } = runtime.stores;
  const { closedNotices } = reminderState.getState().data;
  const unresolvedProblems = listProblems(runtime).filter((problem) =>
    closedNotices.includes(problem),
  );
  if (unresolvedProblems.length < closedNotices.length) {
    void updateFields(reminderState, { closedNotices: unresolvedProblems });
  }
}
