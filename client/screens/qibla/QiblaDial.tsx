import type { ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Path, Svg } from 'react-native-svg';

import { createRadialPath, createTicksPath } from '@/components/dialPaths';
import { useLocalizer } from '@/i18n/localizerContext';
import { LEFT_TO_RIGHT, RADIUS, SCREEN_GUTTER, SPACING } from '@/theme/metrics';
import { FONT_FAMILY } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

import { UprightMarker } from './UprightMarker';

// The radii are those of a dial of MAX_SIZE.
const MAX_SIZE = 320;
const WINDOW_HEIGHT_SHARE = 0.38;
const RIM_RADIUS = 136;
const CARDINAL_POINT_RADIUS = 88;
const CARDINAL_STEP_DEGREES = 90;
const SHORT_TICKS = createTicksPath(6, 122, 129);
const LONG_TICKS = createTicksPath(30, 114, 129);

interface Props {
  headingDegrees: SharedValue<number>;
  bearingDegrees: number;
  /** Without a heading the dial shows no direction at all. */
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
  const markerProps = { headingDegrees, scale: size / MAX_SIZE };
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDegrees.get()}deg` }],
  }));

  return (
    <View accessible role="img" aria-label={t('qibla.dial')} style={[styles.dial, LEFT_TO_RIGHT]}>
      <Svg width={20} height={14} viewBox="0 0 20 14">
        <Path d="M1 1H19L10 14Z" fill={isAligned ? palette.green : palette.text} />
      </Svg>
      <View style={styles.face}>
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
            {hasHeading && (
              <Path
                d={createRadialPath(bearingDegrees, 0, RIM_RADIUS)}
                stroke={accentColor}
                strokeWidth={4}
              />
            )}
            <Circle r={8} fill={accentColor} />
          </Svg>
        </Animated.View>
        {hasHeading && (
          <>
            {t('qibla.cardinalPoints', { returnObjects: true }).map((name, index) => (
              <UprightMarker
                key={name}
                bearingDegrees={index * CARDINAL_STEP_DEGREES}
                radius={CARDINAL_POINT_RADIUS}
                {...markerProps}
              >
                <CardinalPoint name={name} isNorth={index === 0} />
              </UprightMarker>
            ))}
            <UprightMarker bearingDegrees={bearingDegrees} radius={RIM_RADIUS} {...markerProps}>
              <KaabaMarker borderColor={accentColor} />
            </UprightMarker>
          </>
        )}
      </View>
    </View>
  );
}

// The dial has a fixed size, so its text does not follow the system font scale.
function CardinalPoint({ name, isNorth }: { name: string; isNorth: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.point, { backgroundColor: isNorth ? palette.header : palette.surface }]}>
      <Text
        allowFontScaling={false}
        style={[styles.pointName, { color: isNorth ? palette.gold : palette.secondaryText }]}
      >
        {name}
      </Text>
    </View>
  );
}

function KaabaMarker({ borderColor }: { borderColor: string }): ReactNode {
  const palette = usePalette();
  return (
    <Svg testID="kaabaMarker" width={48} height={48} viewBox="-24 -24 48 48">
      <Circle r={22} fill={palette.onGreen} stroke={borderColor} strokeWidth={3} />
      <Path d="M-12-8L0-13L12-8V8L0 14L-12 8Z" fill={palette.kaaba} />
      <Path d="M-12-8L0-13L12-8L0-3Z" fill={palette.kaabaRoof} />
      <Path d="M-12-4.5L0 .5L12-4.5V-2L0 3L-12-2ZM4 5L8 3.3V9L4 11Z" fill={palette.gold} />
    </Svg>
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
  face: { alignItems: 'center', justifyContent: 'center' },
  point: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    height: 32,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  pointName: { fontFamily: FONT_FAMILY.bold, fontSize: 16 },
});
