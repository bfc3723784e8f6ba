export const LANGUAGES = ['de', 'en', 'bs', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** Each name is in its own language, so a member can find it from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  en: 'English',
  bs: 'Bosanski',
  ar: 'العربية',
};

export function getLanguageDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** languageTag is a BCP 47 tag such as "bs-BA". An unsupported language gives German. */
export function getDefaultLanguage(languageTag: string): Language {
  const [languageCode] = languageTag.toLowerCase().split('-');
  return LANGUAGES.find((language) => language === languageCode) ?? 'de';
}
