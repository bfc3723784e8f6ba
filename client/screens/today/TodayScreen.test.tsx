import { screen } from '@testing-library/react-native';

import { advanceClock, pressControl, renderApp, runInBackground } from '@test/renderApp';

test('the countdown follows the clock after skipped ticks', async () => {
  const services = await renderApp({ now: '2027-01-07T10:00:00+01:00' });

  await advanceClock(services, '2027-01-07T10:00:07+01:00');

  expect(screen.getByRole('timer')).toHaveTextContent(/^02:13:53/);
});

test('the countdown to sunrise has the caption "Fajr ends"', async () => {
  await renderApp({ now: '2027-01-07T07:00:00+01:00' });

  expect(screen.getByText('Fajr ends')).toBeVisible();
});

test('the date changes at midnight', async () => {
  const services = await renderApp({ now: '2027-01-07T23:59:59+01:00' });

  await advanceClock(services, '2027-01-08T00:00:00+01:00');

  expect(
    screen.getByRole('button', { name: /^30 Rajab 1448, Friday, 8 January 2027/ }),
  ).toBeVisible();
});

test('the countdown across the change to DST counts elapsed time', async () => {
  await renderApp({ now: '2027-03-28T01:52:00+01:00' });

  expect(screen.getByLabelText('Fajr, 04:52, Next prayer')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveTextContent(/^02:00:00/);
});

test('after a day in the background the current day replaces a browsed one', async () => {
  const services = await renderApp({ now: '2027-01-06T10:00:00+01:00' });
  await pressControl('button', 'Previous day');

  await runInBackground(services, () => services.clock.setNow('2027-01-07T15:00:00+01:00'));

  expect(screen.getByLabelText('Maghrib, 16:10, Next prayer')).toBeVisible();
});

test('no clock subscription remains in the background', async () => {
  const services = await renderApp();

  await runInBackground(services, () => expect(services.clock.changes.listeners.size).toBe(0));
});

test("a phone in another timezone shows the mosque's date with a caption", async () => {
  const services = await renderApp({ now: '2027-01-07T20:00:00-05:00' });

  await runInBackground(services, () => (services.clock.deviceTimezone = 'America/New_York'));

  expect(screen.getByText('Friday, 8 January 2027')).toBeVisible();
  expect(screen.getByText('Not local: these times are for Berlin')).toBeVisible();
});

test("a phone in the mosque's timezone shows no timezone caption", async () => {
  await renderApp();

  expect(screen.queryByText(/^Not local/)).toBeNull();
});

test('an Isha after midnight is marked +1', async () => {
  await renderApp({ now: '2027-05-20T10:00:00+02:00' });

  expect(screen.getByLabelText('Isha, 00:28, after midnight')).toHaveTextContent(/00:28\+1/);
});

test("after midnight the countdown targets yesterday's Isha", async () => {
  await renderApp({ now: '2027-05-21T00:10:00+02:00' });

  expect(screen.getByText('Tonight 00:28')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveTextContent(/^00:18:00/);
});

test('26 Ramadan announces Laylat al-Qadr for the evening', async () => {
  await renderApp({ now: '2027-03-05T10:00:00+01:00' });

  expect(screen.getByText('Tonight is Laylat al-Qadr')).toBeVisible();
});
