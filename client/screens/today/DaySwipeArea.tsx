import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useLayoutDirection } from '@/i18n/localizerContext';
import { SPACING } from '@/theme/metrics';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 48;

interface Props {
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
  children: ReactNode;
}

export function DaySwipeArea({ onPrevious, onNext, children }: Props): ReactNode {
  const layoutDirection = useLayoutDirection();
  const swipe = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX, canceled }) => {
      if (canceled || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      const isTowardStart = layoutDirection === 'ltr' ? translationX < 0 : translationX > 0;
      if (isTowardStart) onNext?.();
      else onPrevious?.();
    },
  });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.area}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { gap: SPACING.sm },
});
