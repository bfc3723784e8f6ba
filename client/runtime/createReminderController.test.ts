import { setTimeout } from 'node:timers/promises';

import { updateFields } from '@/stores/createPersistedStore';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { flushPromises, launchRuntime } from '@test/launchRuntime';

/** The plan then has seven Asr reminders and one for Juma. */
async function launchWithAsrReminder(config = createTestConfig()) {
  const services = createFakeServices('2027-01-07T10:00:00+01:00');
  const runtime = await launchRuntime(services, config);
  await runtime.reminders.setPrayerEnabled('asr', true);
  await flushPromises();
  return { ...runtime, services, scheduler: services.reminderScheduler };
}

/** Returns a counter of the cancelAll calls that were made while a schedule call was running. */
function delayScheduling(scheduler) {
  const scheduleImmediately = scheduler.schedule.bind(scheduler);
  const cancelImmediately = scheduler.cancelAll.bind(scheduler);
  const counters = { activeCount: 0, overlapCount: 0 };
  scheduler.schedule = async (notification) => {
    counters.activeCount += 1;
    await setTimeout(10);
    await scheduleImmediately(notification);
    counters.activeCount -= 1;
  };
  scheduler.cancelAll = () => {
    if (counters.activeCount > 0) counters.overlapCount += 1;
    return cancelImmediately();
  };
  return counters;
}

test("a notification names the prayer and its time, with the mosque's name as the body", async () => {
  const { scheduler } = await launchWithAsrReminder();

  expect(scheduler.listPending()[0]).toMatchObject({ title: 'Asr at 13:53', body: 'Test Mosque' });
});

test("only the notifications of the plan's last 24 hours ask to open the app", async () => {
  const { scheduler } = await launchWithAsrReminder();

  const notifications = scheduler
    .listPending()
    .filter(({ body }) => body === 'Open Munara to keep your reminders coming.');

  expect(notifications).toMatchObject([{ notificationId: 'asr-2027-01-13' }]);
});

test.each([
  [{ language: 'ar' }, 'العصر الساعة ١٣:٥٣'],
  [{ clock24: false }, 'Asr at 1:53 PM'],
])('the preference %j reschedules with the title "%s"', async (fields, expectedTitle) => {
  const { scheduler, stores } = await launchWithAsrReminder();

  await updateFields(stores.preferences, fields);
  await flushPromises();

  expect(scheduler.listPending()[0].title).toBe(expectedTitle);
});

test('a language change renames the notification channels', async () => {
  const { scheduler, stores } = await launchWithAsrReminder();

  await updateFields(stores.preferences, { language: 'de' });
  await flushPromises();

  expect(scheduler.labels.prayerChannel).toBe('Gebetserinnerungen');
});

test('a reminder follows an imported time', async () => {
  const { scheduler } = await launchWithAsrReminder(
    createTestConfig({}, { '2027-01-07': TIMETABLE_DAY }),
  );

  expect(scheduler.listPending()[0]).toMatchObject({
    title: 'Asr at 14:20',
    fireAt: new Date('2027-01-07T14:20+01:00'),
  });
});

test('entering the foreground extends the plan', async () => {
  const { scheduler, services } = await launchWithAsrReminder();

  services.clock.setNow('2027-01-12T10:00:00+01:00');
  services.lifecycle.enterState('foreground');
  await flushPromises();

  expect(scheduler.listPending().at(-1).notificationId).toBe('asr-2027-01-18');
});

test('ten rapid bell taps on a slow scheduler end in the last state without overlapping runs', async () => {
  const { scheduler, reminders } = await launchWithAsrReminder();
  const counters = delayScheduling(scheduler);

  for (const isAsrEnabled of [false, true, false, true, false]) {
    await reminders.setPrayerEnabled('asr', isAsrEnabled);
    await flushPromises();
    await reminders.setPrayerEnabled('isha', !isAsrEnabled);
    await flushPromises();
  }
  while (counters.activeCount > 0) await setTimeout(5);

  expect(counters.overlapCount).toBe(0);
  expect(
    scheduler
      .listPending()
      .map(({ subject }) => subject)
      .sort(),
  ).toEqual([...Array(7).fill('isha'), 'juma']);
});

test('one failed schedule call loses no other reminder', async () => {
  const { scheduler, reminders } = await launchWithAsrReminder();
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Injected failure'));

  await reminders.syncReminders();

  expect(scheduler.listPending()).toHaveLength(7);
});

test.each(['cancelAll', 'registerLabels', 'getPermission'])(
  'a failed %s call loses no reminder',
  async (methodName) => {
    const { scheduler, reminders } = await launchWithAsrReminder();
    jest.spyOn(scheduler, methodName).mockRejectedValueOnce(new Error('Injected failure'));

    await reminders.syncReminders();

    expect(scheduler.listPending()).toHaveLength(8);
  },
);

test('a launch with unreadable settings cancels no reminder', async () => {
  const { scheduler, services, stopJobs } = await launchWithAsrReminder();
  stopJobs();
  services.storage.failsReads = true;

  await launchRuntime(services);

  expect(scheduler.listPending()).toHaveLength(8);
});

test('a Juma reminder that was switched off stays off after a restart', async () => {
  const { scheduler, services, reminders, stopJobs } = await launchWithAsrReminder();
  await reminders.setJumaEnabled(false);
  stopJobs();

  await launchRuntime(services);

  expect(scheduler.listPending().map(({ subject }) => subject)).toEqual(Array(7).fill('asr'));
});

test('a launch does not prompt for the permission', async () => {
  const services = createFakeServices();

  await launchRuntime(services);

  expect(services.reminderScheduler.promptCount).toBe(0);
});
