import { screen } from '@testing-library/react-native';

import { advanceClock, pressControl, renderApp, runInBackground } from '@test/renderApp';

test('another day shows its times without a countdown', async () => {
  await renderApp();

  await pressControl('button', 'Next day');

  expect(screen.getByLabelText('Fajr, 06:09')).toBeVisible();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('the Today chip returns to the current day', async () => {
  await renderApp();
  await pressControl('button', 'Previous day');

  await pressControl('button', 'Today');

  expect(screen.getByText('Thursday, 7 January 2027')).toBeVisible();
});

test.each([[[]], [['Tracker']]])(
  'a tap on the Today tab after the tabs %j shows the current day',
  async (tabNames) => {
    await renderApp();
    await pressControl('tab', 'Today');
    await pressControl('button', 'Next day');

    for (const tabName of [...tabNames, 'Today']) await pressControl('tab', tabName);

    expect(screen.getByText('Thursday, 7 January 2027')).toBeVisible();
  },
);

test.each([
  ['10:14', 'Friday, 8 January 2027'],
  ['10:15', 'Thursday, 7 January 2027'],
])(
  'with 8 January in view at 10:00, a return from the background at %s shows %s',
  async (time, expectedDate) => {
    const services = await renderApp({ now: '2027-01-07T10:00+01:00' });
    await pressControl('button', 'Next day');

    await runInBackground(services, () => services.clock.setNow(`2027-01-07T${time}+01:00`));

    expect(screen.getByText(expectedDate)).toBeVisible();
  },
);

test('midnight does not replace another day in view', async () => {
  const services = await renderApp({ now: '2027-01-07T23:59+01:00' });
  await pressControl('button', 'Previous day');

  await advanceClock(services, '2027-01-08T00:00+01:00');

  expect(screen.getByText('Wednesday, 6 January 2027')).toBeVisible();
});

test('after a return to the current day the view follows midnight again', async () => {
  const services = await renderApp({ now: '2027-01-07T23:59+01:00' });
  await pressControl('button', 'Previous day');
  await pressControl('button', 'Next day');

  await advanceClock(services, '2027-01-08T00:00+01:00');

  expect(screen.getByText('Friday, 8 January 2027')).toBeVisible();
});

test("another day's row of the next prayer shows that day's own time", async () => {
  await renderApp({ now: '2027-01-07T13:00+01:00' });

  await pressControl('button', 'Next day');

  expect(screen.getByLabelText('Asr, 13:54')).toBeVisible();
});

test('two short periods in the background do not add up to the timeout', async () => {
  const services = await renderApp({ now: '2027-01-07T10:00+01:00' });
  await pressControl('button', 'Next day');

  await runInBackground(services, () => services.clock.setNow('2027-01-07T10:10+01:00'));
  await runInBackground(services, () => services.clock.setNow('2027-01-07T10:20+01:00'));

  expect(screen.getByText('Friday, 8 January 2027')).toBeVisible();
});
