import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

/** The current date is Thursday, 7 January 2027. */
async function openSettingsWithAsrReminder() {
  const { reminderScheduler } = await renderApp();
  await pressControl('switch', 'Asr reminder');
  await pressControl('tab', 'More');
  await pressControl('button', /^More reminder settings/);
  return (expectedSubject) =>
    reminderScheduler.listPending().find(({ subject }) => subject === expectedSubject);
}

async function pauseForOneWeek() {
  await pressControl('button', /^Pause reminders/);
  await pressControl('button', /^For a week/);
  await pressControl('tab', 'Today');
}

test('the Suhur reminder follows its own lead time without a Fajr bell', async () => {
  const findPending = await openSettingsWithAsrReminder();

  await pressControl('switch', 'Suhur reminder');
  await pressControl('button', /^Suhur reminder time/);
  await pressControl('radio', '90 min before Fajr');

  expect(findPending('suhur').fireAt).toEqual(new Date('2027-02-08T04:10+01:00'));
});

test('the test row schedules a test reminder', async () => {
  const findPending = await openSettingsWithAsrReminder();

  await pressControl('button', /^Send a test reminder/);

  expect(findPending('test').title).toBe('Test reminder');
});

test.each([
  ['Until tomorrow', 'asr-2027-01-08'],
  ['For three days', 'asr-2027-01-10'],
  ['For a week', 'asr-2027-01-14'],
])('after the pause "%s" the first Asr reminder is %s', async (label, expectedId) => {
  const findPending = await openSettingsWithAsrReminder();

  await pressControl('button', /^Pause reminders/);
  await pressControl('button', new RegExp(`^${label}`));

  expect(findPending('asr').notificationId).toBe(expectedId);
});

test('the last date on which a pause can end is 60 days ahead', async () => {
  const findPending = await openSettingsWithAsrReminder();
  await pressControl('button', /^Pause reminders/);
  await pressControl('button', /^Until a date/);

  await pressControl('radio', screen.getAllByRole('radio').at(-1).props.accessibilityLabel);

  expect(findPending('asr').notificationId).toBe('asr-2027-03-08');
});

test('Today shows the date on which a pause ends', async () => {
  await openSettingsWithAsrReminder();

  await pauseForOneWeek();

  expect(screen.getByText('Back on Thursday, 14 January')).toBeVisible();
});

test('a bell keeps its state during a pause', async () => {
  await openSettingsWithAsrReminder();

  await pauseForOneWeek();

  expect(screen.getByRole('switch', { name: 'Asr reminder' })).toBeChecked();
});

test('"Resume" on Today ends the pause', async () => {
  const findPending = await openSettingsWithAsrReminder();
  await pauseForOneWeek();

  await pressControl('button', 'Resume');

  expect(findPending('asr').notificationId).toBe('asr-2027-01-07');
});
