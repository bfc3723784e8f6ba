import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** For transitions outside reanimated, which reads this system setting by itself. */
export function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}
