import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/**
 * Edge-to-edge Android does not resize the window for the keyboard, so content needs this much space
 * after it to scroll into view. Returns 0 on iOS, where the ScrollView adjusts its own insets.
 */
export function useAndroidKeyboardHeight(): number {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return height;
}
