import { screen } from '@testing-library/react-native';

import { pressControl, restartApp, runAndSettle, runInBackground } from '@test/renderApp';
import { BERLIN, openQiblaTab, selectTown } from '@test/travelSteps';

/** Enters Sarajevo without the permission, and opens the tab in a new process two days later. */
async function reopenWithEnteredPlace(positionResult) {
  const services = await openQiblaTab({ status: 'denied' });
  await selectTown('Sarajevo');
  services.locationSource.result = positionResult;
  await runAndSettle(() => services.clock.setNow('2027-01-09T10:00:00+01:00'));
  await restartApp(services);
  await pressControl('tab', 'Qibla');
  return services;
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
  await selectTown('Sarajevo');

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

test.each(['denied', 'servicesDisabled'])(
  'after the failure "%s", enabling location in the settings shows the bearing',
  async (status) => {
    const services = await openQiblaTab({ status });

    await runInBackground(services, () =>
      services.locationSource.setPosition(BERLIN, services.clock.getNow()),
    );

    expect(screen.getByText('137°')).toBeVisible();
  },
);

test('the foreground event after a timeout does not interrupt the search', async () => {
  const services = await openQiblaTab({ status: 'timeout' });

  await runInBackground(services, () => undefined);

  expect(services.locationSource.requestCount).toBe(1);
});

test('a search opened after a grant in the settings shows no earlier denial', async () => {
  const services = await reopenWithEnteredPlace({ status: 'denied' });
  await runInBackground(services, () => (services.locationSource.isAccessGranted = true));

  await pressControl('button', 'Change location');

  expect(screen.getByLabelText('Postal code or town')).toBeVisible();
  expect(screen.queryByText('Location access is off')).toBeNull();
});

test('an old entered place keeps its dial while a position is requested', async () => {
  await reopenWithEnteredPlace(new Promise(() => undefined));

  expect(screen.getByText('Finding your location…')).toBeVisible();
  expect(screen.getByLabelText('Qibla compass')).toBeVisible();
});

test('an old entered place is kept after a failed position request', async () => {
  await reopenWithEnteredPlace({ status: 'timeout' });

  expect(screen.getByText('135°')).toBeVisible();
});

test('a failed request for an old entered place is not repeated on foreground', async () => {
  const services = await reopenWithEnteredPlace({ status: 'denied' });
  services.locationSource.requestCount = 0;

  await runInBackground(services, () => undefined);

  expect(services.locationSource.requestCount).toBe(0);
});

test('an expired GPS fix is hidden while a position is requested', async () => {
  const services = await openQiblaTab();
  services.locationSource.result = new Promise(() => undefined);

  await runInBackground(services, () => services.clock.setNow('2027-01-09T10:00:00+01:00'));

  expect(screen.queryByText('137°')).toBeNull();
});

test('an expired GPS fix can be kept after a failed position request', async () => {
  const services = await openQiblaTab();
  services.locationSource.result = { status: 'timeout' };
  await runInBackground(services, () => services.clock.setNow('2027-01-09T10:00:00+01:00'));

  await pressControl('button', 'Keep the last location');

  expect(screen.getByText('137°')).toBeVisible();
});

test('a failed update of an entered place shows the failure', async () => {
  await reopenWithEnteredPlace({ status: 'timeout' });

  await pressControl('button', 'Use my current location');

  expect(screen.getByText('Your location could not be found')).toBeVisible();
});
