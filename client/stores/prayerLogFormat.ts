import { z } from 'zod/v3';

import { createRecord, isRecord } from '@/lib/collections';
import { isoDateField } from '@/lib/fields';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { EMPTY_TRACKER_DATA, type TrackerData } from '@/lib/tracker/TrackerData';

import { recoverValidEntries, type StorageFormat } from './storageFormat';

const logsSchema = z.record(
  isoDateField,
  z.object({
    done: z.object(createRecord(OBLIGATORY_PRAYERS, () => z.boolean())),
    isExcused: z.boolean(),
    handledActions: z.array(z.enum(OBLIGATORY_PRAYERS)),
    updatedAt: z.string(),
  }),
);

const schema = z.object({
  launchDates: z.array(isoDateField),
  excusedSince: isoDateField.nullable(),
  logs: logsSchema,
  prunedLogs: logsSchema,
});

function recoverData(data: unknown): TrackerData {
  if (!isRecord(data)) return EMPTY_TRACKER_DATA;
  return recoverValidEntries(schema, EMPTY_TRACKER_DATA, {
    ...data,
    logs: recoverValidEntries(logsSchema, {}, data.logs),
    prunedLogs: recoverValidEntries(logsSchema, {}, data.prunedLogs),
  });
}

export const PRAYER_LOG_FORMAT: StorageFormat<TrackerData> = {
  key: 'munara.prayerLogs',
  migrations: [(logs) => ({ launchDates: [], excusedSince: null, logs, prunedLogs: {} })],
  schema,
  defaultData: EMPTY_TRACKER_DATA,
  recoverData,
};
