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

// Metro evaluates a module on first use, so these functions keep the other languages unloaded.
const MESSAGE_GETTERS: Record<Language, () => object> = {
  de: () => de,
  en: () => en,
  bs: () => bs,
  ar: () => ar,
};

/**
 * A message marks a number as {{name, digits}}; every other parameter is inserted unchanged.
 * Any message can use {{appName}}, in a position where no language declines it.
 */
export function createTranslator(language: Language, appName: string): TFunction {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: {
      en: { translation: en },
      [language]: { translation: MESSAGE_GETTERS[language]() },
    },
    initAsync: false,
    // React Native renders text, never markup.
    interpolation: { escapeValue: false, defaultVariables: { appName } },
  });
  i18n.services.formatter?.add('digits', (value) => localizeDigits(String(value), language));
  return i18n.t;
}
