import { screen } from '@testing-library/react-native';

import { createTestConfig } from '@test/createTestConfig';
import { pressControl, renderApp, restartApp } from '@test/renderApp';
import { renderMoreTab } from '@test/renderMoreTab';

test('the 12-hour clock persists across a restart', async () => {
  const services = await renderMoreTab();

  await pressControl('switch', '24-hour clock');
  await restartApp(services);

  expect(screen.getByLabelText('Asr, 1:53 PM')).toBeVisible();
});

test('the Hijri adjustment changes the date on Today', async () => {
  await renderMoreTab();

  await pressControl('button', /^Hijri date adjustment/);
  await pressControl('radio', "1 Sha'ban (+2)");
  await pressControl('tab', 'Today');

  expect(screen.getByText("1 Sha'ban 1448")).toBeVisible();
});

test('the dark theme applies at once', async () => {
  await renderMoreTab();

  await pressControl('button', /^Theme/);
  await pressControl('radio', 'Dark');

  expect(screen.getByText('Theme')).toHaveStyle({ color: '#E8E3D9' });
});

test('the settings show the next reminder with its lead time, and the end of the plan', async () => {
  await renderApp();
  await pressControl('switch', 'Asr reminder');
  await pressControl('tab', 'More');

  await pressControl('button', /^Prayer reminder time/);
  await pressControl('radio', '10 min before');

  expect(
    screen.getByText('Asr · Thursday, 7 January, 13:43 Scheduled until Wednesday, 13 January'),
  ).toBeVisible();
});

test('the Juma switch stays off when the permission is denied', async () => {
  const { reminderScheduler } = await renderMoreTab();
  reminderScheduler.promptAnswer = 'denied';

  await pressControl('switch', 'Juma reminder');

  expect(screen.getByRole('switch', { name: 'Juma reminder' })).not.toBeChecked();
  expect(screen.getByText('Notifications are off')).toBeVisible();
});

test('the Juma reminder follows the chosen sitting and lead time', async () => {
  const { reminderScheduler } = await renderMoreTab({ additionalJumaTimes: [{ time: '14:30' }] });
  await pressControl('switch', 'Juma reminder');

  await pressControl('button', /^Juma sitting/);
  await pressControl('radio', '14:30');
  await pressControl('button', /^Juma reminder time/);
  await pressControl('radio', '30 min before');

  expect(reminderScheduler.listPending()[0]).toMatchObject({
    title: 'Juma at 14:30',
    fireAt: new Date('2027-01-08T14:00+01:00'),
  });
});

test.each([
  ['14:00', '13:30'],
  ['15:30', '14:30'],
])(
  'on the last Friday of winter time at %s, the first sitting reads %s',
  async (time, expectedTime) => {
    const config = createTestConfig({
      jumaTimeDst: '14:30',
      additionalJumaTimes: [{ time: '14:15', dstTime: '15:15' }],
    });
    await renderApp({ config, now: `2027-03-26T${time}+01:00` });

    await pressControl('tab', 'More');

    expect(screen.getByRole('button', { name: `Juma sitting, ${expectedTime}` })).toBeVisible();
  },
);

test('with only Juma enabled the plan ends on the twelfth Friday', async () => {
  await renderMoreTab();

  await pressControl('switch', 'Juma reminder');

  expect(screen.getByText(/Scheduled until Friday, 26 March/)).toBeVisible();
});
