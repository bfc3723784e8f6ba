import type { AppServices } from '@/services/AppServices';

import { createDeviceClock } from './createDeviceClock';
import { createDeviceReminderScheduler } from './createDeviceReminderScheduler';
import { deviceHaptics } from './deviceHaptics';
import { deviceLifecycle } from './deviceLifecycle';
import { deviceLinkOpener } from './deviceLinkOpener';
import { deviceLocale } from './deviceLocale';
import { deviceStorage } from './deviceStorage';

export function createDeviceServices(): AppServices {
  return {
    clock: createDeviceClock(),
    lifecycle: deviceLifecycle,
    storage: deviceStorage,
    deviceLocale,
    haptics: deviceHaptics,
    linkOpener: deviceLinkOpener,
    reminderScheduler: createDeviceReminderScheduler(),
  };
}
