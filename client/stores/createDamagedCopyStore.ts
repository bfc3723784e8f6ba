import { z } from 'zod/v3';

import { createRecord } from '@/lib/collections';
import { isoDateField } from '@/lib/fields';
import { addLaunchDate, MAX_LAUNCH_DATES } from '@/lib/launchDates';
import type { IsoDate } from '@/lib/time/isoDate';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistedStore, type LoadableStore } from './createPersistedStore';
import { getOriginalKey, listCopyKeys } from './damagedCopies';

const schema = z.record(
  z.object({ launchDates: z.array(isoDateField), isNoticeClosed: z.boolean() }),
);

/** Keyed by the storage key of the copy. */
export type DamagedCopies = z.infer<typeof schema>;

/** Tracks the copies of stored values that failed validation, until they are deleted. */
export interface DamagedCopyStore extends LoadableStore<DamagedCopies> {
  /** Registers new copies and deletes the expired ones. Rejects if the storage fails. */
  pruneCopies(today: IsoDate): Promise<void>;
  /** Rejects if the storage fails. */
  deleteCopies(originalKey: string): Promise<void>;
  closeNotice(copyKey: string): Promise<void>;
}

const NEW_COPY = { launchDates: [], isNoticeClosed: false };

/** Returns the key of a copy of originalKey whose notice the member has not closed. */
export function findUnreportedCopy(copies: DamagedCopies, originalKey: string): string | undefined {
  return Object.keys(copies).find(
    (copyKey) => getOriginalKey(copyKey) === originalKey && !copies[copyKey]?.isNoticeClosed,
  );
}

export function createDamagedCopyStore(storage: KeyValueStorage): DamagedCopyStore {
  const { updateData, ...store } = createPersistedStore<DamagedCopies>(storage, {
    key: 'munara.damagedCopies',
    migrations: [],
    schema,
    defaultData: {},
  });

  async function deleteCopy(copyKey: string): Promise<void> {
    await storage.deleteText(copyKey);
    await updateData(({ [copyKey]: _deletedCopy, ...otherCopies }) => otherCopies);
  }

  return {
    ...store,
    async pruneCopies(today) {
      const copyKeys = await listCopyKeys(storage);
      await updateData((copies) =>
        createRecord(copyKeys, (copyKey) => {
          const copy = copies[copyKey] ?? NEW_COPY;
          return { ...copy, launchDates: addLaunchDate(copy.launchDates, today) };
        }),
      );
      for (const [copyKey, { launchDates }] of Object.entries(store.getState().data)) {
        if (launchDates.length === MAX_LAUNCH_DATES) await deleteCopy(copyKey);
      }
    },
    async deleteCopies(originalKey) {
      for (const copyKey of await listCopyKeys(storage)) {
        if (getOriginalKey(copyKey) === originalKey) await deleteCopy(copyKey);
      }
    },
    closeNotice: (copyKey) =>
      updateData((copies) => ({
        ...copies,
        [copyKey]: { ...(copies[copyKey] ?? NEW_COPY), isNoticeClosed: true },
      })),
  };
}
