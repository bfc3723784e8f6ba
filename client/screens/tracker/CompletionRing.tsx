import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Circle, G, Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useLocalizer } from '@/i18n/localizerContext';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { usePalette } from '@/theme/usePalette';

const MAX_SIZE = 240;
const MIN_SIZE = 170;
const WINDOW_HEIGHT_SHARE = 0.27;
const STROKE_WIDTH = 14;
const RING_RADIUS = (MAX_SIZE - STROKE_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

const AnimatedArc = Animated.createAnimatedComponent(Circle);

interface Props {
  doneCount: number;
  isExcused: boolean;
}

export function CompletionRing({ doneCount, isExcused }: Props): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.max(MIN_SIZE, height * WINDOW_HEIGHT_SHARE));
  const counts = { done: doneCount, total: OBLIGATORY_PRAYERS.length };
  const doneShare = counts.done / counts.total;
  const caption = t(doneShare === 1 ? 'tracker.complete' : 'tracker.prayed');

  // A green arc fades in over the gold one as the ring fills.
  const progress = useDerivedValue(() => withTiming(doneShare));
  const goldArcProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  const greenArcProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
    opacity: progress.get() ** 2,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('tracker.progress', counts)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="-120 -120 240 240" style={styles.drawing}>
        <G transform="rotate(-90)" fill="none" strokeWidth={STROKE_WIDTH} strokeLinecap="round">
          <Circle r={RING_RADIUS} stroke={palette.divider} />
          <AnimatedArc
            r={RING_RADIUS}
            stroke={palette.gold}
            strokeDasharray={RING_LENGTH}
            animatedProps={goldArcProps}
          />
          <AnimatedArc
            r={RING_RADIUS}
            stroke={palette.green}
            strokeDasharray={RING_LENGTH}
            animatedProps={greenArcProps}
          />
        </G>
      </Svg>
      <AppText variant="ringCount">{t('tracker.count', counts)}</AppText>
      <AppText variant="cell" color="secondaryText" style={styles.caption}>
        {isExcused ? t('tracker.excused') : caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute' },
  caption: { marginTop: -12, marginBottom: 12 },
});
