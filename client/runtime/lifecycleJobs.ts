import { shallow } from 'zustand/vanilla/shallow';

import { getLanguageDirection } from '@/lib/languages';
import { exceedsMaxPause } from '@/lib/reminders/reminderPause';
import { getZonedDate } from '@/lib/time/timezone';
import type { ReminderResponse } from '@/services/ReminderScheduler';
import { combineSubscriptions, type Unsubscribe } from '@/services/Unsubscribe';
import { updateFields } from '@/stores/createPersistedStore';
import { syncAllStores } from '@/stores/createStores';

import type { AppRuntime } from './AppRuntime';
import { isPermissionMissing } from './createReminderPermissionController';
import { resetResolvedNotices } from './reminderNotices';

/** The direction applies from the next launch on, so it follows the language that is saved. */
function applyLayoutDirection({ services, stores }: AppRuntime): void {
  const { savedData } = stores.preferences.getState();
  if (savedData) services.deviceLocale.setLayoutDirection(getLanguageDirection(savedData.language));
}

async function handleLaunch(runtime: AppRuntime): Promise<void> {
  const { config, services, stores, reminderSchedule, eventFeed, locationController } = runtime;
  applyLayoutDirection(runtime);
  await syncAllStores(stores);
  const today = getZonedDate(services.clock.getNow(), config.timezone);
  if (exceedsMaxPause(stores.reminderState.getState().data.pausedUntil, today)) {
    void updateFields(stores.reminderState, { pausedUntil: null });
  }
  // A job that fails is repeated at the next launch.
  await Promise.allSettled([
    reminderSchedule.syncReminders(),
    stores.prayerLogs.pruneOldEntries(),
    stores.damagedCopies.pruneCopies(today),
    eventFeed.refreshEvents(),
    locationController.refreshLastKnownPosition(),
  ]);
}

async function handleLifecycleChange({
  services,
  stores,
  reminderSchedule,
  eventFeed,
  locationController,
}: AppRuntime): Promise<void> {
  // Retries failed reads and writes, also on leaving the foreground.
  await syncAllStores(stores);
  if (!services.lifecycle.isInForeground()) return;
  await Promise.all([
    reminderSchedule.syncReminders(),
    eventFeed.refreshStaleEvents(),
    locationController.refreshLastKnownPosition(),
  ]);
}

function handleReminderResponse(runtime: AppRuntime, response: ReminderResponse): void {
  if (response.action === 'prayed') void runtime.stores.prayerLogs.applyPrayedAction(response);
  runtime.lastReminderResponse.setState({ ...response }, true);
  void runtime.reminderSchedule.syncReminders();
}

/** Calls listener when a value changes on which the reminders or their texts depend. */
function subscribeToPlanInputs(
  { stores, localizerStore, reminderPermission }: AppRuntime,
  listener: () => void,
): Unsubscribe {
  const { preferences, reminderSettings, reminderState } = stores;
  const listInputs = (): unknown[] => [
    isPermissionMissing(reminderPermission.status.getState()),
    localizerStore.getState(),
    preferences.getState().data.hijriAdjust,
    reminderSettings.getState().data,
    reminderState.getState().data.pausedUntil,
  ];
  let inputs = listInputs();

  function handleChange(): void {
    if (shallow(inputs, listInputs())) return;
    inputs = listInputs();
    listener();
  }

  return combineSubscriptions(
    [reminderPermission.status, localizerStore, preferences, reminderSettings, reminderState].map(
      (store) => store.subscribe(handleChange),
    ),
  );
}

/** Loads the stores that the first frame needs. Never rejects. */
export async function loadSettings({ stores }: AppRuntime): Promise<void> {
  const { preferences, reminderSettings, reminderState } = stores;
  await Promise.all(
    [preferences, reminderSettings, reminderState].map((store) => store.syncStorage()),
  );
}

/** Starts the work that can wait until after the first frame. */
export function startJobs(runtime: AppRuntime): Unsubscribe {
  const { services, stores, reminderSchedule } = runtime;
  const { lifecycle, reminderScheduler } = services;
  const subscriptions = [
    lifecycle.subscribeToChanges(() => handleLifecycleChange(runtime)),
    reminderScheduler.subscribeToResponses((response) => handleReminderResponse(runtime, response)),
    reminderScheduler.subscribeToDeliveries(reminderSchedule.syncReminders),
    subscribeToPlanInputs(runtime, reminderSchedule.syncReminders),
    reminderSchedule.status.subscribe(() => resetResolvedNotices(runtime)),
    stores.preferences.subscribe(() => applyLayoutDirection(runtime)),
  ];
  void handleLaunch(runtime);
  return combineSubscriptions(subscriptions);
}
