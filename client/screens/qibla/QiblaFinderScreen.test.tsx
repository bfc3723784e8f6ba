import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp, runAndSettle, runInBackground } from '@test/renderApp';

async function openQiblaTab(positionResult) {
  const services = await renderApp({ now: '2027-01-07T10:00:00+01:00' });
  if (positionResult) services.locationSource.result = positionResult;
  await pressControl('tab', 'Qibla');
  return services;
}

async function typeQuery(text: string) {
  await fireEvent.changeText(screen.getByLabelText('Postal code or town'), text);
  await runAndSettle();
}

async function submitQuery(text: string) {
  await typeQuery(text);
  await fireEvent(screen.getByLabelText('Postal code or town'), 'submitEditing');
  await runAndSettle();
}

test('a GPS fix under 24 hours old is reused and shown with its age', async () => {
  const services = await openQiblaTab();

  await runInBackground(services, () => services.clock.setNow('2027-01-08T09:59:00+01:00'));

  expect(screen.getByText('Near Berlin')).toBeVisible();
  expect(screen.getByText('23 hours ago')).toBeVisible();
});

test('a GPS fix that is 24 hours old is replaced', async () => {
  const services = await openQiblaTab();
  services.locationSource.result = {
    status: 'found',
    coordinates: { latitude: 40.7128, longitude: -74.006 },
  };

  await runInBackground(services, () => services.clock.setNow('2027-01-08T10:00:00+01:00'));

  expect(screen.getByText('58°')).toBeVisible();
});

test.each([
  ['denied', 'Location access is off'],
  ['servicesDisabled', 'Location services are off'],
  ['timeout', 'Your location could not be found'],
])('the failure "%s" leads to the postal field', async (status, expectedTitle) => {
  await openQiblaTab({ status });

  expect(screen.getByText(expectedTitle)).toBeVisible();
  expect(screen.getByLabelText('Postal code or town')).toBeVisible();
});

test('the foreground event after a denial does not prompt again', async () => {
  const services = await openQiblaTab({ status: 'denied' });

  await runInBackground(services, () => undefined);

  expect(services.locationSource.requestCount).toBe(1);
});

test('a late GPS fix does not replace a place that the member entered', async () => {
  let resolvePosition;
  await openQiblaTab(new Promise((resolve) => (resolvePosition = resolve)));
  await pressControl('button', 'Enter a place instead');
  await submitQuery('Sarajevo');

  await runAndSettle(() =>
    resolvePosition({ status: 'found', coordinates: { latitude: 0, longitude: 0 } }),
  );

  expect(screen.getByText('3,180 km to the Kaaba')).toBeVisible();
});

test('the update button replaces a GPS fix that is still reusable', async () => {
  const { locationSource } = await openQiblaTab();
  locationSource.result = {
    status: 'found',
    coordinates: { latitude: 40.7128, longitude: -74.006 },
  };

  await pressControl('button', 'Use my current location');

  expect(screen.getByText('58°')).toBeVisible();
});
