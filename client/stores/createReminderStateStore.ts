import { z } from 'zod/v3';

import { isoDateField } from '@/lib/fields';
import { REMINDER_SUBJECTS } from '@/lib/reminders/reminderSettings';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistedStore, type PersistedStore } from './createPersistedStore';
import { recoverValidEntries } from './storageFormat';

/** The reasons why a reminder may not arrive, the most severe first. */
export const REMINDER_PROBLEMS = ['denied', 'muted', 'failed', 'inexact'] as const;
export type ReminderProblem = (typeof REMINDER_PROBLEMS)[number];

const schema = z.object({
  pausedUntil: isoDateField.nullable(),
  /** The reminders that become enabled once the notification permission is granted. */
  requestedSubjects: z.array(z.enum(REMINDER_SUBJECTS)),
  closedNotices: z.array(z.enum(REMINDER_PROBLEMS)),
  /** The Hijri year of the last Ramadan for which the member answered the Suhur offer. */
  suhurOfferYear: z.number().nullable(),
});

/** The reminder state of this phone, which a backup neither contains nor replaces. */
export type ReminderState = z.infer<typeof schema>;

const defaultData: ReminderState = {
  pausedUntil: null,
  requestedSubjects: [],
  closedNotices: [],
  suhurOfferYear: null,
};

export function createReminderStateStore(storage: KeyValueStorage): PersistedStore<ReminderState> {
  return createPersistedStore(storage, {
    key: 'munara.reminderState',
    migrations: [],
    schema,
    defaultData,
    recoverData: (data) => recoverValidEntries(schema, defaultData, data),
  });
}
