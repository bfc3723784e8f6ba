import { PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';

export const LEAD_MINUTES = [0, 5, 10, 15, 30] as const;
export const JUMA_LEAD_MINUTES = [30, 60, 120] as const;
export const SUHUR_LEAD_MINUTES = [30, 45, 60, 90] as const;

export const REMINDER_SUBJECTS = [...PRAYER_KEYS, 'juma', 'suhur'] as const;
export type ReminderSubject = (typeof REMINDER_SUBJECTS)[number];

export interface ReminderSettings {
  enabled: Record<PrayerKey, boolean>;
  leadMinutes: (typeof LEAD_MINUTES)[number];
  /** null until the notification permission is first granted, which sets it to true. */
  jumaEnabled: boolean | null;
  jumaLeadMinutes: (typeof JUMA_LEAD_MINUTES)[number];
  /** An index into a Friday's jumaSittings. */
  jumaSittingIndex: number;
  suhurEnabled: boolean;
  /** Minutes before Fajr. */
  suhurLeadMinutes: (typeof SUHUR_LEAD_MINUTES)[number];
}

export function isDailySubject(subject: string): boolean {
  return PRAYER_KEYS.some((prayer) => prayer === subject);
}

export function isReminderEnabled(settings: ReminderSettings, subject: ReminderSubject): boolean {
  if (subject === 'juma') return settings.jumaEnabled === true;
  if (subject === 'suhur') return settings.suhurEnabled;
  return settings.enabled[subject];
}

export function setSubjectEnabled(
  settings: ReminderSettings,
  subject: ReminderSubject,
  isEnabled: boolean,
): ReminderSettings {
  if (subject === 'juma') return { ...settings, jumaEnabled: isEnabled };
  if (subject === 'suhur') return { ...settings, suhurEnabled: isEnabled };
  return { ...settings, enabled: { ...settings.enabled, [subject]: isEnabled } };
}

export function listEnabledSubjects(settings: ReminderSettings): ReminderSubject[] {
  return REMINDER_SUBJECTS.filter((subject) => isReminderEnabled(settings, subject));
}

export function hasEnabledReminder(settings: ReminderSettings): boolean {
  return listEnabledSubjects(settings).length > 0;
}

/** Falls back to the first sitting when the mosque no longer has the chosen one. */
export function getJumaSittingIndex(settings: ReminderSettings, sittingCount: number): number {
  return settings.jumaSittingIndex < sittingCount ? settings.jumaSittingIndex : 0;
}
