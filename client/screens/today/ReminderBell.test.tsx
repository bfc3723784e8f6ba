import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, restartApp, runInBackground } from '@test/renderApp';

function getAsrBell() {
  return screen.getByRole('switch', { name: 'Asr reminder' });
}

function setSystemPermission(services, permission) {
  return runInBackground(services, () => (services.reminderScheduler.permission = permission));
}

test('a bell stays on after a restart', async () => {
  const services = await renderApp();
  await pressControl('switch', 'Asr reminder');

  await restartApp(services);

  expect(getAsrBell()).toBeChecked();
});

test('the denied banner opens the system settings', async () => {
  const services = await renderApp();
  services.reminderScheduler.promptAnswer = 'denied';
  await pressControl('switch', 'Asr reminder');

  await pressControl('button', 'Open settings');

  expect(services.linkOpener.settingsOpenCount).toBe(1);
});

test('a dismissed banner returns after another denied tap', async () => {
  const services = await renderApp();
  services.reminderScheduler.promptAnswer = 'denied';
  await pressControl('switch', 'Asr reminder');
  await pressControl('button', 'Close');
  expect(screen.queryByText('Notifications are off')).toBeNull();

  await pressControl('switch', 'Asr reminder');

  expect(screen.getByText('Notifications are off')).toBeVisible();
});

test('a revoked permission switches the bell off and shows the banner on foreground', async () => {
  const services = await renderApp();
  await pressControl('switch', 'Asr reminder');

  await setSystemPermission(services, 'denied');

  expect(getAsrBell()).not.toBeChecked();
  expect(screen.getByText('Notifications are off')).toBeVisible();
});

test('a permission that is granted again restores the reminders on foreground', async () => {
  const services = await renderApp();
  await pressControl('switch', 'Asr reminder');
  await setSystemPermission(services, 'denied');

  await setSystemPermission(services, 'granted');

  expect(getAsrBell()).toBeChecked();
  expect(services.reminderScheduler.listPending()).toHaveLength(19);
});

test('a failed schedule call shows a notice whose Retry completes the plan', async () => {
  const { reminderScheduler } = await renderApp();
  await pressControl('switch', 'Asr reminder');
  jest.spyOn(reminderScheduler, 'schedule').mockRejectedValueOnce(new Error('Injected failure'));
  await pressControl('switch', 'Isha reminder');
  expect(screen.getByText('Some reminders could not be set')).toBeVisible();

  await pressControl('button', 'Retry');

  expect(reminderScheduler.listPending()).toHaveLength(26);
});

test('allowing exact alarms from the notice schedules the reminders again', async () => {
  const { reminderScheduler } = await renderApp();
  reminderScheduler.hasExactAlarms = false;
  await pressControl('switch', 'Asr reminder');
  const scheduleSpy = jest.spyOn(reminderScheduler, 'schedule');

  await pressControl('button', 'Allow');

  expect(scheduleSpy).toHaveBeenCalledTimes(19);
  expect(screen.queryByText('Reminders may be late')).toBeNull();
});

test('a closed banner stays closed after a restart', async () => {
  const services = await renderApp();
  await pressControl('switch', 'Asr reminder');
  await setSystemPermission(services, 'denied');
  await pressControl('button', 'Close');

  await restartApp(services);

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('a closed banner returns when the permission is granted and revoked again', async () => {
  const services = await renderApp();
  await pressControl('switch', 'Asr reminder');
  await setSystemPermission(services, 'denied');
  await pressControl('button', 'Close');

  await setSystemPermission(services, 'granted');
  await setSystemPermission(services, 'denied');

  expect(screen.getByText('Notifications are off')).toBeVisible();
});

test('a bell that was denied is on once the system settings grant the permission', async () => {
  const services = await renderApp();
  services.reminderScheduler.promptAnswer = 'denied';
  await pressControl('switch', 'Asr reminder');

  await setSystemPermission(services, 'granted');

  expect(getAsrBell()).toBeChecked();
});

test('a muted prayer channel shows a notice', async () => {
  const services = await renderApp();
  await pressControl('switch', 'Asr reminder');

  await runInBackground(services, () => (services.reminderScheduler.mutedChannels = ['prayer']));

  expect(screen.getByText('Reminders are muted')).toBeVisible();
});

test('a muted channel without an enabled reminder shows no notice', async () => {
  const services = await renderApp();
  services.reminderScheduler.mutedChannels = ['prayer'];

  await setSystemPermission(services, 'granted');

  expect(screen.queryByText('Reminders are muted')).toBeNull();
});
