import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { getLanguageDirection } from '@/lib/languages';
import type { AppServices } from '@/services/AppServices';
import type { ReminderResponse } from '@/services/ReminderScheduler';
import { combineSubscriptions, type Unsubscribe } from '@/services/Unsubscribe';
import { createStores, syncAllStores } from '@/stores/createStores';

import { createEventFeedController, type EventFeedController } from './createEventFeedController';
import { createLocalizerStore } from './createLocalizerStore';
import { createLocationController, type LocationController } from './createLocationController';
import { createReminderController, type ReminderController } from './createReminderController';
import type { RuntimeDependencies } from './RuntimeDependencies';

type RequestedScreen = 'Today' | 'Tracker' | null;

export interface AppRuntimeOptions {
  config: MosqueConfig;
  services: AppServices;
  appName: string;
  appVersion: string;
}

export interface AppRuntime extends RuntimeDependencies {
  appName: string;
  appVersion: string;
  reminders: ReminderController;
  eventFeed: EventFeedController;
  locationController: LocationController;
  /** The screen that a tapped notification asks for; the navigator resets it to null. */
  requestedScreen: StoreApi<RequestedScreen>;
  /** Loads the stores that the first frame needs. Never rejects. */
  loadSettings(): Promise<void>;
  /** Starts the work that can wait until after the first frame. */
  startJobs(): Unsubscribe;
}

export function createAppRuntime({
  config,
  services,
  appName,
  appVersion,
}: AppRuntimeOptions): AppRuntime {
  const stores = createStores(services, config);
  const localizerStore = createLocalizerStore(stores.preferences, config.timezone, appName);
  const dependencies = { config, services, stores, localizerStore };
  const reminders = createReminderController(dependencies);
  const eventFeed = createEventFeedController(dependencies);
  const locationController = createLocationController(dependencies);
  const requestedScreen = createStore<RequestedScreen>(() => null);

  function applyLayoutDirection(): void {
    const { data, isLoaded } = stores.preferences.getState();
    if (isLoaded) services.deviceLocale.setLayoutDirection(getLanguageDirection(data.language));
  }

  async function handleLaunch(): Promise<void> {
    applyLayoutDirection();
    await syncAllStores(stores);
    await Promise.all([
      reminders.syncReminders(),
      stores.prayerLogs.pruneOldEntries(),
      eventFeed.refreshEvents(),
      locationController.refreshLastKnownPosition(),
    ]);
  }

  async function handleLifecycleChange(): Promise<void> {
    // Retries failed reads and writes, also on leaving the foreground.
    await syncAllStores(stores);
    if (!services.lifecycle.isInForeground()) return;
    await Promise.all([
      reminders.syncReminders(),
      eventFeed.refreshStaleEvents(),
      locationController.refreshLastKnownPosition(),
    ]);
  }

  function handleReminderResponse(response: ReminderResponse): void {
    if (response.action === 'prayed') void stores.prayerLogs.applyPrayedAction(response);
    requestedScreen.setState(response.action === 'prayed' ? 'Tracker' : 'Today');
  }

  async function loadSettings(): Promise<void> {
    await Promise.all([stores.preferences.syncStorage(), stores.reminderSettings.syncStorage()]);
  }

  function startJobs(): Unsubscribe {
    const subscriptions = [
      services.lifecycle.subscribeToChanges(handleLifecycleChange),
      services.reminderScheduler.subscribeToResponses(handleReminderResponse),
      stores.preferences.subscribe(applyLayoutDirection),
      localizerStore.subscribe(reminders.syncReminders),
      stores.reminderSettings.subscribe(({ data }, { data: previousData }) => {
        if (data !== previousData) void reminders.syncReminders();
      }),
    ];
    void handleLaunch();
    return combineSubscriptions(subscriptions);
  }

  return {
    ...dependencies,
    appName,
    appVersion,
    reminders,
    eventFeed,
    locationController,
    requestedScreen,
    loadSettings,
    startJobs,
  };
}
