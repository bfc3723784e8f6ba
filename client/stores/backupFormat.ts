import { z } from 'zod/v3';

import type { ReminderSettings } from '@/lib/reminders/reminderSettings';
import type { TrackerData } from '@/lib/tracker/TrackerData';

import type { Preferences } from './createPreferencesStore';
import type { Stores } from './createStores';
import { parseOrUndefined } from './loadStoredData';
import { createEnvelope, parseEnvelope } from './storageFormat';

export interface Backup {
  savedAt: Date;
  trackerData: TrackerData;
  preferences: Preferences;
  reminderSettings: ReminderSettings;
}

export type ParsedBackup =
  { status: 'valid'; backup: Backup } | { status: 'foreignFile' | 'damagedFile' | 'newerFile' };

const FILE_TYPE = 'munara.backup';
// The version of the file's own fields. Each stored value in it has its store's version.
const FILE_VERSION = 1;

const headerSchema = z.object({ type: z.literal(FILE_TYPE), version: z.number() }).passthrough();
const savedAtSchema = z.string().datetime();

/** The file omits what belongs to this phone: its launch dates, pruned entries and permission. */
export function formatBackup(
  { prayerLogs, preferences, reminderSettings }: Stores,
  savedAt: Date,
): string {
  return JSON.stringify({
    type: FILE_TYPE,
    version: FILE_VERSION,
    savedAt,
    prayerLogs: createEnvelope(prayerLogs.format, {
      ...prayerLogs.getState().data,
      launchDates: [],
      prunedLogs: {},
    }),
    preferences: createEnvelope(preferences.format, {
      ...preferences.getState().data,
      permissionAsked: false,
    }),
    reminderSettings: createEnvelope(reminderSettings.format, reminderSettings.getState().data),
  });
}

/** Applies the migrations and schemas of stores, and changes none of them. */
export function parseBackup(stores: Stores, text: string): ParsedBackup {
  // trim also removes the byte order mark that an editor may have added.
  const file = headerSchema.safeParse(parseOrUndefined(JSON.parse, text.trim())).data;
  if (!file) return { status: text.includes(`"${FILE_TYPE}"`) ? 'damagedFile' : 'foreignFile' };

  const log = parseEnvelope(stores.prayerLogs.format, file.prayerLogs);
  const preferences = parseEnvelope(stores.preferences.format, file.preferences);
  const reminders = parseEnvelope(stores.reminderSettings.format, file.reminderSettings);
  const hasNewerValue = [log, preferences, reminders].some(
    ({ status }) => status === 'newerVersion',
  );
  if (file.version > FILE_VERSION || hasNewerValue) return { status: 'newerFile' };

  const savedAt = savedAtSchema.safeParse(file.savedAt).data;
  if (
    !savedAt ||
    log.status !== 'valid' ||
    preferences.status !== 'valid' ||
    reminders.status !== 'valid'
  ) {
    return { status: 'damagedFile' };
  }
  return {
    status: 'valid',
    backup: {
      savedAt: new Date(savedAt),
      trackerData: log.data,
      preferences: preferences.data,
      reminderSettings: reminders.data,
    },
  };
}
