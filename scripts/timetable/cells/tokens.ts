import { listNormalizedWords } from '@/lib/text';

// U+FFFD replaces an undecodable letter, so it does not end a word.
const TOKEN_PATTERN = /[\p{L}\p{M}\uFFFD]+|\p{Nd}+/gu;
// No date or header is longer, and Unicode normalization is quadratic in a run of marks.
const MAX_TEXT_LENGTH = 500;

export function isNumberToken(token: string): boolean {
  return /^\d/.test(token);
}

/** Returns the words and numbers of text. Unlike listNormalizedWords, it keeps every script. */
export function listTokens(text: string): string[] {
  if (text.length > MAX_TEXT_LENGTH) return [];
  // Arabic text that is copied from a PDF has presentation forms, which NFKC maps to letters.
  return (text.normalize('NFKC').match(TOKEN_PATTERN) ?? []).map(
    (token) => listNormalizedWords(token).join('') || token.toLowerCase(),
  );
}

export function listWords(text: string): string[] {
  return listTokens(text).filter((token) => !isNumberToken(token));
}

export function listNumbers(text: string): number[] {
  return listTokens(text).filter(isNumberToken).map(Number);
}
