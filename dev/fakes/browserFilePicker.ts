import type { FilePicker } from '@/services/FilePicker';

function selectFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Downloads and uploads a real file. */
export const browserFilePicker: FilePicker = {
  async saveJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    return { status: 'saved' };
  },
  async loadTextFile(maxBytes) {
    const file = await selectFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    return { status: 'loaded', text: await file.text() };
  },
};
