import { convertToLatinDigits } from '@/lib/text';

import type { PostalCountry } from './places';

export interface PlaceQuery {
  /** The digits of the input, whatever their count, or empty. */
  postalCode: string;
  /** The country of a prefix such as the "A" of "A-1010". */
  prefixCountry: PostalCountry | null;
  /** The rest of the input, or empty. */
  name: string;
}

const PREFIX_COUNTRIES: Record<string, PostalCountry> = {
  D: 'DE',
  DE: 'DE',
  A: 'AT',
  AT: 'AT',
  CH: 'CH',
};
const POSTAL_CODE_PATTERN = /(?:^(?<prefix>DE?|AT?|CH)[\s\u2010-\u2015-]*)?(?<digits>\d[\d\s]*)/i;
const OUTER_PUNCTUATION_PATTERN = /^[\s.,،-]+|[\s.,،-]+$/g;

/** Accepts "10115", "10 115", "D-10115", "10115 Berlin", "Berlin 10115" and "Berlin". */
export function parsePlaceQuery(input: string): PlaceQuery {
  const text = convertToLatinDigits(input).trim();
  const { prefix = '', digits = '' } = POSTAL_CODE_PATTERN.exec(text)?.groups ?? {};
  return {
    postalCode: digits.replace(/\s/g, ''),
    prefixCountry: PREFIX_COUNTRIES[prefix.toUpperCase()] ?? null,
    name: text.replace(POSTAL_CODE_PATTERN, ' ').replace(OUTER_PUNCTUATION_PATTERN, ''),
  };
}
