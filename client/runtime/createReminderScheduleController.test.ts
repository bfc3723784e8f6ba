import { REMINDER_SUBJECTS } from '@/lib/reminders/reminderSettings';
import { flushPromises, launchRuntime } from '@test/launchRuntime';
import { launchWithReminders } from '@test/reminders';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

const createUnsettledPromise = () => new Promise(() => undefined);
const listSubjects = (scheduler) => [
  ...new Set(scheduler.listPending().map(({ subject }) => subject)),
];

test('a sync with an unchanged plan cancels nothing', async () => {
  const { scheduler, reminderSchedule } = await launchWithReminders(['asr', 'juma']);
  const cancelSpies = [
    jest.spyOn(scheduler, 'cancelAll'),
    jest.spyOn(scheduler, 'cancelNotification'),
  ];

  await reminderSchedule.syncReminders();

  expect(cancelSpies.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('disabling the last reminder leaves none pending', async () => {
  const { scheduler, reminderPermission } = await launchWithReminders(['asr']);

  await reminderPermission.setReminderEnabled('asr', false);
  await flushPromises();

  expect(scheduler.listPending()).toEqual([]);
});

test('a sync that stops before scheduling keeps the reminders that are still planned', async () => {
  const { scheduler, reminderPermission } = await launchWithReminders(['asr', 'isha']);
  jest.spyOn(scheduler, 'schedule').mockImplementation(createUnsettledPromise);

  await reminderPermission.setReminderEnabled('isha', false);
  await flushPromises();

  expect(scheduler.listPending().map(({ subject }) => subject)).toEqual(Array(7).fill('asr'));
});

test.each(['schedule', 'getPermission', 'listPendingIds', 'registerLabels'])(
  'a %s call that never settles does not block the next sync',
  async (methodName) => {
    const { scheduler, reminderPermission, reminderSchedule } = await launchWithReminders(['asr']);
    jest.spyOn(scheduler, methodName).mockImplementationOnce(createUnsettledPromise);
    void reminderSchedule.syncReminders();
    await flushPromises();

    await reminderPermission.setReminderEnabled('isha', true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(listSubjects(scheduler)).toEqual(['asr', 'isha']);
  },
);

test('rapid changes on a slow scheduler end in the last state', async () => {
  const { scheduler, reminderPermission } = await launchWithReminders(['isha']);
  const scheduleImmediately = scheduler.schedule.bind(scheduler);
  scheduler.schedule = (notification) =>
    new Promise((resolve) => setTimeout(resolve, 100)).then(() =>
      scheduleImmediately(notification),
    );

  for (const isEnabled of [true, false, true, false]) {
    await reminderPermission.setReminderEnabled('asr', isEnabled);
    await jest.advanceTimersByTimeAsync(30);
  }
  await jest.advanceTimersByTimeAsync(1000);

  expect(listSubjects(scheduler)).toEqual(['isha']);
});

test('one failed schedule call loses no other reminder', async () => {
  const { scheduler, reminderPermission } = await launchWithReminders([]);
  jest.spyOn(scheduler, 'schedule').mockRejectedValueOnce(new Error('Injected failure'));

  await reminderPermission.setReminderEnabled('asr', true);
  await flushPromises();

  expect(scheduler.listPending()).toHaveLength(6);
});

test.each(['listPendingIds', 'registerLabels', 'getPermission'])(
  'a failed %s call loses no reminder',
  async (methodName) => {
    const { scheduler, reminderSchedule } = await launchWithReminders(['asr']);
    jest.spyOn(scheduler, methodName).mockRejectedValueOnce(new Error('Injected failure'));

    await reminderSchedule.syncReminders();

    expect(scheduler.listPending()).toHaveLength(7);
  },
);

test('a launch with unreadable settings cancels no reminder', async () => {
  const { scheduler, services, stopJobs } = await launchWithReminders(['asr']);
  stopJobs();
  services.storage.failsReads = true;

  await launchRuntime(services);

  expect(scheduler.listPending()).toHaveLength(7);
});

test('a reminder whose fireAt passes during the sync is not a failure', async () => {
  const { scheduler, reminderSchedule, services } = await launchWithReminders(['asr']);
  jest.spyOn(scheduler, 'schedule').mockImplementationOnce(async ({ fireAt }) => {
    services.clock.setNow(fireAt.getTime());
    throw new RangeError('fireAt must be after now');
  });

  await reminderSchedule.syncReminders();

  expect(reminderSchedule.status.getState().hasFailure).toBe(false);
});

test('a sync without the permission leaves no reminder pending', async () => {
  const { scheduler, reminderSchedule } = await launchWithReminders(['asr']);
  scheduler.permission = 'denied';

  await reminderSchedule.syncReminders();

  expect(scheduler.listPending()).toEqual([]);
});

describe('the test reminder', () => {
  test('no longer counts toward the cap once it has fired', async () => {
    const { scheduler, reminderSchedule, services } = await launchWithReminders(
      REMINDER_SUBJECTS,
      '2027-01-07T10:00:00Z',
    );
    await reminderSchedule.sendTestReminder();

    services.clock.setNow('2027-01-07T10:00:05Z');
    await reminderSchedule.syncReminders();

    expect(scheduler.listPending()).toHaveLength(60);
  });

  test('fires five seconds ahead', async () => {
    const { scheduler, reminderSchedule } = await launchWithReminders([], '2027-01-07T10:00:00Z');

    await reminderSchedule.sendTestReminder();

    expect(scheduler.listPending()).toMatchObject([{ fireAt: new Date('2027-01-07T10:00:05Z') }]);
  });

  test.each([[[]], [['asr']]])(
    'is not cancelled by a relaunch with the reminders %j',
    async (subjects) => {
      const { scheduler, reminderSchedule, services, stopJobs } =
        await launchWithReminders(subjects);
      await reminderSchedule.sendTestReminder();
      stopJobs();

      await launchRuntime(services);

      expect(listSubjects(scheduler)).toEqual(['test', ...subjects]);
    },
  );

  test('counts toward the cap of 60', async () => {
    const { scheduler, reminderSchedule } = await launchWithReminders(REMINDER_SUBJECTS);

    await reminderSchedule.sendTestReminder();

    expect(scheduler.listPending()).toHaveLength(60);
  });
});
