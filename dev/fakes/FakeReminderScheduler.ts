import type { Clock } from '@/services/Clock';
import type {
  NotificationLabels,
  NotificationPermission,
  ReminderChannel,
  ReminderNotification,
  ReminderResponse,
  ReminderScheduler,
} from '@/services/ReminderScheduler';
import type { Unsubscribe } from '@/services/Unsubscribe';

import { Emitter } from './Emitter';

export class FakeReminderScheduler implements ReminderScheduler {
  permission: NotificationPermission = 'undetermined';
  promptAnswer: NotificationPermission = 'granted';
  promptCount = 0;
  hasExactAlarms = true;
  mutedChannels: ReminderChannel[] = [];
  labels: NotificationLabels | null = null;
  /** Delivered on each subscription, as when Android restores the intent that launched the app. */
  launchResponse: ReminderResponse | null = null;
  readonly responses = new Emitter<ReminderResponse>();
  readonly deliveries = new Emitter();
  private readonly notifications = new Map<string, ReminderNotification>();

  constructor(private readonly clock: Clock) {}

  /** Returns the notifications that have not fired yet, sorted by fireAt. */
  listPending(): ReminderNotification[] {
    return [...this.notifications.values()]
      .filter(({ fireAt }) => fireAt > this.clock.getNow())
      .sort((left, right) => left.fireAt.getTime() - right.fireAt.getTime());
  }

  /** Removes each notification whose fireAt has passed, and reports its delivery. */
  deliverDueNotifications(): void {
    for (const { notificationId, fireAt } of this.notifications.values()) {
      if (fireAt > this.clock.getNow()) continue;
      this.notifications.delete(notificationId);
      this.deliveries.emitValue();
    }
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async hasExactAlarmPermission(): Promise<boolean> {
    return this.hasExactAlarms;
  }

  async requestExactAlarmPermission(): Promise<void> {
    this.hasExactAlarms = true;
  }

  async listMutedChannels(): Promise<ReminderChannel[]> {
    return this.mutedChannels;
  }

  async listPendingIds(): Promise<string[]> {
    return this.listPending().map(({ notificationId }) => notificationId);
  }

  async registerLabels(labels: NotificationLabels): Promise<void> {
    this.labels = labels;
  }

  async schedule(notification: ReminderNotification): Promise<void> {
    // iOS rejects a trigger date in the past.
    if (notification.fireAt <= this.clock.getNow()) {
      throw new RangeError(
        `fireAt must be after now, received ${notification.fireAt.toISOString()}`,
      );
    }
    this.notifications.set(notification.notificationId, notification);
  }

  async cancelNotification(notificationId: string): Promise<void> {
    this.notifications.delete(notificationId);
  }

  async cancelAll(): Promise<void> {
    this.notifications.clear();
  }

  subscribeToDeliveries(listener: () => void): Unsubscribe {
    return this.deliveries.addListener(listener);
  }

  subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe {
    if (this.launchResponse) listener(this.launchResponse);
    return this.responses.addListener(listener);
  }
}
