import { createStore } from 'zustand/vanilla';

import type { ReminderResponse } from '@/services/ReminderScheduler';
import { createStores } from '@/stores/createStores';

import type { AppRuntime } from './AppRuntime';
import { createBackupController } from './createBackupController';
import { createEventFeedController } from './createEventFeedController';
import { createLocalizerStore } from './createLocalizerStore';
import { createLocationController } from './createLocationController';
import { createReminderPermissionController } from './createReminderPermissionController';
import { createReminderScheduleController } from './createReminderScheduleController';

type AppRuntimeOptions = Pick<AppRuntime, 'config' | 'services' | 'appName' | 'appVersion'>;

/** Connects the stores and controllers. Nothing runs until lifecycleJobs starts it. */
export function createAppRuntime(options: AppRuntimeOptions): AppRuntime {
  const { config, services, appName } = options;
  const stores = createStores(services, config);
  const localizerStore = createLocalizerStore(stores.preferences, config.timezone, appName);
  const dependencies = { ...options, stores, localizerStore };
  const reminderPermission = createReminderPermissionController(dependencies);
  return {
    ...dependencies,
    reminderPermission,
    reminderSchedule: createReminderScheduleController(dependencies, reminderPermission),
    backupController: createBackupController(dependencies, reminderPermission),
    eventFeed: createEventFeedController(dependencies),
    locationController: createLocationController(dependencies),
    lastReminderResponse: createStore<ReminderResponse | null>(() => null),
  };
}
