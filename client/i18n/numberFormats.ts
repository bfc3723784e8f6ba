import type { Language } from '@/lib/languages';
import { convertToArabicIndicDigits } from '@/lib/text';

// Intl is not used here or for dates: Hermes on iOS ignores numberingSystem and hour12.

export interface NumberFormats {
  /** Changes only the script of the digits. */
  formatDigits: (value: number | string) => string;
  /** Also applies the group and decimal separators. */
  formatDecimal: (value: number) => string;
  formatSignedNumber: (value: number) => string;
}

const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  de: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
  bs: { group: '.', decimal: ',' },
  ar: { group: '٬', decimal: '٫' },
};
const GROUP_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

export function localizeDigits(text: string, language: Language): string {
  return language === 'ar' ? convertToArabicIndicDigits(text) : text;
}

export function createNumberFormats(language: Language): NumberFormats {
  const { group, decimal } = SEPARATORS[language];

  function formatDigits(value: number | string): string {
    return localizeDigits(String(value), language);
  }

  function formatDecimal(value: number): string {
    const [integerDigits = '', ...fractionDigits] = String(value).split('.');
    return formatDigits(
      [integerDigits.replace(GROUP_BOUNDARY_PATTERN, group), ...fractionDigits].join(decimal),
    );
  }

  function formatSignedNumber(value: number): string {
    if (value === 0) return formatDecimal(0);
    return `${value > 0 ? '+' : '−'}${formatDecimal(Math.abs(value))}`;
  }

  return { formatDigits, formatDecimal, formatSignedNumber };
}
