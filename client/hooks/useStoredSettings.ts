import { useStore } from 'zustand';

import { type PersistedStore, updateFields } from '@/stores/createPersistedStore';

import { useRuntime } from './useRuntime';

/** Returns the data of store, and a function that changes fields in response to a tap. */
export function useStoredSettings<Data>(
  store: PersistedStore<Data>,
): [Data, (fields: Partial<Data>) => void] {
  const { haptics } = useRuntime().services;
  const data = useStore(store, (state) => state.data);

  function changeFields(fields: Partial<Data>): void {
    haptics.playLightImpact();
    void updateFields(store, fields);
  }

  return [data, changeFields];
}
