import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

test('acceptance check 4, per-prayer reminder: the Asr bell schedules 7 days of Asr plus Juma', async () => {
  const { reminderScheduler } = await renderApp();

  await pressControl('switch', 'Asr reminder');

  expect(reminderScheduler.listPending().map(({ notificationId }) => notificationId)).toEqual([
    'asr-2027-01-07',
    'juma-2027-01-08',
    'asr-2027-01-08',
    'asr-2027-01-09',
    'asr-2027-01-10',
    'asr-2027-01-11',
    'asr-2027-01-12',
    'asr-2027-01-13',
  ]);
});

test('acceptance check 5, denied permission: the bell stays off and the settings banner appears', async () => {
  const { reminderScheduler } = await renderApp();
  reminderScheduler.promptAnswer = 'denied';

  await pressControl('switch', 'Asr reminder');

  expect(screen.getByRole('switch', { name: 'Asr reminder' })).not.toBeChecked();
  expect(screen.getByText('Notifications are off')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});
