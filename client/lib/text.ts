const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

// Letters that Unicode does not decompose into a base letter and a mark.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ة: 'ه',
  ى: 'ي',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
// Latin combining marks, Arabic vowel marks and the Arabic tatweel.
const MARK_PATTERN = /[\u0300-\u036f\u064b-\u065f\u0640]/g;
const WORD_PATTERN = /[a-z\u0621-\u064a]+|\d+/g;

export function convertToArabicIndicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}

/** Both ranges, Arabic-Indic and Persian, start at a code point that is a multiple of 16. */
export function convertToLatinDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns the words and numbers of text in lower case, without diacritics or punctuation. */
export function listNormalizedWords(text: string): string[] {
  const normalizedText = convertToLatinDigits(text)
    .normalize('NFD')
    .toLowerCase()
    .replace(MARK_PATTERN, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
  return normalizedText.match(WORD_PATTERN) ?? [];
}
