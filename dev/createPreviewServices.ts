import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import type { Coordinates } from '@/lib/coordinates';
import { MINUTE_MS } from '@/lib/time/durations';
import type { AppServices } from '@/services/AppServices';
import { createCalendarFeedSource } from '@/services/createCalendarFeedSource';
import { createClock } from '@/services/createClock';
import { createBundledPostalLookup } from '@/services/device/createBundledPostalLookup';
import { deviceLifecycle } from '@/services/device/deviceLifecycle';
import { deviceStorage } from '@/services/device/deviceStorage';
import type { NotificationPermission } from '@/services/ReminderScheduler';

import { browserFilePicker } from './fakes/browserFilePicker';
import { createBrowserLocale } from './fakes/createBrowserLocale';
import { createFakeFetch } from './fakes/createFakeFetch';
import { createPreviewCompass } from './fakes/createPreviewCompass';
import { createPreviewLocationSource } from './fakes/createPreviewLocationSource';
import { FakeCalendarExporter } from './fakes/FakeCalendarExporter';
import { FakeHapticFeedback } from './fakes/FakeHapticFeedback';
import { FakeLinkOpener } from './fakes/FakeLinkOpener';
import { FakePrinter } from './fakes/FakePrinter';
import { FakeReminderScheduler } from './fakes/FakeReminderScheduler';
import { showHandoffToast } from './showHandoffToast';
import { showPrintPreview } from './showPrintPreview';

function parseClockOffsetMs(now: string | null): number {
  if (now === null) return 0;
  // A query string decodes the "+" of a UTC offset as a space.
  const epochMs = Date.parse(now.replace(' ', '+'));
  if (Number.isNaN(epochMs)) throw new Error(`now must be an ISO datetime, received "${now}"`);
  return epochMs - Date.now();
}

function parsePermission(notifications: string | null): NotificationPermission {
  if (notifications === 'granted' || notifications === 'denied') return notifications;
  // The fake grants every request, and a phone remembers a grant across launches.
  const wasAsked = localStorage.getItem('munara.preferences')?.includes('"permissionAsked":true');
  return wasAsked ? 'granted' : 'undetermined';
}

function parseCoordinates(location: string | null): Coordinates | null {
  const [latitude, longitude] = location?.split(',').map(Number) ?? [];
  return latitude === undefined || longitude === undefined ? null : { latitude, longitude };
}

/** docs/development.md lists the query parameters. */
export function createPreviewServices(query: URLSearchParams, config: MosqueConfig): AppServices {
  const clockOffsetMs = parseClockOffsetMs(query.get('now'));
  const clock = createClock({
    getNow: () => new Date(Date.now() + clockOffsetMs),
    getDeviceTimezone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });

  const coordinates = parseCoordinates(query.get('location')) ?? config;

  const reminderScheduler = new FakeReminderScheduler(clock);
  reminderScheduler.permission = parsePermission(query.get('notifications'));
  clock.subscribeToTicks(MINUTE_MS, () => reminderScheduler.deliverDueNotifications());

  return {
    clock,
    lifecycle: deviceLifecycle,
    storage: deviceStorage,
    deviceLocale: createBrowserLocale(query.get('deviceLanguage') ?? navigator.language),
    haptics: new FakeHapticFeedback(),
    linkOpener: new FakeLinkOpener(showHandoffToast),
    reminderScheduler,
    locationSource: createPreviewLocationSource(
      query.get('location') === 'denied' ? null : coordinates,
      clock.getNow(),
    ),
    compassSensor: createPreviewCompass(query.get('heading'), coordinates, clock),
    postalLookup: createBundledPostalLookup(),
    eventsSource: createCalendarFeedSource(
      createFakeFetch(query.get('network'), clock, config.timezone),
      config,
    ),
    calendarExporter: new FakeCalendarExporter(showHandoffToast),
    filePicker: browserFilePicker,
    printer: new FakePrinter(showPrintPreview),
  };
}
