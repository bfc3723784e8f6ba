import { createWordPrefixPattern, normalizeLines } from './searchKey';
import type { TownTable } from './townTable';

// Common names that the Unicode CLDR lacks in the app's languages. The list is model-labelled.
const COUNTRY_ALIASES: Record<string, string> = {
  AE: 'UAE, VAE',
  BA: 'BiH',
  CH: 'Suisse, Svizzera, Švajcarska',
  CZ: 'Czech Republic',
  DE: 'BRD, Nemačka',
  GB: 'UK, Great Britain, Großbritannien, Velika Britanija, England, Engleska, بريطانيا',
  NL: 'Holland, Holandija',
  TR: 'Turkey',
  US: 'USA, United States of America, Amerika, SAD, أمريكا',
};

const MAX_COUNTRY_WORD_COUNT = 4;

interface TownAndCountries {
  townKey: string;
  countries: string[];
}

function joinCountryNames({ countryNames }: TownTable, country: string): string {
  const names = Object.values(countryNames).map((namesByCountry) => namesByCountry[country]);
  return [country, COUNTRY_ALIASES[country], ...names].join(' ');
}

/**
 * Splits a queryKey such as "novi sad serb" before its longest suffix that matches a country's code
 * or its name in any language. Returns null if there is no such suffix.
 */
export function splitCountrySuffix(table: TownTable, queryKey: string): TownAndCountries | null {
  const allCountries = Object.keys(table.countryNames.en);
  const countryKeys = normalizeLines(
    allCountries.map((country) => joinCountryNames(table, country)),
  );
  const words = queryKey.split(' ');
  const maxWordCount = Math.min(words.length - 1, MAX_COUNTRY_WORD_COUNT);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const pattern = createWordPrefixPattern(words.slice(-wordCount).join(' '));
    const countries = allCountries.filter((_, index) => pattern.test(countryKeys[index] ?? ''));
    if (countries.length > 0) return { townKey: words.slice(0, -wordCount).join(' '), countries };
  }
  return null;
}
