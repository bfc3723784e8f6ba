import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

interface Props {
  headingDegrees: SharedValue<number>;
  bearingDegrees: number;
  /** The distance from the dial's centre, before scale is applied. */
  radius: number;
  scale: number;
  children: ReactNode;
}

/** Moves its children with the dial's face without rotating them. The parent must centre it. */
export function UprightMarker({
  headingDegrees,
  bearingDegrees,
  radius,
  scale,
  children,
}: Props): ReactNode {
  const positionStyle = useAnimatedStyle(() => {
    const degrees = bearingDegrees - headingDegrees.get();
    return {
      transform: [
        { scale },
        { rotate: `${degrees}deg` },
        { translateY: -radius },
        { rotate: `${-degrees}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.marker, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
});
