import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { pressControl, renderApp, restartApp } from '@test/renderApp';

test.each([
  ['bs-BA', 'Bosanski'],
  ['tr-TR', 'Deutsch'],
])('the first launch on a %s phone preselects %s', async (languageTag, expectedName) => {
  const services = createFakeServices();
  services.deviceLocale.languageTag = languageTag;

  await renderApp({ services, skipsLanguageSheet: false });

  expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
});

test('the sheet does not open on the second launch', async () => {
  const services = await renderApp({ skipsLanguageSheet: false });
  await pressControl('button', 'Continue');

  await restartApp(services);

  expect(screen.queryByText('Choose your language')).toBeNull();
});

test("Android's back button closes the sheet", async () => {
  await renderApp({ skipsLanguageSheet: false });

  await fireEvent(screen.getByLabelText('Choose your language'), 'requestClose');

  expect(screen.queryByText('Choose your language')).toBeNull();
});

test('leaving Arabic prompts for a restart without restarting', async () => {
  const services = createFakeServices();
  services.deviceLocale.layoutDirection = 'rtl';
  await renderApp({ services, preferences: { language: 'ar' } });

  await pressControl('tab', 'المزيد');
  await pressControl('button', /^اللغة/);
  await pressControl('radio', 'English');

  expect(screen.getByRole('button', { name: 'Restart now' })).toBeVisible();
  expect(services.deviceLocale.restartCount).toBe(0);
});

test('a language that cannot be saved gives the storage notice and no restart prompt', async () => {
  const services = await renderApp();
  services.storage.failsWrites = true;

  await pressControl('tab', 'More');
  await pressControl('button', /^Language/);
  await pressControl('radio', 'العربية');

  expect(screen.queryByText('إعادة التشغيل الآن')).toBeNull();
  expect(screen.getByText('تعذّر الحفظ')).toBeVisible();
});
