import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { advanceClock, pressControl, renderApp, restartApp } from '@test/renderApp';

test('acceptance check 9, events offline: the cached events show with their last update', async () => {
  const services = await renderApp({ now: '2027-01-07T10:00:00+01:00' });
  services.eventsSource.isOffline = true;
  await advanceClock(services, '2027-01-07T12:00:00+01:00');

  await restartApp(services);
  await pressControl('tab', 'Events');

  expect(screen.getByText('Evening lecture')).toBeVisible();
  expect(screen.getByText('Last updated Thursday, 7 January, 10:00')).toBeVisible();
});

test('acceptance check 9, events offline: a fresh install shows the error state with Retry', async () => {
  const services = createFakeServices();
  services.eventsSource.isOffline = true;
  await renderApp({ services });
  await pressControl('tab', 'Events');
  expect(screen.getByText('Could not load events')).toBeVisible();
  services.eventsSource.isOffline = false;

  await pressControl('button', 'Retry');

  expect(screen.getByText('Evening lecture')).toBeVisible();
});

test('acceptance check 10, event detail: title, time and location show, and maps opens', async () => {
  const { linkOpener } = await renderApp();
  await pressControl('tab', 'Events');

  await pressControl('button', /^Evening lecture/);
  await pressControl('button', 'Open in maps');

  expect(screen.getByRole('heading', { name: 'Evening lecture' })).toBeVisible();
  expect(screen.getByText('19:30 – 21:00')).toBeVisible();
  expect(screen.getByText('Main hall, Berlin')).toBeVisible();
  expect(linkOpener.openedLinks).toEqual([{ kind: 'maps', value: 'Main hall, Berlin' }]);
});
