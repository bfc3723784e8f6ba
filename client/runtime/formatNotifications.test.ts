import { updateFields } from '@/stores/createPersistedStore';
import { createTestConfig, TIMETABLE_DAY } from '@test/createTestConfig';
import { flushPromises } from '@test/launchRuntime';
import { launchWithReminders } from '@test/reminders';

const config = createTestConfig({ iqamaRules: { fajr: 20, dhuhr: 10, maghrib: 5 } });

test.each([
  ['asr', '2027-01-07', 'Asr at 13:53', 'Test Mosque'],
  ['maghrib', '2027-01-07', 'Maghrib at 16:10', 'Iqama 16:15 · Test Mosque'],
  ['sunrise', '2027-01-07', 'Sunrise at 08:15', 'Fajr ends at 08:15 · Test Mosque'],
  ['dhuhr', '2027-01-08', 'Dhuhr at 12:14', 'Juma 13:30 · Test Mosque'],
  ['juma', '2027-01-08', 'Juma at 13:30', 'Test Mosque'],
  ['maghrib', '2027-02-15', 'Maghrib at 17:19', 'Iftar at 17:19 · Iqama 17:24 · Test Mosque'],
  ['fajr', '2027-02-15', 'Fajr at 05:28', 'Suhur ends at 05:28 · Iqama 05:48 · Test Mosque'],
  ['suhur', '2027-02-15', 'Fajr at 05:28', 'Suhur ends at 05:28 · Iqama 05:48 · Test Mosque'],
])('the reminder for %s on %s reads "%s", "%s"', async (subject, date, title, body) => {
  const { scheduler } = await launchWithReminders([subject], `${date}T01:00+01:00`, config);

  expect(scheduler.listPending()[0]).toMatchObject({ title, body });
});

test.each([
  [['asr'], ['asr-2027-01-13']],
  [['juma'], ['juma-2027-03-26']],
  [
    ['asr', 'juma'],
    ['asr-2027-01-13', 'juma-2027-01-15', 'juma-2027-01-22'],
  ],
  [['suhur'], []],
])('with the reminders %j, the first to ask for a launch are %j', async (subjects, expectedIds) => {
  const { scheduler } = await launchWithReminders(subjects);

  const ids = scheduler
    .listPending()
    .filter(({ body }) => body.endsWith('\nOpen Munara to keep your reminders coming.'))
    .map(({ notificationId }) => notificationId);

  expect(ids.slice(0, 3)).toEqual(expectedIds);
});

test.each([
  [{ language: 'ar' }, 'العصر الساعة ١٣:٥٣'],
  [{ clock24: false }, 'Asr at 1:53 PM'],
])('the preference %j reschedules with the title "%s"', async (fields, expectedTitle) => {
  const { scheduler, stores } = await launchWithReminders(['asr']);

  await updateFields(stores.preferences, fields);
  await flushPromises();

  expect(scheduler.listPending()[0].title).toBe(expectedTitle);
});

test('a reminder follows an imported time', async () => {
  const timetableConfig = createTestConfig({}, { '2027-01-07': TIMETABLE_DAY });

  const { scheduler } = await launchWithReminders(
    ['asr'],
    '2027-01-07T10:00+01:00',
    timetableConfig,
  );

  expect(scheduler.listPending()[0]).toMatchObject({
    title: 'Asr at 14:20',
    fireAt: new Date('2027-01-07T14:20+01:00'),
  });
});
