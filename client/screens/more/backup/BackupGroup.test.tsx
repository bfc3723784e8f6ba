import { screen } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFilePicker } from '@/services/device/deviceFilePicker';
import { createCompleteLogs } from '@test/createPrayerLog';
import { createFakeServices } from '@test/fakes/createFakeServices';
import backupJson from '@test/fixtures/storage/backupVersion1.json';
import { pressControl, renderApp } from '@test/renderApp';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: { pickFileAsync: jest.fn() },
}));

async function renderMoreTab() {
  const services = { ...createFakeServices(), filePicker: deviceFilePicker };
  services.storage.setData('munara.prayerLogs', createCompleteLogs('2026-12-01', '2026-12-01'));
  await renderApp({ services });
  await pressControl('tab', 'More');
  return {
    ...services,
    listStoredDates: () => Object.keys(services.storage.getData('munara.prayerLogs').logs),
  };
}

async function saveBackup() {
  await pressControl('button', /^Save a backup/);
  await pressControl('button', 'Choose where to save');
}

async function selectBackupFile(text = JSON.stringify(backupJson), size = text.length) {
  const file = { size, text: async () => text, delete: jest.fn() };
  File.pickFileAsync.mockResolvedValue({ result: file, canceled: false });
  await pressControl('button', /^Restore a backup/);
  return file;
}

describe('saving a backup', () => {
  test('first says that the file is not encrypted', async () => {
    await renderMoreTab();

    await pressControl('button', /^Save a backup/);

    expect(screen.getByText(/including excused days.*not encrypted/)).toBeVisible();
  });

  test('writes the log to a file in the selected directory', async () => {
    const write = jest.fn();
    Directory.pickDirectoryAsync.mockResolvedValue({ createFile: () => ({ write }) });
    await renderMoreTab();

    await saveBackup();

    expect(write).toHaveBeenCalledWith(expect.stringContaining('"2026-12-01":{"done"'));
  });

  test.each([
    [Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' }), 0],
    ['ERR_UNABLE_TO_CREATE', 1],
  ])('after the rejection %s shows %i failure messages', async (code, expectedCount) => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code });
    await renderMoreTab();

    await saveBackup();

    expect(screen.queryAllByText('No backup was saved')).toHaveLength(expectedCount);
  });
});

describe('restoring a backup', () => {
  test("shows the file's contents", async () => {
    await renderMoreTab();

    await selectBackupFile();

    expect(screen.getByText('Prayer log: 3 days')).toBeVisible();
  });

  test.each([
    ['Restore', ['2026-12-01', '2027-01-04', '2027-01-05']],
    ['Cancel', ['2026-12-01']],
  ])('after "%s" leaves the entries %j', async (buttonName, expectedDates) => {
    const { listStoredDates } = await renderMoreTab();
    await selectBackupFile();

    await pressControl('button', buttonName);

    expect(listStoredDates()).toEqual(expectedDates);
  });

  test("deletes iOS's copy of the file, and never the member's file on Android", async () => {
    await renderMoreTab();

    const file = await selectBackupFile();

    expect(file.delete).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
  });

  test('with an Arabic language setting offers a restart', async () => {
    const { deviceLocale } = await renderMoreTab();
    await selectBackupFile(JSON.stringify(backupJson).replace('"en"', '"ar"'));

    await pressControl('button', 'Restore');
    await pressControl('button', 'إعادة التشغيل الآن');

    expect(deviceLocale.getLayoutDirection()).toBe('rtl');
  });

  test.each([
    [2_000_000, 'This is not a backup'],
    [2_000_001, 'This file is too large'],
  ])('from another file of %i bytes says "%s"', async (size, expectedTitle) => {
    await renderMoreTab();

    await selectBackupFile('%PDF', size);

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('shows nothing after a cancelled picker', async () => {
    File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
    await renderMoreTab();

    await pressControl('button', /^Restore a backup/);

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});

test.each([
  ['Delete', []],
  ['Cancel', ['2026-12-01']],
])(
  '"Delete my prayer log" and then "%s" leaves the entries %j',
  async (buttonName, expectedDates) => {
    const { listStoredDates } = await renderMoreTab();

    await pressControl('button', 'Delete my prayer log');
    await pressControl('button', buttonName);

    expect(listStoredDates()).toEqual(expectedDates);
  },
);
