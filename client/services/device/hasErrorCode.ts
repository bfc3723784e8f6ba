import { isRecord } from '@/lib/collections';

/** Expo's native modules identify each rejection by its code. */
export function hasErrorCode(error: unknown, codes: string[]): boolean {
  return isRecord(error) && codes.includes(String(error.code));
}
