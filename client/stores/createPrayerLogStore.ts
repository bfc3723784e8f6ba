import { z } from 'zod/v3';

import { createRecord } from '@/lib/collections';
import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { isoDateField } from '@/lib/fields';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { OBLIGATORY_PRAYERS, type PrayerOnDate } from '@/lib/prayer/prayerKeys';
import { type IsoDate } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';
import { getPrayerLog, type PrayerLog, type PrayerLogs, pruneLogs } from '@/lib/tracker/prayerLogs';
import type { Clock } from '@/services/Clock';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistedStore, type LoadableStore } from './createPersistedStore';
import { recoverValidEntries } from './storageFormat';

/** Every method ignores a request that would create an entry in the future. */
export interface PrayerLogStore extends LoadableStore<PrayerLogs> {
  setPrayerDone(target: PrayerOnDate, isDone: boolean): Promise<void>;
  /** Has an effect only the first time for each target. */
  applyPrayedAction(target: PrayerOnDate): Promise<void>;
  setDayExcused(date: IsoDate, isExcused: boolean): Promise<void>;
  pruneOldEntries(): Promise<void>;
}

const schema = z.record(
  isoDateField,
  z.object({
    done: z.object(createRecord(OBLIGATORY_PRAYERS, () => z.boolean())),
    isExcused: z.boolean(),
    handledActions: z.array(z.enum(OBLIGATORY_PRAYERS)),
    updatedAt: z.string(),
  }),
);

export function createPrayerLogStore(
  storage: KeyValueStorage,
  clock: Clock,
  config: MosqueConfig,
): PrayerLogStore {
  const { updateData, ...store } = createPersistedStore<PrayerLogs>(storage, {
    key: 'munara.prayerLogs',
    migrations: [],
    schema,
    defaultData: {},
    recoverData: (data) => recoverValidEntries(schema, {}, data),
  });

  function getToday(): IsoDate {
    return getZonedDate(clock.getNow(), config.timezone);
  }

  function isInFuture({ date, prayer }: PrayerOnDate): boolean {
    return getDayTimes(config, date).times[prayer] > clock.getNow();
  }

  function updateLog(
    date: IsoDate,
    getChanges: (log: PrayerLog) => Partial<PrayerLog>,
  ): Promise<void> {
    const updatedAt = clock.getNow().toISOString();
    return updateData((logs) => {
      const log = getPrayerLog(logs, date);
      return { ...logs, [date]: { ...log, ...getChanges(log), updatedAt } };
    });
  }

  return {
    ...store,
    async setPrayerDone(target, isDone) {
      if (isDone && isInFuture(target)) return;
      await updateLog(target.date, ({ done }) => ({ done: { ...done, [target.prayer]: isDone } }));
    },
    async applyPrayedAction({ date, prayer }) {
      if (isInFuture({ date, prayer })) return;
      await updateLog(date, ({ done, handledActions }) =>
        handledActions.includes(prayer)
          ? {}
          : { done: { ...done, [prayer]: true }, handledActions: [...handledActions, prayer] },
      );
    },
    async setDayExcused(date, isExcused) {
      if (date <= getToday()) await updateLog(date, () => ({ isExcused }));
    },
    pruneOldEntries() {
      const today = getToday();
      return updateData((logs) => pruneLogs(logs, today));
    },
  };
}
