import type { PrayerOnDate } from '@/lib/prayer/prayerKeys';
import type { PlannedReminder } from '@/lib/reminders/planReminders';

import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderNotification extends PlannedReminder {
  title: string;
  body: string;
}

/** Localised text that the system shows outside a notification's own content. */
export interface NotificationLabels {
  prayerChannel: string;
  jumaChannel: string;
  prayedAction: string;
}

export type ReminderResponse = { action: 'open' } | ({ action: 'prayed' } & PrayerOnDate);

/** A method rejects when the system refuses the call. */
export interface ReminderScheduler {
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  /** Android prompts only after registerLabels has created a channel. */
  requestPermission(): Promise<NotificationPermission>;
  hasExactAlarmPermission(): Promise<boolean>;
  requestExactAlarmPermission(): Promise<void>;
  registerLabels(labels: NotificationLabels): Promise<void>;
  /** Replaces a pending notification that has the same notificationId. */
  schedule(notification: ReminderNotification): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also delivers the response that launched the app. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe;
}
