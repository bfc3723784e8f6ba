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

async function visitEveryTab() {
  const { eventsSource } = createDeviceServices(createTestConfig());
  await renderApp({ services: { ...createFakeServices(), eventsSource } });
  await pressControl('switch', 'Asr reminder');
  for (const tabName of ['Tracker', 'Qibla', 'Events', 'More']) await pressControl('tab', tabName);
}

test('the app calls no global network API', async () => {
  const networkApi = jest.fn();
  Object.assign(globalThis, {
    fetch: networkApi,
    XMLHttpRequest: networkApi,
    WebSocket: networkApi,
  });

  await visitEveryTab();

  expect(networkApi).not.toHaveBeenCalled();
});

test('the calendar feed is the only requested URL', async () => {
  await visitEveryTab();

  expect(new Set(expoFetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://calendar.google.com/calendar/ical/events%40example.org/public/basic.ics']),
  );
});

test('the feed request carries no credentials', async () => {
  const { eventsSource } = createDeviceServices(createTestConfig());

  await eventsSource.fetchEvents(new Date('2027-01-07T12:00:00Z'));

  expect(expoFetch).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ credentials: 'omit' }),
  );
});
