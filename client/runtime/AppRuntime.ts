import type { StoreApi } from 'zustand/vanilla';

import type { ReminderResponse } from '@/services/ReminderScheduler';

import type { BackupController } from './createBackupController';
import type { EventFeedController } from './createEventFeedController';
import type { LocationController } from './createLocationController';
import type { ReminderPermissionController } from './createReminderPermissionController';
import type { ReminderScheduleController } from './createReminderScheduleController';
import type { RuntimeDependencies } from './RuntimeDependencies';

export interface AppRuntime extends RuntimeDependencies {
  appName: string;
  appVersion: string;
  reminderPermission: ReminderPermissionController;
  reminderSchedule: ReminderScheduleController;
  backupController: BackupController;
  eventFeed: EventFeedController;
  locationController: LocationController;
  /** The member's last tap on a notification. Each tap gives a new object. */
  lastReminderResponse: StoreApi<ReminderResponse | null>;
}
