import { createStore } from 'zustand/vanilla';

import { createLocalizer, type Localizer } from '@/i18n/createLocalizer';
import type { PersistedStore, ReadonlyStore } from '@/stores/createPersistedStore';
import type { Preferences } from '@/stores/createPreferencesStore';

/** The localizer is replaced only when the language or the clock format changes. */
export function createLocalizerStore(
  preferences: PersistedStore<Preferences>,
  timezone: string,
  appName: string,
): ReadonlyStore<Localizer> {
  const store = createStore<Localizer>(() =>
    createLocalizer({ ...preferences.getState().data, timezone, appName }),
  );
  preferences.subscribe(({ data }, { data: previousData }) => {
    if (data.language !== previousData.language || data.clock24 !== previousData.clock24) {
      store.setState(createLocalizer({ ...data, timezone, appName }));
    }
  });
  return store;
}
