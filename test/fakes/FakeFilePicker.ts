import type { FilePicker, LoadFileResult, SaveFileResult } from '@/services/FilePicker';

export class FakeFilePicker implements FilePicker {
  /** The file that was saved last, which is also the one that the member selects. */
  file = { fileName: '', text: '' };
  openCount = 0;

  async saveJsonFile(fileName: string, text: string): Promise<SaveFileResult> {
    this.openCount += 1;
    this.file = { fileName, text };
    return { status: 'saved' };
  }

  async loadTextFile(maxBytes: number): Promise<LoadFileResult> {
    this.openCount += 1;
    const { text } = this.file;
    return Buffer.byteLength(text) > maxBytes ? { status: 'tooLarge' } : { status: 'loaded', text };
  }
}
