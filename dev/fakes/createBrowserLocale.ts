import { type Direction, getDefaultLanguage, getLanguageDirection } from '@/lib/languages';
import type { DeviceLocale } from '@/services/DeviceLocale';

const DIRECTION_KEY = 'preview.layoutDirection';

/** As on a phone, a direction is stored at once and applied at the next start. */
export function createBrowserLocale(languageTag: string): DeviceLocale {
  const storedDirection = localStorage.getItem(DIRECTION_KEY) as Direction | null;
  const layoutDirection = storedDirection ?? getLanguageDirection(getDefaultLanguage(languageTag));
  return {
    getLanguageTag: () => languageTag,
    getLayoutDirection: () => layoutDirection,
    setLayoutDirection: (direction) => localStorage.setItem(DIRECTION_KEY, direction),
    restartApp: async () => window.location.reload(),
  };
}
