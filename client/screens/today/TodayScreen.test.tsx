import { screen } from '@testing-library/react-native';

import { createTestConfig } from '@test/createTestConfig';
import {
  advanceClock,
  pressControl,
  renderApp,
  runAndSettle,
  runInBackground,
} from '@test/renderApp';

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

test('no clock subscription remains in the background', async () => {
  const services = await renderApp();

  await runInBackground(services, () => expect(services.clock.changes.listeners.size).toBe(0));
});

test("a phone in another timezone shows the mosque's date", async () => {
  const services = await renderApp({ now: '2027-01-07T20:00:00-05:00' });

  await runInBackground(services, () => (services.clock.deviceTimezone = 'America/New_York'));

  expect(screen.getByText('Friday, 8 January 2027')).toBeVisible();
});

test('an Isha after midnight is marked +1', async () => {
  await renderApp({ now: '2027-05-20T10:00:00+02:00' });

  expect(screen.getByLabelText('Isha, 00:28, after midnight')).toHaveTextContent(/00:28\+1/);
});

test("after midnight the countdown targets yesterday's Isha", async () => {
  await renderApp({ now: '2027-05-21T00:10:00+02:00' });

  expect(screen.getByRole('timer')).toHaveTextContent(/^00:18:00/);
});

test('the header shows the shortName', async () => {
  await renderApp({ config: createTestConfig({ shortName: 'IZB Stuttgart' }) });

  expect(screen.getByRole('heading', { name: 'IZB Stuttgart' })).toBeVisible();
});

test("the countdown's Arabic label has the dual form for two hours", async () => {
  await renderApp({ now: '2027-01-07T10:00:00+01:00', preferences: { language: 'ar' } });

  expect(screen.getByRole('timer', { name: 'الوقت المتبقي: ساعتان و١٤ دقيقة' })).toBeVisible();
});

test('a tap on a reminder closes an open sheet', async () => {
  const { reminderScheduler } = await renderApp();
  await pressControl('button', /Choose a date/);

  await runAndSettle(() => reminderScheduler.responses.emitValue({ action: 'open' }));

  expect(screen.queryByRole('heading', { name: 'Choose a date' })).toBeNull();
});

test('a sheet can be opened after a tap on a reminder', async () => {
  const { reminderScheduler } = await renderApp();
  await runAndSettle(() => reminderScheduler.responses.emitValue({ action: 'open' }));

  await pressControl('button', /Choose a date/);

  expect(screen.getByRole('heading', { name: 'Choose a date' })).toBeVisible();
});
