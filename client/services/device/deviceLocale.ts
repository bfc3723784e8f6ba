import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { DeviceLocale } from '@/services/DeviceLocale';

export const deviceLocale: DeviceLocale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
  setLayoutDirection(direction) {
    // allowRTL(false) overrides an Arabic system language, and forceRTL(true) a German one.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
  restartApp: () => reloadAppAsync('The layout direction changed'),
};
