import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, G, Path, Svg, Text } from 'react-native-svg';

import { createRadialPath, createTicksPath } from '@/components/dialPaths';
import { useLocalizer } from '@/i18n/localizerContext';
import { LEFT_TO_RIGHT, SCREEN_GUTTER, SPACING } from '@/theme/metrics';
import { FONT_FAMILY } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

const MAX_SIZE = 320;
const WINDOW_HEIGHT_SHARE = 0.38;
const RIM_RADIUS = 136;
const MARKER_RADIUS = 22;
const SHORT_TICKS = createTicksPath(6, 122, 129);
const LONG_TICKS = createTicksPath(30, 114, 129);

interface Props {
  headingDegrees: SharedValue<number>;
  bearingDegrees: number;
  hasHeading: boolean;
  isAligned: boolean;
}

/** The face turns by -heading, which puts the Kaaba at bearing - heading from the top. */
export function QiblaDial({
  headingDegrees,
  bearingDegrees,
  hasHeading,
  isAligned,
}: Props): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, width - 2 * SCREEN_GUTTER, height * WINDOW_HEIGHT_SHARE);
  const accentColor = isAligned ? palette.green : palette.gold;
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDegrees.get()}deg` }],
  }));

  return (
    <View accessible role="img" aria-label={t('qibla.dial')} style={[styles.dial, LEFT_TO_RIGHT]}>
      <Svg width={20} height={14} viewBox="0 0 20 14">
        <Path d="M1 1H19L10 14Z" fill={isAligned ? palette.green : palette.text} />
      </Svg>
      <Animated.View style={rotationStyle}>
        <Svg width={size} height={size} viewBox="-160 -160 320 320" strokeLinecap="round">
          <Circle
            r={RIM_RADIUS}
            fill={palette.surface}
            stroke={isAligned ? palette.green : palette.divider}
            strokeWidth={4}
          />
          <Path d={SHORT_TICKS} stroke={palette.outline} strokeWidth={0.8} />
          <Path d={LONG_TICKS} stroke={palette.secondaryText} strokeWidth={2} />
          <Circle cy={-92} r={16} fill={palette.header} />
          {t('qibla.cardinalPoints', { returnObjects: true }).map((letter, index) => (
            <G key={letter} transform={`rotate(${index * 90})`}>
              <Text
                y={-86}
                textAnchor="middle"
                fontFamily={FONT_FAMILY.bold}
                fontSize={17}
                fill={index === 0 ? palette.gold : palette.secondaryText}
              >
                {letter}
              </Text>
            </G>
          ))}
          {hasHeading && (
            <G transform={`rotate(${bearingDegrees})`}>
              <Path d={createRadialPath(0, 0, RIM_RADIUS)} stroke={accentColor} strokeWidth={4} />
              <KaabaMarker borderColor={accentColor} />
            </G>
          )}
          <Circle r={8} fill={accentColor} />
        </Svg>
      </Animated.View>
    </View>
  );
}

function KaabaMarker({ borderColor }: { borderColor: string }): ReactNode {
  const palette = usePalette();
  return (
    <G transform={`translate(0 ${-RIM_RADIUS})`}>
      <Circle r={MARKER_RADIUS} fill={palette.onGreen} stroke={borderColor} strokeWidth={3} />
      <Path d="M-12-8L0-13L12-8V8L0 14L-12 8Z" fill={palette.kaaba} />
      <Path d="M-12-8L0-13L12-8L0-3Z" fill={palette.kaabaRoof} />
      <Path d="M-12-4.5L0 .5L12-4.5V-2L0 3L-12-2ZM4 5L8 3.3V9L4 11Z" fill={palette.gold} />
    </G>
  );
}

const styles = StyleSheet.create({
  // The corners of the rotated face would otherwise widen the scroll area.
  dial: {
    alignItems: 'center',
    marginTop: SPACING.sm,
    marginBottom: -SPACING.md,
    overflow: 'hidden',
  },
});
