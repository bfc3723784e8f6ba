import { createRecord } from '@/lib/collections';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import type { ReminderSettings, ReminderSubject } from '@/lib/reminders/reminderSettings';

import { createTestConfig } from './createTestConfig';
import { createFakeServices } from './fakes/createFakeServices';
import { launchRuntime } from './launchRuntime';

export function createReminderSettings(
  subjects: readonly ReminderSubject[],
  overrides: Partial<ReminderSettings> = {},
): ReminderSettings {
  return {
    enabled: createRecord(PRAYER_KEYS, (prayer) => subjects.includes(prayer)),
    leadMinutes: 0,
    jumaEnabled: subjects.includes('juma'),
    jumaLeadMinutes: 60,
    jumaSittingIndex: 0,
    suhurEnabled: subjects.includes('suhur'),
    suhurLeadMinutes: 60,
    ...overrides,
  };
}

export const ALL_REMINDERS = createReminderSettings([...PRAYER_KEYS, 'juma', 'suhur']);

/** Launches on a phone that has granted the notification permission. */
export async function launchWithReminders(
  subjects: readonly ReminderSubject[],
  now = '2027-01-07T10:00:00+01:00',
  config = createTestConfig(),
) {
  const services = createFakeServices(now);
  services.reminderScheduler.permission = 'granted';
  services.storage.setData('munara.reminderSettings', createReminderSettings(subjects), 2);
  return {
    ...(await launchRuntime(services, config)),
    services,
    scheduler: services.reminderScheduler,
  };
}
