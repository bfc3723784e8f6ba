import { getDefaultLanguage } from '@/lib/languages';
import type { ReminderSettings } from '@/lib/reminders/reminderSettings';
import type { AppServices } from '@/services/AppServices';

import type { LoadableStore, PersistedStore, StorageFault } from './createPersistedStore';
import { createPreferencesStore, type Preferences } from './createPreferencesStore';
import { createReminderSettingsStore } from './createReminderSettingsStore';

export interface Stores {
  preferences: PersistedStore<Preferences>;
  reminderSettings: PersistedStore<ReminderSettings>;
}

export function createStores({ storage, deviceLocale }: AppServices): Stores {
  return {
    preferences: createPreferencesStore(storage, getDefaultLanguage(deviceLocale.getLanguageTag())),
    reminderSettings: createReminderSettingsStore(storage),
  };
}

export function listStores(stores: Stores): LoadableStore<unknown>[] {
  return Object.values(stores);
}

export async function syncAllStores(stores: Stores): Promise<void> {
  await Promise.all(listStores(stores).map((store) => store.syncStorage()));
}

export function findStorageFault(stores: Stores): StorageFault | null {
  return (
    listStores(stores)
      .map((store) => store.getState().fault)
      .find(Boolean) ?? null
  );
}
