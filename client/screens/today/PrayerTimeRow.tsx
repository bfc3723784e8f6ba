import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { prayerRowStyles } from '@/components/prayerRowStyles';
import { useRuntime } from '@/hooks/useRuntime';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import type { PrayerOccurrence } from '@/lib/prayer/prayerPeriod';
import { countDaysBetween } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { ReminderBell } from './ReminderBell';

const STATE_COLORS = {
  normal: { background: 'surface', text: 'text', caption: 'secondaryText' },
  next: { background: 'highlight', text: 'onGreen', caption: 'onGreen' },
  past: { background: 'mutedSurface', text: 'secondaryText', caption: 'secondaryText' },
} as const;

export type RowState = keyof typeof STATE_COLORS;

interface Props {
  occurrence: PrayerOccurrence;
  state: RowState;
  caption: string;
}

export function PrayerTimeRow({
  occurrence: { prayer, date, time },
  state,
  caption,
}: Props): ReactNode {
  const { timezone } = useRuntime().config;
  const palette = usePalette();
  const { t, formatTimeOfDay, formatSignedNumber } = useLocalizer();
  const colors = STATE_COLORS[state];
  const dayOffset = countDaysBetween(date, getZonedDate(time, timezone));
  const label = joinLabel([
    t(`prayers.${prayer}`),
    formatTimeOfDay(time),
    dayOffset !== 0 && t(dayOffset > 0 ? 'today.onNextDay' : 'today.onPreviousDay'),
    caption,
    state === 'next' && t(prayer === 'sunrise' ? 'today.fajrEnds' : 'today.nextPrayer'),
  ]);

  return (
    <View
      style={[prayerRowStyles.row, styles.row, { backgroundColor: palette[colors.background] }]}
    >
      <View accessible role="group" aria-label={label} style={prayerRowStyles.texts}>
        <View style={styles.names}>
          <AppText variant="name" color={colors.text}>
            {t(`prayers.${prayer}`)}
          </AppText>
          {caption !== '' && (
            <AppText variant="caption" color={colors.caption}>
              {caption}
            </AppText>
          )}
        </View>
        <View style={styles.time}>
          <AppText variant="time" color={colors.text}>
            {formatTimeOfDay(time)}
          </AppText>
          {dayOffset !== 0 && (
            <AppText variant="badge" color={colors.caption}>
              {formatSignedNumber(dayOffset)}
            </AppText>
          )}
        </View>
      </View>
      <ReminderBell prayer={prayer} isHighlighted={state === 'next'} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: SPACING.xs },
  names: { flexShrink: 1 },
  time: { flexDirection: 'row', gap: 2 },
});
