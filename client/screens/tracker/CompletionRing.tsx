import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, G, Svg } from 'react-native-svg';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { AppText } from '@/components/AppText';
import { useLocalizer } from '@/i18n/localizerContext';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { usePalette } from '@/theme/usePalette';

import { ProgressArc } from './ProgressArc';

const MAX_SIZE = 240;
const MIN_SIZE = 170;
const WINDOW_HEIGHT_SHARE = 0.27;
const STROKE_WIDTH = 14;
const RING_RADIUS = (MAX_SIZE - STROKE_WIDTH) / 2;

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
          {/* The arc is the first use of reanimated, which takes long to initialise. */}
          <AfterFirstFrame>
            <ProgressArc radius={RING_RADIUS} doneShare={doneShare} />
          </AfterFirstFrame>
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
