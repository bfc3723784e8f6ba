import { readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';

import parseJson from 'parse-json';

import { InputError } from '@/lib/InputError';

import { findDuplicateKey } from './findDuplicateKey';

// An invalid byte is decoded as U+FFFD, and UTF-16 has a zero byte in each ASCII character.
const ENCODING_ERROR_PATTERN = /[\uFFFD\0]/;
const MAX_EXCERPT_LENGTH = 120;

export function getErrorMessage(error: unknown): string {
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

function loadUtf8File(filePath: string): string {
  const text = new TextDecoder().decode(loadFile(filePath));
  for (const [lineIndex, line] of text.split('\n').entries()) {
    if (!ENCODING_ERROR_PATTERN.test(line)) continue;
    const excerpt = line.replaceAll('\0', '').trim().slice(0, MAX_EXCERPT_LENGTH);
    throw new InputError(
      `${filePath}: line ${lineIndex + 1} is not valid UTF-8: ${excerpt}\nThe file was probably saved with the encoding Windows-1252 (ANSI) or UTF-16. Save it as UTF-8.`,
    );
  }
  return text;
}

function parseJsonText(filePath: string, text: string): unknown {
  try {
    return parseJson(text);
  } catch (error) {
    throw new InputError(`${filePath}: invalid JSON: ${getErrorMessage(error)}`);
  }
}

/** Throws an InputError unless the file is JSON in UTF-8 without a duplicate key. */
export function loadJsonFile(filePath: string): unknown {
  const text = loadUtf8File(filePath);
  const json = parseJsonText(filePath, text);
  const duplicateKey = findDuplicateKey(text);
  if (duplicateKey) {
    const values = duplicateKey.values.map((value) => JSON.stringify(value)).join(' and ');
    throw new InputError(
      `${filePath}: the key ${duplicateKey.path} occurs more than once, with the values ${values}. It was probably added instead of edited; remove the duplicate.`,
    );
  }
  return json;
}

/** Replaces the file atomically, so a failed write leaves the previous content. */
export function saveFile(filePath: string, content: string | Buffer): void {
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
