// The package root would bundle every weight.
import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { loadAsync } from 'expo-font';

import { FONT_FAMILY } from './typography';

/** Never rejects: after a failure the system font is used, so the times still show. */
export function loadAppFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILY.regular]: Cairo_400Regular,
    [FONT_FAMILY.bold]: Cairo_700Bold,
    [FONT_FAMILY.icons]: require('../../assets/fonts/icons.ttf'),
  }).catch(() => undefined);
}
