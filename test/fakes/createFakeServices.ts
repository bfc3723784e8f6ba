import type { AppServices } from '@/services/AppServices';

import { createFakePostalLookup } from './createFakePostalLookup';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { FakeDeviceLocale } from './FakeDeviceLocale';
import { FakeEventsSource } from './FakeEventsSource';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeCalendarExporter } from '../../dev/fakes/FakeCalendarExporter';
import { FakeCompassSensor } from '../../dev/fakes/FakeCompassSensor';
import { FakeHapticFeedback } from '../../dev/fakes/FakeHapticFeedback';
import { FakeLinkOpener } from '../../dev/fakes/FakeLinkOpener';
import { FakeLocationSource } from '../../dev/fakes/FakeLocationSource';
import { FakePrinter } from '../../dev/fakes/FakePrinter';
import { FakeReminderScheduler } from '../../dev/fakes/FakeReminderScheduler';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The default now is a Thursday morning in Berlin. */
export function createFakeServices(now = '2027-01-07T10:00:00+01:00') {
  const clock = new FakeClock(now);
  return {
    clock,
    lifecycle: new FakeAppLifecycle(),
    storage: new FakeKeyValueStorage(),
    deviceLocale: new FakeDeviceLocale(),
    haptics: new FakeHapticFeedback(),
    linkOpener: new FakeLinkOpener(),
    reminderScheduler: new FakeReminderScheduler(clock),
    locationSource: new FakeLocationSource({
      status: 'found',
      coordinates: { latitude: 52.52, longitude: 13.405 },
    }),
    compassSensor: new FakeCompassSensor(),
    postalLookup: createFakePostalLookup(),
    eventsSource: new FakeEventsSource(),
    calendarExporter: new FakeCalendarExporter(),
    filePicker: new FakeFilePicker(),
    printer: new FakePrinter(),
  } satisfies AppServices;
}
