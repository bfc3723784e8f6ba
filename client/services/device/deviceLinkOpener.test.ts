import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { deviceLinkOpener } from './deviceLinkOpener';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test.each([
  ['phone', '+49 (0)30 231-25000', 'tel:+493023125000'],
  ['email', 'info@example.org', 'mailto:info@example.org'],
  ['messaging', 'https://example.org/chat', 'https://example.org/chat'],
  [
    'maps',
    'Café & Saal #2',
    Platform.select({
      ios: 'https://maps.apple.com/?q=Caf%C3%A9%20%26%20Saal%20%232',
      android: 'geo:0,0?q=Caf%C3%A9%20%26%20Saal%20%232',
    }),
  ],
])('openLink opens the %s link "%s" as %s', async (kind, value, expectedUrl) => {
  await deviceLinkOpener.openLink({ kind, value });

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('openLink falls back to the system browser when the in-app browser fails', async () => {
  openBrowserAsync.mockRejectedValueOnce(new Error('No matching activity'));

  await deviceLinkOpener.openLink({ kind: 'webPage', value: 'https://example.org/donate' });

  expect(openURL).toHaveBeenCalledWith('https://example.org/donate');
});

test('openLink returns a failure when no app opens the link', async () => {
  openURL.mockRejectedValueOnce(new Error('No matching activity'));

  expect(await deviceLinkOpener.openLink({ kind: 'email', value: 'info@example.org' })).toEqual({
    status: 'failed',
  });
});
