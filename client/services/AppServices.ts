import type { AppLifecycle } from './AppLifecycle';
import type { CalendarExporter } from './CalendarExporter';
import type { Clock } from './Clock';
import type { CompassSensor } from './CompassSensor';
import type { DeviceLocale } from './DeviceLocale';
import type { EventsSource } from './EventsSource';
import type { FilePicker } from './FilePicker';
import type { HapticFeedback } from './HapticFeedback';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkOpener } from './LinkOpener';
import type { LocationSource } from './LocationSource';
import type { PostalLookup } from './PostalLookup';
import type { Printer } from './Printer';
import type { ReminderScheduler } from './ReminderScheduler';

/** Everything that the app needs from the phone. An entry point supplies the implementations. */
export interface AppServices {
  clock: Clock;
  lifecycle: AppLifecycle;
  storage: KeyValueStorage;
  deviceLocale: DeviceLocale;
  haptics: HapticFeedback;
  linkOpener: LinkOpener;
  reminderScheduler: ReminderScheduler;
  locationSource: LocationSource;
  compassSensor: CompassSensor;
  postalLookup: PostalLookup;
  eventsSource: EventsSource;
  calendarExporter: CalendarExporter;
  filePicker: FilePicker;
  printer: Printer;
}
