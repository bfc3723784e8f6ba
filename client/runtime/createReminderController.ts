import { createStore } from 'zustand/vanilla';

import type { PrayerKey } from '@/lib/prayer/prayerKeys';
import { planReminders } from '@/lib/reminders/planReminders';
import type { ReminderSettings } from '@/lib/reminders/reminderSettings';
import { createSerialTask, createSharedTask } from '@/lib/tasks';
import type { NotificationPermission, ReminderNotification } from '@/services/ReminderScheduler';
import { type ReadonlyStore, updateFields } from '@/stores/createPersistedStore';

import { formatNotifications } from './formatNotifications';
import type { RuntimeDependencies } from './RuntimeDependencies';

export interface ReminderStatus {
  /** null until the first sync has read it. */
  permission: NotificationPermission | null;
  hasExactAlarms: boolean;
  /** The notifications that the system accepted in the last sync, sorted by fireAt. */
  scheduled: ReminderNotification[];
  hasFailure: boolean;
  /** The permission requests since the launch that were not granted. */
  deniedRequestCount: number;
}

export interface ReminderController {
  status: ReadonlyStore<ReminderStatus>;
  /** Makes the scheduled notifications equal the current plan. Never rejects. */
  syncReminders: () => Promise<void>;
  setPrayerEnabled: (prayer: PrayerKey, isEnabled: boolean) => Promise<void>;
  setJumaEnabled: (isEnabled: boolean) => Promise<void>;
  requestExactAlarms: () => Promise<void>;
}

export function createReminderController({
  config,
  services,
  stores,
  localizerStore,
}: RuntimeDependencies): ReminderController {
  const { reminderScheduler: scheduler, clock } = services;
  const { reminderSettings, preferences } = stores;
  const status = createStore<ReminderStatus>(() => ({
    permission: null,
    hasExactAlarms: true,
    scheduled: [],
    hasFailure: false,
    deniedRequestCount: 0,
  }));

  function reportFailure(): void {
    status.setState({ hasFailure: true });
  }

  function registerLabels(): Promise<void> {
    const { t } = localizerStore.getState();
    return scheduler
      .registerLabels({
        prayerChannel: t('reminders.prayerChannel'),
        jumaChannel: t('reminders.juma'),
        prayedAction: t('reminders.prayedAction'),
      })
      .catch(reportFailure);
  }

  /** Resolves to false if the system refuses notification. */
  async function scheduleNotification(notification: ReminderNotification): Promise<boolean> {
    try {
      await scheduler.schedule(notification);
      return true;
    } catch {
      // iOS rejects a fireAt that has passed since the plan was made, which is no fault.
      if (notification.fireAt > clock.getNow()) reportFailure();
      return false;
    }
  }

  async function replaceNotifications(): Promise<ReminderNotification[]> {
    const { data: settings, isLoaded } = reminderSettings.getState();
    const plan = planReminders(config, settings, clock.getNow());
    const notifications = formatNotifications(plan, config.name, localizerStore.getState());

    await registerLabels();
    // While the stored settings are unreadable, cancelling would drop reminders that they enable.
    if (isLoaded) await scheduler.cancelAll().catch(reportFailure);
    const results = await Promise.all(notifications.map(scheduleNotification));
    return notifications.filter((_, index) => results[index]);
  }

  function applyJumaDefault(): void {
    const { data, isLoaded } = reminderSettings.getState();
    if (isLoaded && data.jumaEnabled === null) {
      void updateFields(reminderSettings, { jumaEnabled: true });
    }
  }

  async function runSync(): Promise<void> {
    const permission = await scheduler.getPermission();
    status.setState({ permission, hasFailure: false });
    if (permission !== 'granted') {
      status.setState({ scheduled: [] });
      await scheduler.cancelAll();
      return;
    }
    applyJumaDefault();
    status.setState({ scheduled: await replaceNotifications() });
    status.setState({ hasExactAlarms: await scheduler.hasExactAlarmPermission() });
  }

  const syncReminders = createSerialTask(() => runSync().catch(reportFailure));

  // Taps during the system's prompt must not open a second prompt.
  const requestPermission = createSharedTask(async () => {
    await registerLabels();
    const permission = await scheduler.requestPermission();
    void updateFields(preferences, { permissionAsked: true });
    status.setState(({ deniedRequestCount }) => ({
      permission,
      deniedRequestCount: permission === 'granted' ? 0 : deniedRequestCount + 1,
    }));
  });

  const isGranted = (): boolean => status.getState().permission === 'granted';

  /** Switching on requires the permission. Once it is granted, changes apply in call order. */
  async function switchReminder(
    isEnabled: boolean,
    updater: (settings: ReminderSettings) => ReminderSettings,
  ): Promise<void> {
    if (isEnabled && !isGranted()) await requestPermission().catch(reportFailure);
    if (!isEnabled || isGranted()) await reminderSettings.updateData(updater);
  }

  return {
    status,
    syncReminders,
    setPrayerEnabled: (prayer, isEnabled) =>
      switchReminder(isEnabled, (settings) => ({
        ...settings,
        enabled: { ...settings.enabled, [prayer]: isEnabled },
      })),
    setJumaEnabled: (isEnabled) =>
      switchReminder(isEnabled, (settings) => ({ ...settings, jumaEnabled: isEnabled })),
    async requestExactAlarms() {
      await scheduler.requestExactAlarmPermission().then(syncReminders, reportFailure);
    },
  };
}
