import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker, LoadFileResult, SaveFileResult } from '@/services/FilePicker';

import { hasErrorCode } from './hasErrorCode';

// The codes of Android and of iOS.
const CANCEL_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function saveJsonFile(fileName: string, text: string): Promise<SaveFileResult> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    await directory.createFile(fileName, 'application/json').write(text);
    return { status: 'saved' };
  } catch (error) {
    return { status: hasErrorCode(error, CANCEL_CODES) ? 'cancelled' : 'saveFailed' };
  }
}

async function loadTextFile(maxBytes: number): Promise<LoadFileResult> {
  // Messengers and cloud drives report various MIME types for a JSON file.
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  if (!file) return { status: 'cancelled' };
  try {
    return file.size > maxBytes
      ? { status: 'tooLarge' }
      : { status: 'loaded', text: await file.text() };
  } finally {
    // iOS returns a copy in the app's storage. Android returns the member's own file.
    if (Platform.OS === 'ios') file.delete();
  }
}

export const deviceFilePicker: FilePicker = {
  saveJsonFile,
  loadTextFile: (maxBytes) => loadTextFile(maxBytes).catch(() => ({ status: 'loadFailed' })),
};
