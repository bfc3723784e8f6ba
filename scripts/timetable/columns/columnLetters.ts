const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns A for index 0, and AA for index 26. */
export function formatColumnLetter(index: number): string {
  let letters = '';
  for (let rest = index; rest >= 0; rest = Math.floor(rest / ALPHABET.length) - 1) {
    letters = ALPHABET.charAt(rest % ALPHABET.length) + letters;
  }
  return letters;
}

/** The inverse of formatColumnLetter. */
export function parseColumnLetter(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters.toUpperCase()) {
    columnNumber = columnNumber * ALPHABET.length + ALPHABET.indexOf(letter) + 1;
  }
  return columnNumber - 1;
}
