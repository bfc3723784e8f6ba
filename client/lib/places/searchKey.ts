import { normalizeLetters } from '@/lib/text';

import { transliterateCyrillic } from './transliterateCyrillic';

const SEPARATOR = '[^a-z0-9\u0621-\u064a]';
const SEPARATOR_PATTERN = new RegExp(`${SEPARATOR}+`, 'g');
// The minor words of names such as "Neustadt an der Aisch", and their abbreviations.
const LINKING_WORDS = 'am|an|auf|bei|im|in|ob|unter|vor|dem|den|der|and|und|[abdiouv]';
const LINKING_WORD_PATTERN = new RegExp(` (${LINKING_WORDS})(?= |$)`, 'g');
const QUALIFIER_PATTERN = new RegExp(`([(/,]| (${LINKING_WORDS})[ .]| [A-Z]{2}$).*`);

/**
 * Equates "Göttingen" with "Goettingen", "Međugorje" with "Medjugorje", "Xi’an" with "Xian" and
 * "Sankt" with "St", but not "Neuenkirchen" with "Neunkirchen". Other punctuation is kept.
 */
function normalizeSpelling(text: string): string {
  return normalizeLetters(text)
    .replace(/['‘’]/g, '')
    .replaceAll('ae', 'a')
    .replaceAll('oe', 'o')
    .replace(/(?<![ae])ue/g, 'u')
    .replaceAll('dj', 'd')
    .replace(/\b(sankt|saint)\b/g, 'st');
}

/** Several times faster than one normalizeSpelling call per line. No line may contain a newline. */
export function normalizeLines(lines: string[]): string[] {
  return normalizeSpelling(lines.join('\n')).split('\n');
}

/** Returns "frankfurt main" for "frankfurt am main" and "frankfurt/main". */
export function joinMainWords(normalizedText: string): string {
  return normalizedText.replace(SEPARATOR_PATTERN, ' ').trim().replace(LINKING_WORD_PATTERN, '');
}

export function createSearchKey(text: string): string {
  return joinMainWords(normalizeSpelling(transliterateCyrillic(text)));
}

/** Returns "buchs" for "Buchs (SG)", "Buchs SG", "Buchs/Rheintal" and "Buchs am Rhein". */
export function createUnqualifiedKey(name: string): string {
  return createSearchKey(name.replace(QUALIFIER_PATTERN, ''));
}

/** Matches normalized text that has, in the same order, a word starting with each of queryKey's. */
export function createWordPrefixPattern(queryKey: string): RegExp {
  return new RegExp(`(^|${SEPARATOR})${queryKey.replaceAll(' ', `.*${SEPARATOR}`)}`);
}
