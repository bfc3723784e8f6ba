import type { PrayerKey } from '@/lib/prayer/prayerKeys';

export const LEAD_MINUTES = [0, 5, 10, 15, 30] as const;
export const JUMA_LEAD_MINUTES = [30, 60, 120] as const;

export interface ReminderSettings {
  enabled: Record<PrayerKey, boolean>;
  leadMinutes: (typeof LEAD_MINUTES)[number];
  /** null until the notification permission is first granted, which sets it to true. */
  jumaEnabled: boolean | null;
  jumaLeadMinutes: (typeof JUMA_LEAD_MINUTES)[number];
  /** 0 is jumaTime, and the following indices are additionalJumaTimes. */
  jumaSittingIndex: number;
}

export function hasEnabledReminder(settings: ReminderSettings): boolean {
  return settings.jumaEnabled === true || Object.values(settings.enabled).includes(true);
}

/** Falls back to the first sitting when the mosque no longer has the chosen one. */
export function getJumaSittingIndex(settings: ReminderSettings, sittingCount: number): number {
  return settings.jumaSittingIndex < sittingCount ? settings.jumaSittingIndex : 0;
}
