import { screen } from '@testing-library/react-native';

import { advanceClock, pressControl, renderApp, restartApp } from '@test/renderApp';

const OFFER = 'Wake up for Suhur?';

test.each([
  ['2027-01-31', 0],
  ['2027-02-01', 1],
  ['2027-03-07', 1],
  ['2027-03-09', 0],
])('on %s Today shows the Suhur offer %i times', async (date, expectedCount) => {
  await renderApp({ now: `${date}T12:00Z` });

  expect(screen.queryAllByText(OFFER)).toHaveLength(expectedCount);
});

test('accepting the offer schedules a reminder for each day of Ramadan', async () => {
  const { reminderScheduler } = await renderApp({ now: '2027-02-01T12:00Z' });

  await pressControl('button', 'Remind me');

  expect(reminderScheduler.listPending().filter(({ subject }) => subject === 'suhur')).toHaveLength(
    29,
  );
});

test('a closed offer does not return after a restart', async () => {
  const services = await renderApp({ now: '2027-02-01T12:00Z' });
  await pressControl('button', 'Close');

  await restartApp(services);

  expect(screen.queryByText(OFFER)).toBeNull();
});

test('a closed offer returns before the next Ramadan', async () => {
  const services = await renderApp({ now: '2027-02-01T12:00Z' });
  await pressControl('button', 'Close');

  await advanceClock(services, '2028-01-25T12:00Z');

  expect(screen.getByText(OFFER)).toBeVisible();
});
