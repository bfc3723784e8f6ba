import { createStore } from 'zustand/vanilla';

import { limitReminders } from '@/lib/reminders/limitReminders';
import { planReminders } from '@/lib/reminders/planReminders';
import { applyTimeout, createSerialTask } from '@/lib/tasks';
import { SECOND_MS } from '@/lib/time/durations';
import type { PlannedNotification } from '@/services/ReminderScheduler';
import { type ReadonlyStore, updateFields } from '@/stores/createPersistedStore';

import type { ReminderPermissionController } from './createReminderPermissionController';
import { formatNotifications } from './formatNotifications';
import type { RuntimeDependencies } from './RuntimeDependencies';

export interface ScheduleStatus {
  /** The planned notifications that the system accepted in the last sync, sorted by fireAt. */
  scheduled: PlannedNotification[];
  /** True if a system call of the last sync failed. */
  hasFailure: boolean;
}

/** No method rejects. */
export interface ReminderScheduleController {
  /** Changes at the end of each sync. */
  status: ReadonlyStore<ScheduleStatus>;
  /** Makes the pending notifications equal the current plan. */
  syncReminders: () => Promise<void>;
  /** Resolves to true if the system accepted the test reminder. */
  sendTestReminder: () => Promise<boolean>;
  /** Pending alarms stay inexact after a grant, so this schedules them again. */
  requestExactAlarms: () => Promise<void>;
}

const CALL_TIMEOUT_MS = 5 * SECOND_MS;
const TEST_DELAY_MS = 5 * SECOND_MS;
const TEST_NOTIFICATION_ID = 'test';

/** Resolves to false if call rejects or exceeds CALL_TIMEOUT_MS. */
function attemptCall(call: Promise<unknown>): Promise<boolean> {
  return applyTimeout(call, CALL_TIMEOUT_MS).then(
    () => true,
    () => false,
  );
}

export function createReminderScheduleController(
  { config, services, stores, localizerStore }: RuntimeDependencies,
  permissionController: ReminderPermissionController,
): ReminderScheduleController {
  const { reminderScheduler: scheduler, clock } = services;
  const { preferences, reminderSettings, reminderState } = stores;
  const status = createStore<ScheduleStatus>(() => ({ scheduled: [], hasFailure: false }));
  let isSendingTest = false;

  function planNotifications(reservedCount: number): PlannedNotification[] {
    const { hijriAdjust } = preferences.getState().data;
    const calendar = { monthStartOverrides: config.monthStartOverrides, hijriAdjust };
    const plan = planReminders({
      config,
      calendar,
      settings: reminderSettings.getState().data,
      pausedUntil: reminderState.getState().data.pausedUntil,
      now: clock.getNow(),
    });
    const options = {
      mosqueName: config.shortName,
      calendar,
      localizer: localizerStore.getState(),
    };
    return formatNotifications(limitReminders(plan, reservedCount), options);
  }

  async function cancelOtherNotifications(
    pendingIds: string[],
    retainedIds: string[],
  ): Promise<void> {
    // While the stored settings are unreadable, the plan lacks the reminders that they enable.
    if (!reminderSettings.getState().isLoaded) return;
    const obsoleteIds = pendingIds.filter((id) => !retainedIds.includes(id));
    if (obsoleteIds.length === 0) return;
    if (retainedIds.length === 0) await scheduler.cancelAll();
    else await Promise.all(obsoleteIds.map((id) => scheduler.cancelNotification(id)));
  }

  // Only obsolete notifications are cancelled, and before scheduling, so a process that is
  // terminated at any point has lost no planned reminder and has not exceeded the cap.
  async function runSync(): Promise<ScheduleStatus> {
    const isGranted = await applyTimeout(permissionController.refreshPermission(), CALL_TIMEOUT_MS);
    const hasLabels = !isGranted || (await attemptCall(permissionController.registerLabels()));
    const pendingIds = await applyTimeout(scheduler.listPendingIds(), CALL_TIMEOUT_MS);
    const hasTest = isSendingTest || pendingIds.includes(TEST_NOTIFICATION_ID);
    const testIds = hasTest ? [TEST_NOTIFICATION_ID] : [];
    const notifications = isGranted ? planNotifications(testIds.length) : [];

    const retainedIds = [...testIds, ...notifications.map(({ notificationId }) => notificationId)];
    const hasCancelled = await attemptCall(cancelOtherNotifications(pendingIds, retainedIds));
    const results = await Promise.all(
      notifications.map((notification) => attemptCall(scheduler.schedule(notification))),
    );

    // iOS rejects a fireAt that has passed since the plan was made, which is not a failure.
    const now = clock.getNow();
    const hasRejection = notifications.some(({ fireAt }, index) => !results[index] && fireAt > now);
    return {
      scheduled: notifications.filter((_, index) => results[index]),
      hasFailure: !hasLabels || !hasCancelled || hasRejection,
    };
  }

  const syncReminders = createSerialTask(async () => {
    status.setState(await runSync().catch(() => ({ hasFailure: true })));
  });

  async function sendTestReminder(): Promise<boolean> {
    void updateFields(reminderState, { closedNotices: [] });
    if (!(await permissionController.requestPermission())) return false;

    isSendingTest = true;
    // If the plan is at the cap, this sync cancels its last reminder.
    await syncReminders();
    const isScheduled = await attemptCall(
      scheduler.schedule({
        notificationId: TEST_NOTIFICATION_ID,
        subject: 'test',
        title: localizerStore.getState().t('reminders.test.title'),
        body: config.shortName,
        fireAt: new Date(clock.getNow().getTime() + TEST_DELAY_MS),
        prayedTarget: null,
      }),
    );
    isSendingTest = false;
    return isScheduled;
  }

  return {
    status,
    syncReminders,
    sendTestReminder,
    requestExactAlarms: () =>
      scheduler.requestExactAlarmPermission().then(syncReminders, syncReminders),
  };
}
