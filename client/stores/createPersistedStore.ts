import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialTask } from '@/lib/tasks';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { loadStoredData } from './loadStoredData';
import { createEnvelope, type StorageFormat } from './storageFormat';

export type StorageError = 'readFailed' | 'newerVersion' | 'writeFailed';
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
type Updater<Data> = (data: Data) => Data;

export interface PersistedState<Data> {
  data: Data;
  /** While false, data is the default plus the updates that wait for the stored value. */
  isLoaded: boolean;
  /** The value in the storage, or undefined if that is unknown or invalid. */
  savedData: Data | undefined;
  error: StorageError | null;
}

export interface LoadableStore<Data> extends ReadonlyStore<PersistedState<Data>> {
  format: StorageFormat<Data>;
  /** Loads the stored value if that is outstanding, then saves unsaved changes. Never rejects. */
  syncStorage(): Promise<void>;
}

export interface PersistedStore<Data> extends LoadableStore<Data> {
  /** updater must be pure: before loading has succeeded, it runs again on the stored value. */
  updateData(updater: Updater<Data>): Promise<void>;
}

// zustand's persist middleware is not used: it overwrites the stored value on a change before
// hydration, and it reports neither corrupt JSON nor a failed write.
export function createPersistedStore<Data>(
  storage: KeyValueStorage,
  format: StorageFormat<Data>,
): PersistedStore<Data> {
  const { setState, ...store } = createStore<PersistedState<Data>>(() => ({
    data: format.defaultData,
    isLoaded: false,
    savedData: undefined,
    error: null,
  }));
  const pendingUpdaters: Updater<Data>[] = [];

  async function loadState(): Promise<void> {
    const result = await loadStoredData(storage, format);
    if (result.status !== 'loaded') {
      setState({ error: result.status });
      return;
    }
    let { data } = result;
    for (const updater of pendingUpdaters) data = updater(data);
    const savedData = result.isRecovered ? undefined : result.data;
    setState({ data, savedData, isLoaded: true, error: null });
  }

  async function saveData(data: Data): Promise<void> {
    try {
      await storage.saveText(format.key, JSON.stringify(createEnvelope(format, data)));
      setState({ savedData: data, error: null });
    } catch {
      setState({ error: 'writeFailed' });
    }
  }

  const syncStorage = createSerialTask(async () => {
    if (!store.getState().isLoaded) await loadState();
    const { isLoaded, data, savedData } = store.getState();
    if (isLoaded && data !== savedData) await saveData(data);
  });

  function updateData(updater: Updater<Data>): Promise<void> {
    if (!store.getState().isLoaded) pendingUpdaters.push(updater);
    setState(({ data }) => ({ data: updater(data) }));
    return syncStorage();
  }

  return { ...store, format, syncStorage, updateData };
}

export function updateFields<Data>(
  store: PersistedStore<Data>,
  fields: Partial<Data>,
): Promise<void> {
  return store.updateData((data) => ({ ...data, ...fields }));
}
