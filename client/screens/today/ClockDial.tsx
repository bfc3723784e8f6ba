import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { createArcPath, createRadialPath, createTicksPath } from '@/components/dialPaths';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRuntime } from '@/hooks/useRuntime';
import { countUnitsUntil, MINUTE_MS } from '@/lib/time/durations';
import { getZonedMinuteOfDay } from '@/lib/time/timezone';
import { usePalette } from '@/theme/usePalette';

const MINUTE_HAND_DEGREES_PER_MINUTE = 6;
const HOUR_HAND_DEGREES_PER_MINUTE = 0.5;
const RIM_RADIUS = 56;
const MINUTE_TICKS = createTicksPath(6, 48, 51);
const HOUR_TICKS = createTicksPath(30, 44, 51);

interface Props {
  nextPrayerTime: Date;
}

/** The mosque's local time. A gold arc leads from the hour hand to the next prayer. */
export function ClockDial({ nextPrayerTime }: Props): ReactNode {
  const { timezone } = useRuntime().config;
  const palette = usePalette();
  const now = useCurrentTime(MINUTE_MS);
  const minuteOfDay = getZonedMinuteOfDay(now, timezone);
  const hourDegrees = minuteOfDay * HOUR_HAND_DEGREES_PER_MINUTE;
  const minuteDegrees = minuteOfDay * MINUTE_HAND_DEGREES_PER_MINUTE;
  const sweepDegrees =
    countUnitsUntil(nextPrayerTime, now, MINUTE_MS) * HOUR_HAND_DEGREES_PER_MINUTE;

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-60 -60 120 120"
      fill="none"
      strokeLinecap="round"
      style={StyleSheet.absoluteFill}
    >
      <Circle r={RIM_RADIUS} fill={palette.greenTint} stroke={palette.divider} strokeWidth={4} />
      <Path
        d={createArcPath(hourDegrees, sweepDegrees, RIM_RADIUS)}
        stroke={palette.gold}
        strokeWidth={4}
      />
      <Path d={MINUTE_TICKS} stroke={palette.outline} strokeWidth={0.6} />
      <Path d={HOUR_TICKS} stroke={palette.green} strokeWidth={1.8} />
      <Path d={createRadialPath(hourDegrees, 0, 26)} stroke={palette.text} strokeWidth={4.5} />
      <Path d={createRadialPath(minuteDegrees, 0, 39)} stroke={palette.green} strokeWidth={3} />
      <Circle r={4.5} fill={palette.gold} />
    </Svg>
  );
}
