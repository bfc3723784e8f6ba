// prettier-ignore
const LATIN_LETTERS: Record<string, string> = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', ђ: 'đ', е: 'e', ж: 'ž', з: 'z', и: 'i',
  ј: 'j', к: 'k', л: 'l', љ: 'lj', м: 'm', н: 'n', њ: 'nj', о: 'o', п: 'p', р: 'r',
  с: 's', т: 't', ћ: 'ć', у: 'u', ф: 'f', х: 'h', ц: 'c', ч: 'č', џ: 'dž', ш: 'š',
  // The other letters of Macedonian, Russian and Ukrainian.
  ѓ: 'đ', ѕ: 'dz', ќ: 'ć', ё: 'e', й: 'j', щ: 'šč', ъ: '', ы: 'y', ь: '', э: 'e',
  ю: 'ju', я: 'ja', ґ: 'g', є: 'je', і: 'i', ї: 'ji',
};

/** Replaces each Cyrillic letter with its lower-case spelling in the Bosnian Latin alphabet. */
export function transliterateCyrillic(text: string): string {
  return text.replace(
    /[\u0400-\u04ff]/g,
    (letter) => LATIN_LETTERS[letter.toLowerCase()] ?? letter,
  );
}
