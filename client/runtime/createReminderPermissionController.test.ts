import { createFakeServices } from '@test/fakes/createFakeServices';
import { flushPromises, launchRuntime } from '@test/launchRuntime';
import { launchWithReminders } from '@test/reminders';

test('a launch does not prompt for the permission', async () => {
  const { services } = await launchRuntime(createFakeServices());

  expect(services.reminderScheduler.promptCount).toBe(0);
});

test('two reminders that are enabled during the prompt both take effect', async () => {
  const { reminderPermission, stores } = await launchRuntime(createFakeServices());

  await Promise.all(
    ['asr', 'isha'].map((subject) => reminderPermission.setReminderEnabled(subject, true)),
  );

  expect(stores.reminderSettings.getState().data.enabled).toMatchObject({ asr: true, isha: true });
});

test('a reminder that was requested before the grant can be disabled afterwards', async () => {
  const { reminderPermission, stores } = await launchRuntime(createFakeServices());
  await reminderPermission.setReminderEnabled('asr', true);

  await reminderPermission.setReminderEnabled('asr', false);
  await flushPromises();

  expect(stores.reminderSettings.getState().data.enabled.asr).toBe(false);
});

test('a Juma reminder that was disabled stays disabled after a restart', async () => {
  const { scheduler, services, reminderPermission, stopJobs } = await launchWithReminders(['juma']);
  await reminderPermission.setReminderEnabled('juma', false);
  await flushPromises();
  stopJobs();

  await launchRuntime(services);

  expect(scheduler.listPending()).toEqual([]);
});
