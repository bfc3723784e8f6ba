import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { canOpenURL, openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { deviceLinkOpener } from '@/services/device/deviceLinkOpener';

import { createTestConfig } from './createTestConfig';
import { createFakeServices } from './fakes/createFakeServices';
import { pressControl, renderApp } from './renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(async () => ({ type: 'opened' })),
}));

async function pressButtonsInMore(...names) {
  await renderApp({
    services: { ...createFakeServices(), linkOpener: deviceLinkOpener },
    config: createTestConfig({
      contactPhone: '0049 (0)30 1234567',
      bankAccount: { holder: 'Test e. V.', iban: 'DE89 3704 0044 0532 0130 00' },
    }),
  });
  await pressControl('tab', 'More');
  for (const name of names) await pressControl('button', name);
}

test('Phone opens the dialer with the international number', async () => {
  await pressButtonsInMore('Contact', /^Phone/);

  expect(openURL.mock.calls).toEqual([['tel:+49301234567']]);
});

test('a rejected call is a cancelled prompt on iOS, and a failure on Android', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  canOpenURL.mockResolvedValue(true);

  await pressButtonsInMore('Contact', /^Phone/);

  expect(screen.queryAllByText('Could not open')).toHaveLength(
    Platform.select({ ios: 0, android: 1 }),
  );
});

test('a device without a dialer shows the failure', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));
  canOpenURL.mockResolvedValue(false);

  await pressButtonsInMore('Contact', /^Phone/);

  expect(screen.getByText('Could not open')).toBeVisible();
});

test('E-mail opens the mail app', async () => {
  await pressButtonsInMore('Contact', /^E-mail/);

  expect(openURL.mock.calls).toEqual([['mailto:info@example.org']]);
});

test('Donate opens the in-app browser', async () => {
  await pressButtonsInMore('Donate');

  expect(openBrowserAsync.mock.calls).toEqual([['https://example.org/donate']]);
});

test('Copy IBAN writes to the clipboard and confirms it', async () => {
  await pressButtonsInMore(/^Bank transfer/, 'Copy IBAN');

  expect(setStringAsync.mock.calls).toEqual([['DE89370400440532013000']]);
  expect(screen.getByText(/Copied/)).toHaveTextContent(/^IBAN/);
});

test('a rejected clipboard write is shown', async () => {
  setStringAsync.mockRejectedValueOnce(new Error('Clipboard unavailable'));

  await pressButtonsInMore(/^Bank transfer/, 'Copy IBAN');

  expect(screen.getByText(/Could not copy/)).toBeVisible();
});
