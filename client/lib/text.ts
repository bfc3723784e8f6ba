const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';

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

export function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

export function convertToArabicIndicDigits(text: string): string {
  return text.replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}

export function convertToLatinDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[\u06f0-\u06f9]/g, (digit) => String(PERSIAN_DIGITS.indexOf(digit)));
}

/** Returns text in lower case and without diacritics. */
export function normalizeLetters(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(MARK_PATTERN, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns the words and numbers of text in lower case, without diacritics or punctuation. */
export function listNormalizedWords(text: string): string[] {
  return normalizeLetters(convertToLatinDigits(text)).match(WORD_PATTERN) ?? [];
}

/** For a heading that starts with a Bosnian weekday or month, which are lower case. */
export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
