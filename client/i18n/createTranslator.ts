// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/lib/languages';

import ar from './messages/ar.json';
import bs from './messages/bs.json';
import de from './messages/de.json';
import en from './messages/en.json';
import { localizeDigits } from './numberFormats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const MESSAGES = { de, en, bs, ar };

/** A message marks a number as {{name, digits}}; every other parameter is inserted unchanged. */
export function createTranslator(language: Language): TFunction {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, [language]: { translation: MESSAGES[language] } },
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('digits', (value) => localizeDigits(String(value), language));
  return i18n.t;
}
