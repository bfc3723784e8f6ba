import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import type { EventCache } from '@/lib/events/calendarEvent';
import { getDefaultLanguage } from '@/lib/languages';
import type { ReminderSettings } from '@/lib/reminders/reminderSettings';
import type { QiblaLocation } from '@/lib/travel/QiblaLocation';
import type { AppServices } from '@/services/AppServices';

import { createDamagedCopyStore, type DamagedCopyStore } from './createDamagedCopyStore';
import { createEventCacheStore } from './createEventCacheStore';
import type { LoadableStore, PersistedStore, StorageError } from './createPersistedStore';
import { createPrayerLogStore, type PrayerLogStore } from './createPrayerLogStore';
import { createPreferencesStore, type Preferences } from './createPreferencesStore';
import { createQiblaLocationStore } from './createQiblaLocationStore';
import { createReminderSettingsStore } from './createReminderSettingsStore';
import { createReminderStateStore, type ReminderState } from './createReminderStateStore';

export interface Stores {
  preferences: PersistedStore<Preferences>;
  reminderSettings: PersistedStore<ReminderSettings>;
  reminderState: PersistedStore<ReminderState>;
  prayerLogs: PrayerLogStore;
  qiblaLocation: PersistedStore<QiblaLocation | null>;
  eventCache: PersistedStore<EventCache | null>;
  damagedCopies: DamagedCopyStore;
}

export function createStores(
  { storage, clock, deviceLocale }: AppServices,
  config: MosqueConfig,
): Stores {
  return {
    preferences: createPreferencesStore(storage, getDefaultLanguage(deviceLocale.getLanguageTag())),
    reminderSettings: createReminderSettingsStore(storage),
    reminderState: createReminderStateStore(storage),
    prayerLogs: createPrayerLogStore(storage, clock, config),
    qiblaLocation: createQiblaLocationStore(storage),
    eventCache: createEventCacheStore(storage),
    damagedCopies: createDamagedCopyStore(storage),
  };
}

export function listStores(stores: Stores): LoadableStore<unknown>[] {
  return Object.values(stores);
}

export async function syncAllStores(stores: Stores): Promise<void> {
  await Promise.all(listStores(stores).map((store) => store.syncStorage()));
}

export function findStorageError(stores: Stores): StorageError | null {
  return (
    listStores(stores)
      .map((store) => store.getState().error)
      .find(Boolean) ?? null
  );
}
