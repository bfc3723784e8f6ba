/** Both methods reject when the storage fails. */
export interface KeyValueStorage {
  loadText(key: string): Promise<string | null>;
  saveText(key: string, text: string): Promise<void>;
}
