import { screen } from '@testing-library/react-native';

import { createTestConfig } from '@test/createTestConfig';
import { advanceClock, pressControl, renderApp, runInBackground } from '@test/renderApp';
import { BERLIN, NEW_YORK, renderAppAt, SARAJEVO, selectTown, travelTo } from '@test/travelSteps';

// The expected times are from an independent ephemeris.
const OSLO = { latitude: 59.9139, longitude: 10.7522, timezone: 'Europe/Oslo' };
const TROMSO = { latitude: 69.6492, longitude: 18.9553, timezone: 'Europe/Oslo' };

async function openLocalTimes(location, now, options = {}) {
  const services = await renderAppAt(location, now, options);
  await pressControl('button', /^Not local/);
  return services;
}

async function openWithoutPosition(deviceTimezone, now) {
  const services = await renderApp({ now });
  await runInBackground(services, () => (services.clock.deviceTimezone = deviceTimezone));
  await pressControl('button', /^Not local/);
  return services;
}

function listRowLabels() {
  return screen.queryAllByRole('group').map((row) => row.props['aria-label']);
}

test("Sarajevo has today's and tomorrow's times, with the next one marked", async () => {
  await openLocalTimes(SARAJEVO, '2027-02-12T16:00:00+01:00');

  expect(listRowLabels()).toEqual([
    'Fajr, 05:13, Suhur ends',
    'Sunrise, 06:50',
    'Dhuhr, 12:02',
    'Asr, 14:46',
    'Maghrib, 17:12, Iftar, Next prayer',
    'Isha, 18:43',
    'Fajr, 05:12, Suhur ends',
    'Sunrise, 06:49',
    'Dhuhr, 12:02',
    'Asr, 14:47',
    'Maghrib, 17:13, Iftar',
    'Isha, 18:44',
  ]);
});

test("on the eve of Ramadan only tomorrow's times have the fasting labels", async () => {
  await openLocalTimes(SARAJEVO, '2027-02-07T10:00:00+01:00');

  expect(listRowLabels().filter((label) => /Suhur|Iftar/.test(label))).toEqual([
    'Fajr, 05:18, Suhur ends',
    'Maghrib, 17:06, Iftar',
  ]);
});

test("at Isha the mark moves to tomorrow's Fajr", async () => {
  const services = await openLocalTimes(SARAJEVO, '2027-02-12T18:42:00+01:00');

  await advanceClock(services, '2027-02-12T18:43:00+01:00');

  expect(screen.getByLabelText('Fajr, 05:12, Suhur ends, Next prayer')).toBeVisible();
});

test("New York has the phone's date and clock while the mosque is a day ahead", async () => {
  const config = createTestConfig({ calcMethod: 'ISNA' });

  await openLocalTimes(NEW_YORK, '2027-02-12T18:30:00-05:00', { config });

  expect(screen.getByText('Today · Friday, 12 February')).toBeVisible();
  expect(screen.getByText('Tomorrow · Saturday, 13 February')).toBeVisible();
  expect(screen.getByLabelText('Isha, 18:43, Next prayer')).toBeVisible();
});

test("after midnight yesterday's Isha is listed as the next prayer", async () => {
  await openLocalTimes(OSLO, '2027-04-21T00:01:00+02:00');

  expect(screen.getByText('Tonight')).toBeVisible();
  expect(listRowLabels()[0]).toBe('Isha, 00:05, Next prayer');
});

test('before midnight an Isha after midnight is marked +1', async () => {
  await openLocalTimes(OSLO, '2027-04-20T23:00:00+02:00');

  expect(screen.getByLabelText('Isha, 00:05, after midnight, Next prayer')).toHaveTextContent(
    /00:05\+1/,
  );
});

test("the screen names the position's town and age, and the source of the times", async () => {
  const services = await openLocalTimes(SARAJEVO, '2027-02-12T10:00:00+01:00');

  await advanceClock(services, '2027-02-12T13:00:00+01:00');

  expect(screen.getByText('Near Sarajevo')).toBeVisible();
  expect(screen.getByText('3 hours ago')).toBeVisible();
  expect(screen.getByText(/calculated, and shown in your phone's timezone/)).toBeVisible();
});

test('opening the screen does not request a position', async () => {
  const { locationSource } = await openLocalTimes(SARAJEVO, '2027-02-12T10:00:00+01:00');

  expect(locationSource.requestCount).toBe(0);
});

test("New York on a phone with Berlin's clock has no times", async () => {
  await openLocalTimes({ ...NEW_YORK, timezone: 'Europe/Berlin' }, '2027-02-12T10:00:00+01:00');

  expect(screen.getByText('This place is in another timezone')).toBeVisible();
  expect(listRowLabels()).toEqual([]);
});

test('the polar night has no times', async () => {
  await openLocalTimes(TROMSO, '2027-01-07T10:00:00+01:00');

  expect(screen.getByText(/the sun does not rise or set here/)).toBeVisible();
  expect(listRowLabels()).toEqual([]);
});

test("after the return home the screen refers to the mosque's times", async () => {
  const services = await openLocalTimes(SARAJEVO, '2027-02-12T10:00:00+01:00');

  await travelTo(services, BERLIN, '2027-02-12T16:00:00+01:00');

  expect(screen.getByText('This place is near the mosque')).toBeVisible();
  expect(listRowLabels()).toEqual([]);
});

test('without a position the member can enter a place', async () => {
  await openWithoutPosition('Europe/Athens', '2027-02-12T10:00:00+02:00');

  await pressControl('button', 'Enter a place instead');
  await selectTown('Sarajevo');

  expect(screen.getByLabelText('Maghrib, 18:12, Iftar')).toBeVisible();
});

test('without a position the member can use the GPS', async () => {
  const services = await openWithoutPosition('America/New_York', '2027-02-12T10:00:00-05:00');
  services.locationSource.result = { status: 'found', coordinates: NEW_YORK };

  await pressControl('button', 'Use my current location');

  expect(screen.getByLabelText('Maghrib, 17:27, Iftar')).toBeVisible();
});

test('the screen offers the reminder pause', async () => {
  await openLocalTimes(SARAJEVO, '2027-02-12T16:00:00+01:00');

  await pressControl('button', /^Pause reminders/);
  await pressControl('button', /^For a week/);

  expect(screen.getByText('Reminders paused')).toBeVisible();
});
