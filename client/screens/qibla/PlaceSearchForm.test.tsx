import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { bundledPostalLookup } from '@test/bundledPostalLookup';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl, renderApp, runAndSettle } from '@test/renderApp';

async function openSearch({ language = 'en', postalLookup = bundledPostalLookup } = {}) {
  const services = { ...createFakeServices(), postalLookup };
  services.locationSource.result = { status: 'denied' };
  await renderApp({ services, preferences: { language } });
  await pressControl('tab', /Qibla|Kibla|القبلة/);
}

const getField = () => screen.getByDisplayValue(/^/);

async function typeQuery(text) {
  await fireEvent.changeText(getField(), text);
  await runAndSettle();
}

async function submitQuery(text) {
  await typeQuery(text);
  await fireEvent(getField(), 'submitEditing');
  await runAndSettle();
}

test('Enter selects the single exact match', async () => {
  await openSearch();

  await submitQuery('Pula');

  expect(screen.getByText('Pula, Croatia')).toBeVisible();
  expect(screen.getByText('129°')).toBeVisible();
});

test.each([
  ['Como', 'Comodoro Rivadavia, Argentina'],
  ['Kemer', 'Kemerovo, Russia'],
  ['Halle', 'Halle (Saale), Germany'],
])('Enter on "%s" only suggests %s', async (text, expectedSuggestion) => {
  await openSearch();

  await submitQuery(text);

  expect(screen.getByText(/^Choose a place from the list/)).toBeVisible();
  expect(screen.getByRole('button', { name: expectedSuggestion })).toBeVisible();
});

test('a suggested town replaces the GPS location', async () => {
  await renderApp();
  await pressControl('tab', 'Qibla');
  await pressControl('button', 'Change location');

  await typeQuery('Sara');
  await pressControl('button', 'Sarajevo, Bosnia & Herzegovina');

  expect(screen.getByText('Sarajevo, Bosnia & Herzegovina')).toBeVisible();
  expect(screen.getByText('135°')).toBeVisible();
});

test.each([
  ['de', 'Pula, Kroatien'],
  ['bs', 'Pula, Hrvatska'],
  ['ar', '\u2068\u2068Pula\u2069، كرواتيا\u2069'],
])('the saved label in %s is "%s"', async (language, expectedLabel) => {
  await openSearch({ language });

  await submitQuery('Pula');

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test.each([
  ['3011', '3011 Bern, Switzerland'],
  ['8500', '8500 Frauenfeld, Switzerland'],
  ['6900', '6900 Lugano, Switzerland'],
  ['A-1010', '1010 Wien, Austria'],
])('with Switzerland chosen, Enter on "%s" selects %s', async (text, expectedLabel) => {
  await openSearch();
  await pressControl('radio', 'Switzerland');

  await submitQuery(text);

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test("a prefix checks its country's button", async () => {
  await openSearch();

  await typeQuery('CH-8001');

  expect(screen.getByRole('radio', { name: 'Switzerland' })).toBeChecked();
});

test.each([
  ['99999', /^Not found/],
  ['Qwertz', /^Not found/],
  ['A-10115', 'A postal code in this country has 4 digits.'],
  [' ', 'Enter a postal code or a town.'],
])('Enter on "%s" shows the error %s', async (text, expectedMessage) => {
  await openSearch();

  await submitQuery(text);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('typing removes the error', async () => {
  await openSearch();
  await submitQuery('99999');

  await typeQuery('9999');

  expect(screen.queryByText(/^Not found/)).toBeNull();
});

test('the late result of an earlier query does not replace the suggestions', async () => {
  let resolvePostalCode;
  const findPostalCode = () => new Promise<null>((resolve) => (resolvePostalCode = resolve));
  await openSearch({ postalLookup: { ...bundledPostalLookup, findPostalCode } });
  await typeQuery('99999');
  await typeQuery('Pula');

  await runAndSettle(() => resolvePostalCode(null));

  expect(screen.getByRole('button', { name: 'Pula, Croatia' })).toBeVisible();
});

describe('with the keyboard open', () => {
  const getForm = () => screen.getByText('Postal code or town').parent;

  beforeEach(async () => {
    await openSearch();
    await runAndSettle(() =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }),
    );
    await typeQuery('Ber');
  });

  test("only Android adds the keyboard's height below the suggestions", () => {
    expect(getForm()).toHaveStyle({ marginBottom: Platform.OS === 'android' ? 300 : 0 });
  });

  test('closing the keyboard removes the added height', async () => {
    await runAndSettle(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

    expect(getForm()).toHaveStyle({ marginBottom: 0 });
  });
});
