import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '@test/renderApp';

async function chooseLanguage(name: string) {
  await pressControl('tab', 'More');
  await pressControl('button', /^Language/);
  await pressControl('radio', name);
}

test('acceptance check 11, language: Arabic prompts for a restart, then is right-to-left', async () => {
  const services = await renderApp();

  await chooseLanguage('العربية');
  await pressControl('button', 'إعادة التشغيل الآن');
  await restartApp(services);

  expect(services.deviceLocale.getLayoutDirection()).toBe('rtl');
  expect(screen.getByLabelText('العصر, ١٣:٥٣')).toBeVisible();
});

test('acceptance check 11, language: Bosnian shows Bosnian prayer names without a restart', async () => {
  await renderApp();

  await chooseLanguage('Bosanski');
  await pressControl('tab', 'Danas');

  expect(screen.getByLabelText('Ikindija, 13:53')).toBeVisible();
});

test('acceptance check 12, contact: the phone row passes the configured number to the dialer', async () => {
  const { linkOpener } = await renderApp();

  await pressControl('tab', 'More');
  await pressControl('button', 'Contact');
  await pressControl('button', /^Phone/);

  expect(linkOpener.openedLinks).toEqual([{ kind: 'phone', value: '+49 30 23125000' }]);
});
