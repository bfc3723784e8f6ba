import { z } from 'zod/v3';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { StorageFormat } from './storageFormat';

type LoadResult<Data> =
  | { status: 'loaded'; data: Data; isRecovered: boolean }
  | { status: 'readFailed' | 'newerVersion' };

const envelopeSchema = z.object({ version: z.number().catch(0), data: z.unknown() });

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Uses the first free backup key, so an earlier backup is never replaced. */
async function saveBackup(
  storage: KeyValueStorage,
  key: string,
  text: string,
  index = 1,
): Promise<void> {
  const backupKey = `${key}.backup${index}`;
  const existingText = await storage.loadText(backupKey);
  if (existingText === null) await storage.saveText(backupKey, text);
  else if (existingText !== text) await saveBackup(storage, key, text, index + 1);
}

/** The stored value may be overwritten only if the result's status is "loaded". */
export async function loadStoredData<Data>(
  storage: KeyValueStorage,
  format: StorageFormat<Data>,
): Promise<LoadResult<Data>> {
  try {
    const text = await storage.loadText(format.key);
    if (text === null) return { status: 'loaded', data: format.defaultData, isRecovered: false };

    const envelope = parseEnvelope(text);
    if (envelope && envelope.version > format.version) return { status: 'newerVersion' };

    const result = format.schema.safeParse(envelope?.data);
    if (result.success) return { status: 'loaded', data: result.data, isRecovered: false };

    await saveBackup(storage, format.key, text);
    const data = format.recoverData?.(envelope?.data) ?? format.defaultData;
    return { status: 'loaded', data, isRecovered: true };
  } catch {
    return { status: 'readFailed' };
  }
}
