import { screen } from '@testing-library/react-native';

import { advanceClock, pressControl, renderApp } from '@test/renderApp';

test('acceptance check 1, times display: a fresh install at 10:00 counts down to Dhuhr', async () => {
  await renderApp({ now: '2027-01-06T10:00:00+01:00', skipsLanguageSheet: false });

  await pressControl('button', 'Continue');

  expect(screen.getAllByRole('group').map((row) => row.props['aria-label'])).toEqual([
    'Fajr, 06:10',
    'Sunrise, 08:16',
    'Dhuhr, 12:13, Next prayer',
    'Asr, 13:52',
    'Maghrib, 16:09',
    'Isha, 18:08',
  ]);
  expect(screen.getByRole('timer')).toHaveTextContent(/^02:13:00/);
});

test("acceptance check 2, countdown rollover: after Isha the target is the next day's Fajr", async () => {
  const services = await renderApp({ now: '2027-01-07T18:08:55+01:00' });
  expect(screen.getByRole('timer')).toHaveTextContent(/^00:00:05/);

  await advanceClock(services, '2027-01-07T18:09:00+01:00');

  expect(screen.getByLabelText('Fajr, Tomorrow, 06:09, Next prayer')).toBeVisible();
  expect(screen.getByRole('timer')).toHaveTextContent(/^12:00:00/);
});

test('acceptance check 3, date navigation: Eid al-Fitr has a greeting and is 1 Shawwal', async () => {
  await renderApp();

  await pressControl('button', /Choose a date/);
  await pressControl('button', 'Next month');
  await pressControl('button', 'Next month');
  await pressControl('radio', /^Tuesday, 9 March 2027/);

  expect(screen.getByText('Eid Mubarak')).toBeVisible();
  expect(screen.getByText('1 Shawwal 1448')).toBeVisible();
});
