import type { ReactNode } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { usePalette } from '@/theme/usePalette';

const AnimatedArc = Animated.createAnimatedComponent(Circle);

interface Props {
  radius: number;
  /** 0 to 1. */
  doneShare: number;
}

export function ProgressArc({ radius, doneShare }: Props): ReactNode {
  const palette = usePalette();
  const circumference = 2 * Math.PI * radius;

  // A green arc fades in over the gold one as the ring fills.
  const progress = useDerivedValue(() => withTiming(doneShare));
  const goldArcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  const greenArcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
    opacity: progress.get() ** 2,
  }));

  return (
    <>
      <AnimatedArc
        r={radius}
        stroke={palette.gold}
        strokeDasharray={circumference}
        animatedProps={goldArcProps}
      />
      <AnimatedArc
        r={radius}
        stroke={palette.green}
        strokeDasharray={circumference}
        animatedProps={greenArcProps}
      />
    </>
  );
}
