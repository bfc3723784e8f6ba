import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceReminderScheduler } from './createDeviceReminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  getNotificationChannelAsync: async (id) => ({ importance: id === 'prayer' ? 2 : 6 }),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'asr-2027-01-07' }],
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getExactAlarmPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestExactAlarmPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const LABELS = { channelNames: { prayer: 'Gebete', juma: 'Freitag' }, prayedAction: 'Gebetet' };
const PRAYED_TARGET = { prayer: 'asr', date: '2027-01-07' };
const NOTIFICATION = {
  notificationId: 'asr-2027-01-07',
  subject: 'asr',
  title: 'Asr at 13:53',
  body: 'Test Mosque',
  fireAt: new Date('2027-01-07T13:53:00+01:00'),
  prayedTarget: null,
};

function createResponse(actionIdentifier, data) {
  return {
    actionIdentifier,
    notification: { request: { identifier: 'asr-2027-01-07', content: { data } } },
  };
}

async function captureScheduleRequest(overrides) {
  await createDeviceReminderScheduler().schedule({ ...NOTIFICATION, ...overrides });
  return Notifications.scheduleNotificationAsync.mock.calls[0][0];
}

test('a notification is shown with sound in the foreground', async () => {
  createDeviceReminderScheduler();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

test('getPermission is denied when notifications are switched off despite the runtime grant', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

  expect(await createDeviceReminderScheduler().getPermission()).toBe('denied');
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])(
  'requestPermission after a denial with canAskAgain %s returns %s',
  async (canAskAgain, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain,
    });

    expect(await createDeviceReminderScheduler().requestPermission()).toBe(expectedPermission);
  },
);

test('hasExactAlarmPermission returns the granted field of the response', async () => {
  expect(await createDeviceReminderScheduler().hasExactAlarmPermission()).toBe(false);
});

test.each([
  ['requestExactAlarmPermission', 'requestExactAlarmPermissionsAsync'],
  ['cancelAll', 'cancelAllScheduledNotificationsAsync'],
])('%s calls %s', async (methodName, functionName) => {
  await createDeviceReminderScheduler()[methodName]();

  expect(Notifications[functionName]).toHaveBeenCalledTimes(1);
});

test('registerLabels creates localised high-importance channels on Android only', async () => {
  await createDeviceReminderScheduler().registerLabels(LABELS);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [
        ['prayer', { name: 'Gebete', importance: 6 }],
        ['juma', { name: 'Freitag', importance: 6 }],
      ],
    }),
  );
});

test('registerLabels creates a Prayed action that opens the app', async () => {
  await createDeviceReminderScheduler().registerLabels(LABELS);

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('prayerStart', [
    { identifier: 'prayed', buttonTitle: 'Gebetet', options: { opensAppToForeground: true } },
  ]);
});

test('schedule requests a date trigger', async () => {
  expect(await captureScheduleRequest({})).toEqual({
    identifier: 'asr-2027-01-07',
    content: {
      title: 'Asr at 13:53',
      body: 'Test Mosque',
      sound: true,
      interruptionLevel: 'timeSensitive',
    },
    trigger: {
      type: 'date',
      date: NOTIFICATION.fireAt,
      channelId: 'prayer',
      delivery: 'bestEffort',
    },
  });
});

test.each([
  ['fajr', 'alarmClock'],
  ['suhur', 'alarmClock'],
  ['isha', 'bestEffort'],
])('schedule delivers %s as %s', async (subject, expectedDelivery) => {
  expect((await captureScheduleRequest({ subject })).trigger.delivery).toBe(expectedDelivery);
});

test('listMutedChannels returns the channels without importance on Android only', async () => {
  expect(await createDeviceReminderScheduler().listMutedChannels()).toEqual(
    Platform.select({ ios: [], android: ['prayer'] }),
  );
});

test('cancelNotification cancels an identifier from listPendingIds', async () => {
  const scheduler = createDeviceReminderScheduler();

  await scheduler.cancelNotification((await scheduler.listPendingIds())[0]);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('asr-2027-01-07');
});

test('subscribeToDeliveries reports a notification that is received', () => {
  const listener = jest.fn();
  createDeviceReminderScheduler().subscribeToDeliveries(listener);

  Notifications.addNotificationReceivedListener.mock.calls[0][0]({});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('schedule uses the Juma channel for Juma', async () => {
  const { trigger } = await captureScheduleRequest({ subject: 'juma' });

  expect(trigger.channelId).toBe('juma');
});

test('schedule attaches the Prayed action to a notification with a prayedTarget', async () => {
  const { content } = await captureScheduleRequest({ prayedTarget: PRAYED_TARGET });

  expect(content).toMatchObject({ categoryIdentifier: 'prayerStart', data: PRAYED_TARGET });
});

test('subscribeToResponses delivers and clears the response that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse('prayed', PRAYED_TARGET),
  );

  createDeviceReminderScheduler().subscribeToResponses(listener);

  expect(listener.mock.calls).toEqual([[{ action: 'prayed', ...PRAYED_TARGET }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'a tap on the notification',
    createResponse('expo.modules.notifications.actions.DEFAULT', PRAYED_TARGET),
  ],
  ['a Prayed action with invalid data', createResponse('prayed', { prayer: 'sunrise' })],
])('subscribeToResponses reports %s as "open"', (_, response) => {
  const listener = jest.fn();
  createDeviceReminderScheduler().subscribeToResponses(listener);

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);

  expect(listener.mock.calls).toEqual([[{ action: 'open' }]]);
});

test('a notification is dismissed after its Prayed action', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse('prayed', PRAYED_TARGET),
  );

  createDeviceReminderScheduler().subscribeToResponses(jest.fn());

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('asr-2027-01-07');
});
