import { screen } from '@testing-library/react-native';

import { createTestConfig } from '@test/createTestConfig';
import { pressControl, renderApp, restartApp } from '@test/renderApp';

async function renderMoreTab(configOverrides = {}) {
  const services = await renderApp({ config: createTestConfig(configOverrides) });
  await pressControl('tab', 'More');
  return services;
}

test.each([
  ['Donate', 'https://example.org/donate'],
  ['Become a member', 'https://example.org/join'],
])('%s opens %s', async (name, expectedUrl) => {
  const { linkOpener } = await renderMoreTab();

  await pressControl('button', name);

  expect(linkOpener.openedLinks).toEqual([{ kind: 'webPage', value: expectedUrl }]);
});

test('a link that no app opens can be copied', async () => {
  const { linkOpener } = await renderMoreTab();
  linkOpener.canOpenLinks = false;

  await pressControl('button', 'Donate');
  await pressControl('button', 'Copy');

  expect(screen.getByText('Could not open')).toBeVisible();
  expect(linkOpener.clipboardText).toBe('https://example.org/donate');
});

test.each([
  [undefined, 0],
  ['https://example.org/chat', 1],
])('contactMessagingUrl %s gives %i messaging rows', async (contactMessagingUrl, expectedCount) => {
  await renderMoreTab({ contactMessagingUrl });

  await pressControl('button', 'Contact');

  expect(screen.queryAllByText('Message')).toHaveLength(expectedCount);
});

test('the IBAN is copied without spaces', async () => {
  const { linkOpener } = await renderMoreTab({
    bankAccount: { holder: 'Test e. V.', iban: 'DE89 3704 0044 0532 0130 00' },
  });

  await pressControl('button', /^Bank transfer/);
  await pressControl('button', 'Copy IBAN');

  expect(linkOpener.clipboardText).toBe('DE89370400440532013000');
});

test('an absent bankAccount hides the bank-transfer row', async () => {
  await renderMoreTab();

  expect(screen.queryByText('Bank transfer')).toBeNull();
});

test('the 12-hour clock survives a restart', async () => {
  const services = await renderMoreTab();

  await pressControl('switch', '24-hour clock');
  await restartApp(services);

  expect(screen.getByLabelText('Asr, 1:53 PM')).toBeVisible();
});

test('the Hijri adjustment changes the date on Today', async () => {
  await renderMoreTab();

  await pressControl('button', /^Hijri date adjustment/);
  await pressControl('radio', /^\+2/);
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

  expect(reminderScheduler.listPending()).toMatchObject([
    { title: 'Juma at 14:30', fireAt: new Date('2027-01-08T14:00+01:00') },
  ]);
});

test.each([
  'Version 1.2.3',
  /Method: Muslim World League/,
  /corrections in minutes: Maghrib \+3/,
  /no accounts, ads or analytics/,
  /GeoNames/,
])('About shows %s', async (expectedText) => {
  await renderMoreTab({ offsets: { maghrib: 3 } });

  await pressControl('button', /^About Munara/);

  expect(screen.getByText(expectedText)).toBeVisible();
});
