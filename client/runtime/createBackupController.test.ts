import { updateFields } from '@/stores/createPersistedStore';
import { createCompleteLogs } from '@test/createPrayerLog';
import { createFakeServices } from '@test/fakes/createFakeServices';
import version1 from '@test/fixtures/storage/version1.json';
import { flushPromises, launchRuntime } from '@test/launchRuntime';

async function launchWithVersion1() {
  const services = createFakeServices();
  for (const [key, { data }] of Object.entries(version1)) services.storage.setData(key, data);
  return launchRuntime(services);
}

async function createBackupText() {
  const { backupController, services } = await launchWithVersion1();
  await backupController.saveBackup();
  return services.filePicker.file.text;
}

async function restoreText({ backupController, services }, text) {
  services.filePicker.file.text = text;
  const result = await backupController.loadBackup();
  const finalResult =
    result.status === 'valid' ? await backupController.restoreBackup(result.backup) : result;
  await flushPromises();
  return finalResult.status;
}

async function restoreOnFreshInstall() {
  const runtime = await launchRuntime(createFakeServices());
  await restoreText(runtime, await createBackupText());
  return runtime;
}

test.each(['prayerLogs', 'preferences', 'reminderSettings'])(
  'a restore on a fresh install gives the same %s',
  async (storeName) => {
    const oldPhone = await launchWithVersion1();

    const newPhone = await restoreOnFreshInstall();

    expect(newPhone.stores[storeName].getState().savedData).toEqual(
      oldPhone.stores[storeName].getState().data,
    );
  },
);

test('a backup has no location', async () => {
  expect(await createBackupText()).not.toMatch(/latitude|Dresden/);
});

test("the file's name has the mosque's date and time", async () => {
  const { backupController, services } = await launchWithVersion1();

  await backupController.saveBackup();

  expect(services.filePicker.file.fileName).toBe('prayer-backup-2027-01-07-10-00-00.json');
});

test('two concurrent saves open one picker', async () => {
  const { backupController, services } = await launchWithVersion1();

  await Promise.all([backupController.saveBackup(), backupController.saveBackup()]);

  expect(services.filePicker.openCount).toBe(1);
});

test('no backup is saved while the storage is unreadable', async () => {
  const services = createFakeServices();
  services.storage.failsReads = true;
  const { backupController } = await launchRuntime(services);

  expect(await backupController.saveBackup()).toEqual({ status: 'saveFailed' });
});

test('a second restore changes nothing', async () => {
  const runtime = await restoreOnFreshInstall();
  const expectedTexts = new Map(runtime.services.storage.texts);

  await restoreText(runtime, await createBackupText());

  expect(runtime.services.storage.texts).toEqual(expectedTexts);
});

test('a restore with reminders requests the permission and schedules them', async () => {
  const { services } = await restoreOnFreshInstall();

  expect(services.reminderScheduler.listPending()).toHaveLength(21);
});

test('a restore without reminders does not request the permission', async () => {
  const runtime = await launchRuntime(createFakeServices());
  await runtime.backupController.saveBackup();

  await restoreText(runtime, runtime.services.filePicker.file.text);

  expect(runtime.services.reminderScheduler.promptCount).toBe(0);
});

test("a restore keeps the phone's pause", async () => {
  const runtime = await launchRuntime(createFakeServices());
  await updateFields(runtime.stores.reminderState, { pausedUntil: '2027-01-10' });

  await restoreText(runtime, await createBackupText());

  expect(runtime.services.reminderScheduler.listPending()[0].notificationId).toBe(
    'fajr-2027-01-10',
  );
});

test('a restore that cannot be saved reports a failure', async () => {
  const runtime = await launchRuntime(createFakeServices());
  runtime.services.storage.failsWrites = true;

  expect(await restoreText(runtime, await createBackupText())).toBe('restoreFailed');
});

test('a log of format version 1 in a backup is migrated', async () => {
  const runtime = await launchRuntime(createFakeServices());
  const file = {
    ...JSON.parse(await createBackupText()),
    prayerLogs: version1['munara.prayerLogs'],
  };

  await restoreText(runtime, JSON.stringify(file));

  expect(runtime.stores.prayerLogs.getState().data.logs).toEqual(
    version1['munara.prayerLogs'].data,
  );
});

test.each([
  [
    'a byte order mark and CRLF',
    'restored',
    (text) => `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`,
  ],
  ['no content', 'foreignFile', () => ''],
  ["another app's JSON", 'foreignFile', () => '{"version":1}'],
  ['a truncated end', 'damagedFile', (text) => text.slice(0, -1)],
  ['an invalid entry', 'damagedFile', (text) => text.replace('"isExcused":true', '"isExcused":1')],
  [
    'an invalid setting',
    'damagedFile',
    (text) => text.replace('"leadMinutes":10', '"leadMinutes":11'),
  ],
  ['a newer file version', 'newerFile', (text) => text.replace('"version":1', '"version":2')],
  [
    'a newer log version',
    'newerFile',
    (text) => text.replace('"prayerLogs":{"version":2', '"prayerLogs":{"version":9'),
  ],
  ['more than 2 MB', 'tooLarge', (text) => text.padEnd(2_000_001)],
])('a file with %s gives the status %s', async (_, expectedStatus, editText) => {
  const runtime = await launchRuntime(createFakeServices());

  expect(await restoreText(runtime, editText(await createBackupText()))).toBe(expectedStatus);
});

test('deletePrayerLog removes the entries, the pruned entries and the damaged copies', async () => {
  const services = createFakeServices();
  services.storage.setData('munara.prayerLogs', {
    ...createCompleteLogs('2025-12-30', '2026-01-10'),
    invalid: 1,
  });
  const { backupController } = await launchRuntime(services);

  await backupController.deletePrayerLog();

  expect([...services.storage.texts.values()].join()).not.toContain('"done"');
});

test("deletePrayerLog keeps another store's damaged copy", async () => {
  const { backupController, services } = await launchWithVersion1();
  services.storage.texts.set('munara.preferences.backup1', 'damaged');

  await backupController.deletePrayerLog();

  expect(services.storage.texts.get('munara.preferences.backup1')).toBe('damaged');
});

test('a backup has no pruned entry', async () => {
  const services = createFakeServices();
  services.storage.setData('munara.prayerLogs', createCompleteLogs('2025-06-01', '2025-06-01'));

  await (await launchRuntime(services)).backupController.saveBackup();

  expect(JSON.parse(services.filePicker.file.text).prayerLogs.data.prunedLogs).toEqual({});
});
