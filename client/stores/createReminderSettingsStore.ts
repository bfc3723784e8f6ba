import { z } from 'zod/v3';

import { createRecord, isRecord } from '@/lib/collections';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import {
  JUMA_LEAD_MINUTES,
  LEAD_MINUTES,
  type ReminderSettings,
  SUHUR_LEAD_MINUTES,
} from '@/lib/reminders/reminderSettings';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { createChoiceSchema, recoverValidEntries } from './storageFormat';

const schema = z.object({
  enabled: z.object(createRecord(PRAYER_KEYS, () => z.boolean())),
  leadMinutes: createChoiceSchema(LEAD_MINUTES),
  jumaEnabled: z.boolean().nullable(),
  jumaLeadMinutes: createChoiceSchema(JUMA_LEAD_MINUTES),
  jumaSittingIndex: z.number().int().min(0),
  suhurEnabled: z.boolean(),
  suhurLeadMinutes: createChoiceSchema(SUHUR_LEAD_MINUTES),
});

const defaultData: ReminderSettings = {
  enabled: createRecord(PRAYER_KEYS, () => false),
  leadMinutes: 0,
  jumaEnabled: null,
  jumaLeadMinutes: 60,
  jumaSittingIndex: 0,
  suhurEnabled: false,
  suhurLeadMinutes: 60,
};

function recoverData(data: unknown): ReminderSettings {
  if (!isRecord(data)) return defaultData;
  const enabled = recoverValidEntries(schema.shape.enabled, defaultData.enabled, data.enabled);
  return recoverValidEntries(schema, defaultData, { ...data, enabled });
}

export function createReminderSettingsStore(
  storage: KeyValueStorage,
): PersistedStore<ReminderSettings> {
  return createPersistedStore(storage, {
    key: 'munara.reminderSettings',
    migrations: [(settings) => ({ ...settings, suhurEnabled: false, suhurLeadMinutes: 60 })],
    schema,
    defaultData,
    recoverData,
  });
}
