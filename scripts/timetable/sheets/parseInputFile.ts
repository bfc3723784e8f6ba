import { isUtf8 } from 'node:buffer';

import { parseDelimitedText } from './parseDelimitedText';
import { parseWorkbook } from './parseWorkbook';
import type { InputFile } from './Sheet';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

function isWorkbook(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

export function findEncodingWarning(filePath: string, bytes: Buffer): string | null {
  return isWorkbook(bytes) || isUtf8(bytes)
    ? null
    : `Warning: ${filePath} is not UTF-8, so some characters are unreadable. Save it as a workbook (.xlsx) or as "CSV UTF-8".`;
}

/** The content decides between a workbook and text, whatever the extension of filePath. */
export async function parseInputFile(filePath: string, bytes: Buffer): Promise<InputFile> {
  const sheets = isWorkbook(bytes)
    ? await parseWorkbook(filePath, bytes)
    : [parseDelimitedText(filePath, new TextDecoder().decode(bytes))];
  return { filePath, sheets };
}
