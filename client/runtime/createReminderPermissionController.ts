import { createStore } from 'zustand/vanilla';

import { type ReminderSubject, setSubjectEnabled } from '@/lib/reminders/reminderSettings';
import { createSharedTask } from '@/lib/tasks';
import type { NotificationPermission, ReminderChannel } from '@/services/ReminderScheduler';
import { type ReadonlyStore, updateFields } from '@/stores/createPersistedStore';

import type { RuntimeDependencies } from './RuntimeDependencies';

export interface PermissionStatus {
  /** null until it has been read. */
  permission: NotificationPermission | null;
  /** True once the permission has been requested since the launch. */
  wasRequested: boolean;
  hasExactAlarms: boolean;
  mutedChannels: ReminderChannel[];
}

export interface ReminderPermissionController {
  status: ReadonlyStore<PermissionStatus>;
  /** Reads the status without prompting. Resolves to true if granted, and may reject. */
  refreshPermission: () => Promise<boolean>;
  /** Prompts unless the permission is granted. Resolves to true if granted. */
  requestPermission: () => Promise<boolean>;
  /** Enabling takes effect once the permission is granted, now or later in the system settings. */
  setReminderEnabled: (subject: ReminderSubject, isEnabled: boolean) => Promise<void>;
  /** Creates or renames Android's channels and the "Prayed" action. May reject. */
  registerLabels: () => Promise<void>;
}

/** False until the permission has been read, so the bells do not flicker at launch. */
export function isPermissionMissing({ permission }: PermissionStatus): boolean {
  return permission !== null && permission !== 'granted';
}

export function createReminderPermissionController({
  services: { reminderScheduler: scheduler },
  stores: { preferences, reminderSettings, reminderState },
  localizerStore,
}: RuntimeDependencies): ReminderPermissionController {
  const status = createStore<PermissionStatus>(() => ({
    permission: null,
    wasRequested: false,
    hasExactAlarms: true,
    mutedChannels: [],
  }));

  const isGranted = (): boolean => status.getState().permission === 'granted';

  function saveEnabled(subject: ReminderSubject, isEnabled: boolean): void {
    void reminderSettings.updateData((settings) => setSubjectEnabled(settings, subject, isEnabled));
  }

  function enableRequestedReminders(): void {
    const { data: settings, isLoaded } = reminderSettings.getState();
    if (isLoaded && settings.jumaEnabled === null) saveEnabled('juma', true);

    const { requestedSubjects } = reminderState.getState().data;
    if (requestedSubjects.length === 0) return;
    for (const subject of requestedSubjects) saveEnabled(subject, true);
    void updateFields(reminderState, { requestedSubjects: [] });
  }

  function setPermission(permission: NotificationPermission): void {
    status.setState({ permission });
    if (permission === 'granted') enableRequestedReminders();
  }

  function registerLabels(): Promise<void> {
    const { t } = localizerStore.getState();
    return scheduler.registerLabels({
      channelNames: { prayer: t('reminders.prayerChannel'), juma: t('reminders.juma') },
      prayedAction: t('reminders.prayedAction'),
    });
  }

  async function refreshPermission(): Promise<boolean> {
    setPermission(await scheduler.getPermission());
    // These two only select a notice, so their failure must not prevent scheduling.
    status.setState({
      hasExactAlarms: await scheduler.hasExactAlarmPermission().catch(() => true),
      mutedChannels: await scheduler.listMutedChannels().catch(() => []),
    });
    return isGranted();
  }

  // Taps during the system's prompt must not open a second prompt.
  const requestPermission = createSharedTask(async () => {
    if (isGranted()) return true;
    try {
      await registerLabels();
      setPermission(await scheduler.requestPermission());
    } catch {
      // The notice for a denial leads to the system settings, which also help after an error.
      setPermission('denied');
    }
    status.setState({ wasRequested: true });
    void updateFields(preferences, { permissionAsked: true });
    return isGranted();
  });

  async function setReminderEnabled(subject: ReminderSubject, isEnabled: boolean): Promise<void> {
    if (isEnabled) void updateFields(reminderState, { closedNotices: [] });
    if (!isEnabled || isGranted()) return saveEnabled(subject, isEnabled);

    void reminderState.updateData((state) => ({
      ...state,
      requestedSubjects: [...new Set([...state.requestedSubjects, subject])],
    }));
    await requestPermission();
  }

  return { status, refreshPermission, requestPermission, setReminderEnabled, registerLabels };
}
