import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticFeedback } from '@/services/HapticFeedback';

export const deviceHaptics: HapticFeedback = {
  playLightImpact() {
    // A phone without a vibration motor may reject; the tap has its effect regardless.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
  },
};
