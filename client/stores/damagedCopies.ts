import type { KeyValueStorage } from '@/services/KeyValueStorage';

// A stored text that fails validation is copied to "<key>.backup<index>" before it is replaced.

const COPY_SUFFIX_PATTERN = /\.backup\d+$/;

/** Uses the first free index, so an earlier copy is never replaced. */
export async function saveDamagedCopy(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  for (let index = 1; ; index += 1) {
    const copyKey = `${key}.backup${index}`;
    const existingText = await storage.loadText(copyKey);
    if (existingText === null || existingText === text) return storage.saveText(copyKey, text);
  }
}

export async function listCopyKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.listKeys()).filter((key) => COPY_SUFFIX_PATTERN.test(key));
}

export function getOriginalKey(copyKey: string): string {
  return copyKey.replace(COPY_SUFFIX_PATTERN, '');
}
