import { createTestConfig } from '@test/createTestConfig';
import { RELEASE_FIELDS } from '@test/releaseFields';

import { checkRelease, listReleaseNotes } from './checkRelease';

const APP_IDENTITY = {
  name: 'Džemat',
  ios: { bundleIdentifier: 'de.dzemat.app' },
  android: { package: 'de.dzemat.app' },
};

function checkFields(overrides, appIdentity = APP_IDENTITY) {
  checkRelease(createTestConfig({ ...RELEASE_FIELDS, ...overrides }), appIdentity);
}

test.each([
  [{ name: 'Moschee am Park' }, 'name', 'Moschee am Park'],
  [{ latitude: 52.52, longitude: 13.405 }, 'latitude, longitude', '52.52, 13.405'],
  [{ contactPhone: '0049 (0)30 23125000' }, 'contactPhone', '0049 (0)30 23125000'],
  [{ privacyUrl: 'https://example.org/privacy' }, 'privacyUrl', 'https://example.org/privacy'],
  [
    { bankAccount: { holder: 'Test', iban: 'DE89 3704 0044 0532 0130 00' } },
    'bankAccount.iban',
    'DE89 3704 0044 0532 0130 00',
  ],
])('checkRelease rejects %j', (overrides, expectedField, expectedValue) => {
  expect(() => checkFields(overrides)).toThrow(
    new Error(
      `mosque.json: ${expectedField} must not be a sample value in a release, received "${expectedValue}"`,
    ),
  );
});

test("checkRelease rejects the sample's iOS identifier", () => {
  expect(() =>
    checkFields({}, { ...APP_IDENTITY, ios: { bundleIdentifier: 'org.munara.app' } }),
  ).toThrow('app.json: expo.ios.bundleIdentifier must not be a sample value');
});

test("checkRelease accepts a mosque that shares only the sample's latitude", () => {
  expect(() => checkFields({ latitude: 52.52, longitude: 7.32 })).not.toThrow();
});

test('listReleaseNotes warns only of the link that is missing', () => {
  const config = createTestConfig({ imprintUrl: 'https://mosque.test/imprint' });

  expect(listReleaseNotes(config, APP_IDENTITY)).toEqual([
    'The app\'s name on the home screen is "Džemat".',
    'Warning: privacyUrl is missing. Both stores require a published privacy statement.',
  ]);
});
