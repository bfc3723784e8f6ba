import type { ReactNode } from 'react';
import { PanResponder, type StyleProp, View, type ViewStyle } from 'react-native';

const ACTIVATION_DISTANCE = 16;
// Measured from the point of activation.
const MIN_SWIPE_DISTANCE = 32;

interface Props {
  axis: 'x' | 'y';
  /** distance is positive to the right or downward. */
  onSwipe: (distance: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// react-native-gesture-handler is not used, because importing it evaluates reanimated at launch.
export function SwipeArea({ axis, onSwipe, style, children }: Props): ReactNode {
  const { panHandlers } = PanResponder.create({
    // A Modal takes every touch that no view in it takes at the start, and then keeps it.
    onStartShouldSetPanResponder: () => axis === 'y',
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      axis === 'x' && Math.abs(dx) > ACTIVATION_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: (_, { dx, dy }) => {
      const distance = axis === 'x' ? dx : dy;
      if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) onSwipe(distance);
    },
  });

  return (
    <View style={style} {...panHandlers}>
      {children}
    </View>
  );
}
