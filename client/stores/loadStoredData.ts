import { parse as parsePartialJson } from 'partial-json';

import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { saveDamagedCopy } from './damagedCopies';
import { parseEnvelope, type StorageFormat } from './storageFormat';

type LoadResult<Data> =
  | { status: 'loaded'; data: Data; isRecovered: boolean }
  | { status: 'readFailed' | 'newerVersion' };

/** Returns undefined if parseText throws. */
export function parseOrUndefined(parseText: (text: string) => unknown, text: string): unknown {
  try {
    return parseText(text);
  } catch {
    return undefined;
  }
}

/** The stored value may be overwritten only if the result's status is "loaded". */
export async function loadStoredData<Data>(
  storage: KeyValueStorage,
  format: StorageFormat<Data>,
): Promise<LoadResult<Data>> {
  try {
    const text = await storage.loadText(format.key);
    if (text === null) return { status: 'loaded', data: format.defaultData, isRecovered: false };

    const json = parseOrUndefined(JSON.parse, text);
    // The entries before the end of a truncated text are still valid.
    const result = parseEnvelope(format, json ?? parseOrUndefined(parsePartialJson, text));
    if (result.status === 'newerVersion') return result;

    const isRecovered = json === undefined || result.status === 'recovered';
    if (isRecovered) await saveDamagedCopy(storage, format.key, text);
    return { status: 'loaded', data: result.data, isRecovered };
  } catch {
    return { status: 'readFailed' };
  }
}
