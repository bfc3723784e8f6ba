import { readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';

import parseJson from 'parse-json';

import { InputError } from '@/lib/InputError';

function getErrorMessage(error: unknown): string {
  return (error as Error).message;
}

/** Throws an InputError if the file is unreadable or larger than maxBytes. */
export function loadFile(filePath: string, maxBytes: number = Infinity): Buffer {
  try {
    const byteCount = statSync(filePath).size;
    if (byteCount > maxBytes) {
      throw new RangeError(`it has ${byteCount} bytes, and the limit is ${maxBytes / 1e6} MB`);
    }
    return readFileSync(filePath);
  } catch (error) {
    throw new InputError(`${filePath}: cannot read the file: ${getErrorMessage(error)}`);
  }
}

export function loadJsonFile(filePath: string): unknown {
  const text = new TextDecoder().decode(loadFile(filePath));
  try {
    return parseJson(text);
  } catch (error) {
    throw new InputError(`${filePath}: invalid JSON: ${getErrorMessage(error)}`);
  }
}

/** Replaces the file atomically, so a failed write leaves the previous content. */
export function saveFile(filePath: string, content: string): void {
  const temporaryPath = `${filePath}.tmp`;
  try {
    writeFileSync(temporaryPath, content);
    renameSync(temporaryPath, filePath);
  } catch (error) {
    throw new InputError(`${filePath}: cannot write the file: ${getErrorMessage(error)}`);
  }
}

/** Formats a JSON object with one entry per line, which keeps the diff of a table readable. */
export function formatJsonEntries(entries: [string, unknown][]): string {
  const lines = entries.map(([key, value]) => `  ${JSON.stringify(key)}: ${JSON.stringify(value)}`);
  return `{\n${lines.join(',\n')}\n}`;
}
