import { fetch as expoFetch } from 'expo/fetch';

import { createDeviceServices } from '@/services/device/createDeviceServices';

import { createTestConfig } from './createTestConfig';
import { createFakeServices } from './fakes/createFakeServices';
import { pressControl, renderApp } from './renderApp';

jest.mock('expo/fetch', () => ({ fetch: jest.fn(() => Promise.resolve({ status: 404 })) }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-calendar/legacy', () => ({}));
jest.mock('expo-location/next', () => ({}));
jest.mock('expo-sensors', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

test('the calendar feed is the only request, and it carries no credentials', async () => {
  const otherNetworkApi = jest.fn();
  Object.assign(globalThis, {
    fetch: otherNetworkApi,
    XMLHttpRequest: otherNetworkApi,
    WebSocket: otherNetworkApi,
  });
  const { eventsSource } = createDeviceServices(createTestConfig());

  await renderApp({ services: { ...createFakeServices(), eventsSource } });
  await pressControl('switch', 'Asr reminder');
  for (const tabName of ['Tracker', 'Qibla', 'Events', 'More']) await pressControl('tab', tabName);

  expect(otherNetworkApi).not.toHaveBeenCalled();
  expect(
    new Set(expoFetch.mock.calls.map(([url, { credentials }]) => `${url} ${credentials}`)),
  ).toEqual(
    new Set([
      'https://calendar.google.com/calendar/ical/events%40example.org/public/basic.ics omit',
    ]),
  );
});
