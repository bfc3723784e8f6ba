import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

test('acceptance check 4, per-prayer reminder: the Asr bell schedules 7 days of Asr plus Juma', async () => {
  const { reminderScheduler } = await renderApp();

  await pressControl('switch', 'Asr reminder');

  const subjects = reminderScheduler.listPending().map(({ subject }) => subject);
  expect(subjects.sort()).toEqual([...Array(7).fill('asr'), ...Array(12).fill('juma')]);
});

test('acceptance check 5, denied permission: the bell stays off and the settings banner appears', async () => {
  const { reminderScheduler } = await renderApp();
  reminderScheduler.promptAnswer = 'denied';

  await pressControl('switch', 'Asr reminder');

  expect(screen.getByRole('switch', { name: 'Asr reminder' })).not.toBeChecked();
  expect(screen.getByText('Notifications are off')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});
