import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

import { isoDateField } from '@/lib/fields';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import {
  getReminderChannel,
  type NotificationLabels,
  type NotificationPermission,
  REMINDER_CHANNELS,
  type ReminderChannel,
  type ReminderNotification,
  type ReminderResponse,
  type ReminderScheduler,
} from '@/services/ReminderScheduler';
import type { Unsubscribe } from '@/services/Unsubscribe';

const PRAYER_START_CATEGORY_ID = 'prayerStart';
const PRAYED_ACTION_ID = 'prayed';

const prayedTargetSchema = z.object({
  prayer: z.enum(OBLIGATORY_PRAYERS),
  date: isoDateField,
});

// Reads status, because on Android 13+ granted stays true while notifications are switched off.
async function getPermission(): Promise<NotificationPermission> {
  return (await Notifications.getPermissionsAsync()).status;
}

async function requestPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return !granted && canAskAgain ? (await Notifications.requestPermissionsAsync()).status : status;
}

async function registerLabels(labels: NotificationLabels): Promise<void> {
  if (Platform.OS === 'android') {
    for (const channel of REMINDER_CHANNELS) {
      await Notifications.setNotificationChannelAsync(channel, {
        name: labels.channelNames[channel],
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  }
  // The action must open the app, because the app registers no background task.
  await Notifications.setNotificationCategoryAsync(PRAYER_START_CATEGORY_ID, [
    {
      identifier: PRAYED_ACTION_ID,
      buttonTitle: labels.prayedAction,
      options: { opensAppToForeground: true },
    },
  ]);
}

async function listMutedChannels(): Promise<ReminderChannel[]> {
  if (Platform.OS !== 'android') return [];
  const mutedChannels: ReminderChannel[] = [];
  for (const channel of REMINDER_CHANNELS) {
    const settings = await Notifications.getNotificationChannelAsync(channel);
    if (settings?.importance === Notifications.AndroidImportance.NONE) mutedChannels.push(channel);
  }
  return mutedChannels;
}

async function listPendingIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function scheduleNotification(notification: ReminderNotification): Promise<void> {
  const { notificationId, subject, title, body, fireAt, prayedTarget } = notification;
  await Notifications.scheduleNotificationAsync({
    identifier: notificationId,
    content: {
      title,
      body,
      sound: true,
      // iOS would otherwise hold the reminder for the scheduled summary.
      interruptionLevel: 'timeSensitive',
      ...(prayedTarget && {
        categoryIdentifier: PRAYER_START_CATEGORY_ID,
        data: { ...prayedTarget },
      }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: getReminderChannel(subject),
      // No Android vendor defers an alarm clock, but it hides the member's own alarm and ends a
      // Do Not Disturb schedule, so it is only for waking up. Both kinds are exact alarms.
      delivery: subject === 'fajr' || subject === 'suhur' ? 'alarmClock' : 'bestEffort',
    },
  });
}

function parseResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): ReminderResponse {
  const prayedTarget = prayedTargetSchema.safeParse(notification.request.content.data).data;
  return actionIdentifier === PRAYED_ACTION_ID && prayedTarget
    ? { action: 'prayed', ...prayedTarget }
    : { action: 'open' };
}

function subscribeToResponses(listener: (response: ReminderResponse) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(parseResponse(response));
    // Android leaves a notification in the tray after a tap on its action.
    void Notifications.dismissNotificationAsync(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

function subscribeToDeliveries(listener: () => void): Unsubscribe {
  const subscription = Notifications.addNotificationReceivedListener(() => listener());
  return () => subscription.remove();
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    hasExactAlarmPermission: async () =>
      (await Notifications.getExactAlarmPermissionsAsync()).granted,
    async requestExactAlarmPermission() {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    listMutedChannels,
    registerLabels,
    listPendingIds,
    schedule: scheduleNotification,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    subscribeToDeliveries,
    subscribeToResponses,
  };
}
