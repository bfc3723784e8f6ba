/** Every method rejects when the storage fails. */
export interface KeyValueStorage {
  loadText(key: string): Promise<string | null>;
  saveText(key: string, text: string): Promise<void>;
  deleteText(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}
