import { screen } from '@testing-library/react-native';

import { advanceClock, pressControl, runInBackground } from '@test/renderApp';
import { BERLIN, NEW_YORK, openQiblaTab, SARAJEVO, selectTown, travelTo } from '@test/travelSteps';

const TWELVE_HOURS_LATER = '2027-01-07T22:00:00+01:00';

/** The system has no position of its own, so only the timezone shows the move. */
function flyToNewYork(services, positionResult) {
  return runInBackground(services, () => {
    services.clock.setNow(TWELVE_HOURS_LATER);
    services.clock.deviceTimezone = 'America/New_York';
    services.locationSource.result = positionResult;
  });
}

test('a timezone change replaces a 12-hour-old fix', async () => {
  const services = await openQiblaTab();

  await flyToNewYork(services, { status: 'found', coordinates: NEW_YORK });

  expect(screen.getByText('58°')).toBeVisible();
});

test('a distant last known position replaces a 12-hour-old fix in the same timezone', async () => {
  const services = await openQiblaTab();

  await travelTo(services, { ...SARAJEVO, timezone: 'Europe/Berlin' }, TWELVE_HOURS_LATER);

  expect(screen.getByText('135°')).toBeVisible();
});

test('a nearby last known position does not start the GPS', async () => {
  const services = await openQiblaTab();
  services.locationSource.requestCount = 0;

  await travelTo(services, { ...BERLIN, latitude: 52.4 }, TWELVE_HOURS_LATER);

  expect(screen.getByText('12 hours ago')).toBeVisible();
  expect(services.locationSource.requestCount).toBe(0);
});

test('a timezone change while the tab is open replaces the fix', async () => {
  const services = await openQiblaTab();
  services.clock.deviceTimezone = 'America/New_York';
  services.locationSource.result = { status: 'found', coordinates: NEW_YORK };

  await advanceClock(services, '2027-01-07T10:01:00+01:00');

  expect(screen.getByText('58°')).toBeVisible();
});

test('the previous bearing is hidden while the new position is requested', async () => {
  const services = await openQiblaTab();

  await flyToNewYork(services, new Promise(() => undefined));

  expect(screen.queryByText('137°')).toBeNull();
});

test('a failed request after travel asks for a place and does not offer the previous fix', async () => {
  const services = await openQiblaTab();

  await flyToNewYork(services, { status: 'timeout' });

  expect(screen.getByText(/^You seem to have left your last location/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Keep/ })).toBeNull();
});

test('a timezone change just after a denial also discards an entered place', async () => {
  const services = await openQiblaTab({ status: 'denied' });
  await selectTown('Sarajevo');

  await runInBackground(services, () => (services.clock.deviceTimezone = 'America/New_York'));

  expect(screen.getByLabelText('Postal code or town')).toBeVisible();
});

test('a place that was entered before the journey can be confirmed on arrival', async () => {
  const services = await openQiblaTab({ status: 'denied' });
  await selectTown('Sarajevo');
  await runInBackground(services, () => (services.clock.deviceTimezone = 'Europe/Sarajevo'));

  await pressControl('button', /^Keep Sarajevo/);
  await runInBackground(services, () => undefined);

  expect(screen.getByText('135°')).toBeVisible();
});

test('the tab offers no local times near the mosque', async () => {
  await openQiblaTab({ status: 'found', coordinates: BERLIN });

  expect(screen.queryByRole('button', { name: 'Local prayer times' })).toBeNull();
});

test('the tab opens the local times of a distant location', async () => {
  await openQiblaTab({ status: 'found', coordinates: SARAJEVO }, '2027-02-12T10:00:00+01:00');

  await pressControl('button', 'Local prayer times');

  expect(screen.getByLabelText('Maghrib, 17:12, Iftar')).toBeVisible();
});
