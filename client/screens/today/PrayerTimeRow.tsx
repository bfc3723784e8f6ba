import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { prayerRowStyles } from '@/components/prayerRowStyles';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useRuntime } from '@/hooks/useRuntime';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { findFastingLabel } from '@/lib/prayer/findFastingLabel';
import type { PrayerOccurrence } from '@/lib/prayer/prayerPeriod';
import type { IsoDate } from '@/lib/time/isoDate';
import { calculateDayOffset } from '@/lib/time/timezone';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { ReminderBell } from './ReminderBell';

const STATE_COLORS = {
  normal: { background: 'surface', text: 'text', caption: 'secondaryText' },
  next: { background: 'highlight', text: 'onGreen', caption: 'onGreen' },
  juma: { background: 'goldTint', text: 'text', caption: 'text' },
  past: { background: 'mutedSurface', text: 'secondaryText', caption: 'secondaryText' },
} as const;

export type RowState = keyof typeof STATE_COLORS;

interface Props {
  occurrence: PrayerOccurrence;
  viewedDate: IsoDate;
  state: RowState;
}

/** The iqama has a line of its own, so a fasting label is adjacent only to the prayer's time. */
export function PrayerTimeRow({ occurrence, viewedDate, state }: Props): ReactNode {
  const { prayer, date, time, congregation } = occurrence;
  const { timezone } = useRuntime().config;
  const palette = usePalette();
  const { t, formatCongregation, formatTimeOfDay, formatSignedNumber } = useLocalizer();
  const colors = STATE_COLORS[state];
  const fastingLabel = findFastingLabel(useHijriCalendar(), date, prayer);
  const fastingText = fastingLabel && t(`fasting.${fastingLabel}`);
  const otherDateText =
    date !== viewedDate && t(date > viewedDate ? 'common.tomorrow' : 'today.tonight');
  const dayOffset = date < viewedDate ? 0 : calculateDayOffset(date, time, timezone);
  const congregationText = congregation && formatCongregation(congregation);
  const label = joinLabel([
    t(`prayers.${prayer}`),
    otherDateText,
    fastingText ? `${fastingText} ${formatTimeOfDay(time)}` : formatTimeOfDay(time),
    dayOffset !== 0 && t(dayOffset > 0 ? 'today.onNextDay' : 'today.onPreviousDay'),
    congregationText,
    state === 'next' && t(prayer === 'sunrise' ? 'today.fajrEnds' : 'today.nextPrayer'),
  ]);

  return (
    <View
      style={[
        prayerRowStyles.row,
        styles.row,
        { backgroundColor: palette[colors.background] },
        state === 'juma' && { boxShadow: `inset 0 0 0 2px ${palette.gold}` },
      ]}
    >
      <View accessible role="group" aria-label={label} style={styles.lines}>
        <View style={[styles.wrappingRow, styles.firstLine]}>
          <View style={styles.wrappingRow}>
            <AppText variant="name" color={colors.text}>
              {t(`prayers.${prayer}`)}
            </AppText>
            {otherDateText && <Badge tone="green" label={otherDateText} />}
          </View>
          <View style={styles.wrappingRow}>
            {fastingText && <Badge tone="gold" label={fastingText} />}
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
        {congregation && (
          <AppText
            variant={congregation.kind === 'juma' ? 'compactLabel' : 'rowCaption'}
            color={colors.caption}
          >
            {congregationText}
          </AppText>
        )}
      </View>
      <ReminderBell prayer={prayer} isHighlighted={state === 'next'} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingEnd: SPACING.xs, paddingVertical: 2 },
  lines: { flex: 1, alignItems: 'flex-start' },
  firstLine: { alignSelf: 'stretch', justifyContent: 'space-between' },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    maxWidth: '100%',
  },
});
