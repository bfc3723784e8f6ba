import { updateFields } from '@/stores/createPersistedStore';
import { flushPromises, launchAndStop } from '@test/launchRuntime';
import { launchWithReminders } from '@test/reminders';

test.each([
  ['entering the foreground', 12, ({ lifecycle }) => lifecycle.enterState('foreground')],
  [
    'a delivery in the foreground',
    12,
    ({ reminderScheduler }) => reminderScheduler.deliveries.emitValue(),
  ],
  [
    'a tap on a reminder',
    12,
    ({ reminderScheduler }) => reminderScheduler.responses.emitValue({ action: 'open' }),
  ],
  ['entering the background', 11, ({ lifecycle }) => lifecycle.enterState('background')],
])('after a Juma reminder has fired, %s leaves %i pending', async (_, expectedCount, emitEvent) => {
  const { scheduler, services } = await launchWithReminders(['juma']);
  services.clock.setNow('2027-01-08T12:30:01+01:00');

  emitEvent(services);
  await flushPromises();

  expect(scheduler.listPending()).toHaveLength(expectedCount);
});

test('Juma reminders continue after a month without a launch', async () => {
  const { scheduler, services } = await launchWithReminders(['juma']);

  services.clock.setNow('2027-02-07T10:00:00+01:00');

  expect(scheduler.listPending()[0].notificationId).toBe('juma-2027-02-12');
});

test('a change of the Hijri adjustment moves the Suhur reminders', async () => {
  const { scheduler, stores } = await launchWithReminders(['suhur']);

  await updateFields(stores.preferences, { hijriAdjust: 1 });
  await flushPromises();

  expect(scheduler.listPending()[0].notificationId).toBe('suhur-2027-02-07');
});

test('a language change renames the notification channels', async () => {
  const { scheduler, stores } = await launchWithReminders(['asr']);

  await updateFields(stores.preferences, { language: 'de' });
  await flushPromises();

  expect(scheduler.labels.channelNames.prayer).toBe('Gebetserinnerungen');
});

test('a pause that was set with the clock a year ahead does not apply a year later', async () => {
  const { scheduler, services, stores, stopJobs } = await launchWithReminders(
    ['asr'],
    '2028-01-07T10:00Z',
  );
  await updateFields(stores.reminderState, { pausedUntil: '2028-01-14' });
  stopJobs();

  await launchAndStop(services, '2027-01-07T10:00Z');
  await launchAndStop(services, '2027-12-20T10:00Z');

  expect(scheduler.listPending()[0].notificationId).toBe('asr-2027-12-20');
});

test.each([
  [false, 'rtl'],
  [true, 'ltr'],
])(
  'after a change to Arabic with failsWrites %s, the next launch is %s',
  async (failsWrites, expectedDirection) => {
    const { services, stores } = await launchWithReminders([]);
    services.storage.failsWrites = failsWrites;

    await updateFields(stores.preferences, { language: 'ar' });
    await services.deviceLocale.restartApp();

    expect(services.deviceLocale.getLayoutDirection()).toBe(expectedDirection);
  },
);
