import { fetch } from 'expo/fetch';

import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import type { AppServices } from '@/services/AppServices';
import { createCalendarFeedSource } from '@/services/createCalendarFeedSource';

import { createBundledPostalLookup } from './createBundledPostalLookup';
import { createDeviceClock } from './createDeviceClock';
import { createDeviceReminderScheduler } from './createDeviceReminderScheduler';
import { deviceCalendarExporter } from './deviceCalendarExporter';
import { deviceCompassSensor } from './deviceCompassSensor';
import { deviceFilePicker } from './deviceFilePicker';
import { deviceHaptics } from './deviceHaptics';
import { deviceLifecycle } from './deviceLifecycle';
import { deviceLinkOpener } from './deviceLinkOpener';
import { deviceLocale } from './deviceLocale';
import { deviceLocationSource } from './deviceLocationSource';
import { devicePrinter } from './devicePrinter';
import { deviceStorage } from './deviceStorage';

export function createDeviceServices(config: MosqueConfig): AppServices {
  return {
    clock: createDeviceClock(),
    lifecycle: deviceLifecycle,
    storage: deviceStorage,
    deviceLocale,
    haptics: deviceHaptics,
    linkOpener: deviceLinkOpener,
    reminderScheduler: createDeviceReminderScheduler(),
    locationSource: deviceLocationSource,
    compassSensor: deviceCompassSensor,
    postalLookup: createBundledPostalLookup(),
    eventsSource: createCalendarFeedSource(fetch, config),
    calendarExporter: deviceCalendarExporter,
    filePicker: deviceFilePicker,
    printer: devicePrinter,
  };
}
