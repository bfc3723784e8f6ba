import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useLocalizer } from '@/i18n/localizerContext';
import { findFastingLabel } from '@/lib/prayer/findFastingLabel';
import type { PrayerPeriod } from '@/lib/prayer/prayerPeriod';
import { SPACING } from '@/theme/metrics';

import { ClockDial } from './ClockDial';
import { CongregationCountdown } from './CongregationCountdown';
import { DayCard } from './DayCard';
import { PrayerCountdown } from './PrayerCountdown';

const MIN_CLOCK_SIZE = 64;

interface Props {
  period: PrayerPeriod;
}

export function NextPrayerCard({ period: { previous, next } }: Props): ReactNode {
  const { t, formatTimeOfDay } = useLocalizer();
  const [hasClockSpace, setHasClockSpace] = useState(false);
  const fastingLabel = findFastingLabel(useHijriCalendar(), next.date, next.prayer);
  return (
    <DayCard>
      <View style={[styles.wrappingRow, styles.captionRow]}>
        <AppText variant="caption" color="secondaryText">
          {t(next.prayer === 'sunrise' ? 'today.fajrEnds' : 'today.nextPrayer')}
        </AppText>
        <CongregationCountdown currentPrayer={previous} />
      </View>
      <View style={styles.columns}>
        <View style={styles.summary}>
          <AppText role="heading" variant="headline">
            {t(`prayers.${next.prayer}`)}
          </AppText>
          <View style={styles.wrappingRow}>
            <AppText variant="title" color="green">
              {formatTimeOfDay(next.time)}
            </AppText>
            {fastingLabel && <Badge tone="gold" label={t(`fasting.${fastingLabel}`)} />}
          </View>
          <PrayerCountdown target={next.time} />
        </View>
        <View
          aria-hidden
          style={styles.clock}
          onLayout={({ nativeEvent }) =>
            setHasClockSpace(nativeEvent.layout.width >= MIN_CLOCK_SIZE)
          }
        >
          {hasClockSpace && <ClockDial nextPrayerTime={next.time} />}
        </View>
      </View>
    </DayCard>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    maxWidth: '100%',
  },
  captionRow: { justifyContent: 'space-between' },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  summary: { flexShrink: 1, alignItems: 'flex-start' },
  // The clock takes the width that the text leaves.
  clock: { flex: 1, maxWidth: 120, height: 120 },
});
