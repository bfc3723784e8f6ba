import type { PrayerOnDate } from '@/lib/prayer/prayerKeys';
import type { ReminderSubject } from '@/lib/reminders/reminderSettings';

import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Android lets the member mute each channel separately. */
export const REMINDER_CHANNELS = ['prayer', 'juma'] as const;
export type ReminderChannel = (typeof REMINDER_CHANNELS)[number];

export interface ReminderNotification {
  notificationId: string;
  subject: ReminderSubject | 'test';
  title: string;
  body: string;
  fireAt: Date;
  prayedTarget: PrayerOnDate | null;
}

export interface PlannedNotification extends ReminderNotification {
  subject: ReminderSubject;
  /** The time that the title names. */
  time: Date;
}

/** Localised text that the system shows outside a notification's own content. */
export interface NotificationLabels {
  channelNames: Record<ReminderChannel, string>;
  prayedAction: string;
}

export type ReminderResponse = { action: 'open' } | ({ action: 'prayed' } & PrayerOnDate);

/** A method rejects when its system call fails. */
export interface ReminderScheduler {
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  /** Android prompts only after registerLabels has created a channel. */
  requestPermission(): Promise<NotificationPermission>;
  hasExactAlarmPermission(): Promise<boolean>;
  requestExactAlarmPermission(): Promise<void>;
  listMutedChannels(): Promise<ReminderChannel[]>;
  registerLabels(labels: NotificationLabels): Promise<void>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same notificationId. */
  schedule(notification: ReminderNotification): Promise<void>;
  cancelNotification(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Calls listener when a notification fires while the app is in the foreground. */
  subscribeToDeliveries(listener: () => void): Unsubscribe;
  /** Also delivers the response that launched the app. */
  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe;
}

export function getReminderChannel(subject: ReminderNotification['subject']): ReminderChannel {
  return subject === 'juma' ? 'juma' : 'prayer';
}
