import Ionicons from '@expo/vector-icons/Ionicons';
// The package roots would bundle every weight and every icon font.
import { Cairo_400Regular } from '@expo-google-fonts/cairo/400Regular';
import { Cairo_700Bold } from '@expo-google-fonts/cairo/700Bold';
import { useFonts } from 'expo-font';

import { FONT_FAMILY } from './typography';

/** Returns true once loading has ended. After a failure the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILY.regular]: Cairo_400Regular,
    [FONT_FAMILY.bold]: Cairo_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
