export type SaveFileResult = { status: 'saved' | 'cancelled' | 'saveFailed' };

export type LoadFileResult =
  { status: 'loaded'; text: string } | { status: 'cancelled' | 'tooLarge' | 'loadFailed' };

/** Files outside the app's storage, which the member selects. No method rejects. */
export interface FilePicker {
  saveJsonFile(fileName: string, text: string): Promise<SaveFileResult>;
  loadTextFile(maxBytes: number): Promise<LoadFileResult>;
}
