import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp } from '@test/renderApp';

async function restartWithTruncatedValue(key) {
  const services = await renderApp();
  await pressControl('switch', 'Asr reminder');
  services.storage.texts.set(key, services.storage.texts.get(key).slice(0, -1));
  await restartApp(services);
  return services;
}

test.each([
  ['munara.prayerLogs', 'Part of your prayer log could not be read'],
  ['munara.reminderSettings', 'Some reminder settings could not be read'],
  ['munara.preferences', 'Some settings could not be read'],
])('a truncated %s shows "%s"', async (key, expectedTitle) => {
  await restartWithTruncatedValue(key);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('the notice remains after a restart', async () => {
  const services = await restartWithTruncatedValue('munara.prayerLogs');

  await restartApp(services);

  expect(screen.getByText(/could not be read/)).toBeVisible();
});

test('a closed notice stays closed after a restart', async () => {
  const services = await restartWithTruncatedValue('munara.prayerLogs');
  await pressControl('button', 'Close');

  await restartApp(services);

  expect(screen.queryByText(/could not be read/)).toBeNull();
});
