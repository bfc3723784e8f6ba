import { isRecord } from '@/lib/collections';

import { MosqueFileError } from './MosqueFileError';

// Every control, format and separator character except the plain space, and the blank Braille cell.
const INVISIBLE_CHARACTER_PATTERN = /(?! )[\p{C}\p{Z}\p{Default_Ignorable_Code_Point}\u2800]/gu;
const LINK_FIELD_PATTERN = /^calendarId$|Url$/;

const COPY_ERRORS = [
  {
    fieldPattern: /^calendarId$|^contactEmail$|Url$/,
    valuePattern: INVISIBLE_CHARACTER_PATTERN,
    problem:
      'contains an invisible character or special whitespace, probably from copying it out of a message or a document. Type it again.',
  },
  {
    fieldPattern: /^contactPhone$/,
    valuePattern: /\p{Cf}/u,
    problem:
      'contains an invisible character, probably from copying it out of a contacts app. Type it again.',
  },
  {
    fieldPattern: LINK_FIELD_PATTERN,
    valuePattern: / /,
    problem: 'contains whitespace, probably from copying the text around it. Remove the space.',
  },
  {
    fieldPattern: LINK_FIELD_PATTERN,
    valuePattern: /[…⋯‥]|\.{3}/,
    problem:
      'contains an ellipsis, so it was probably copied from a shortened display. Copy the complete value.',
  },
  {
    fieldPattern: /^calendarId$/,
    valuePattern: /[?&=]/,
    problem:
      'contains a query parameter, so it was probably copied from an embed URL. Use only the Calendar ID.',
  },
];

function escapeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, (character) => {
    const hexCode = character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0');
    return `<U+${hexCode}>`;
  });
}

/** Throws an InputError for a link or a contact field that was damaged by copying and pasting. */
export function checkCopiedFields(mosqueJson: unknown): void {
  if (!isRecord(mosqueJson)) return;
  for (const [field, value] of Object.entries(mosqueJson)) {
    if (typeof value !== 'string') continue;
    const copyError = COPY_ERRORS.find(
      ({ fieldPattern, valuePattern }) => fieldPattern.test(field) && value.match(valuePattern),
    );
    if (copyError) {
      throw new MosqueFileError(
        `${field} "${escapeInvisibleCharacters(value)}" ${copyError.problem}`,
      );
    }
  }
}
