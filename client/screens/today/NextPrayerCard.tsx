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
import { CongregationSummary } from './CongregationSummary';
import { DayCard } from './DayCard';
import { PrayerCountdown } from './PrayerCountdown';

const CLOCK_SIZE = 96;
const MIN_CLOCK_SIZE = 64;
// The texts beside the clock exceed this height only with a large system font.
const MAX_HEIGHT_WITH_CLOCK = 120;

interface Props {
  period: PrayerPeriod;
  /** Today's sittings. */
  jumaTimes: Date[];
}

export function NextPrayerCard({ period, jumaTimes }: Props): ReactNode {
  const { next } = period;
  const { t, formatTimeOfDay } = useLocalizer();
  const [hasClockSpace, setHasClockSpace] = useState(false);
  const fastingLabel = findFastingLabel(useHijriCalendar(), next.date, next.prayer);
  return (
    <DayCard>
      <View style={styles.columns}>
        <View style={styles.summary}>
          <AppText variant="cell" color="secondaryText">
            {t(next.prayer === 'sunrise' ? 'today.fajrEnds' : 'today.nextPrayer')}
          </AppText>
          <AppText role="heading" variant="headline">
            {t(`prayers.${next.prayer}`)}
          </AppText>
          <View accessible style={styles.wrappingRow}>
            {fastingLabel && <Badge tone="gold" label={t(`fasting.${fastingLabel}`)} />}
            <AppText variant="nextTime" color="green">
              {formatTimeOfDay(next.time)}
            </AppText>
          </View>
        </View>
        <View
          aria-hidden
          style={styles.clock}
          onLayout={({ nativeEvent: { layout } }) =>
            setHasClockSpace(
              layout.width >= MIN_CLOCK_SIZE && layout.height <= MAX_HEIGHT_WITH_CLOCK,
            )
          }
        >
          {hasClockSpace && <ClockDial nextPrayerTime={next.time} />}
        </View>
      </View>
      <View style={styles.wrappingRow}>
        <PrayerCountdown target={next.time} />
        <CongregationSummary period={period} jumaTimes={jumaTimes} />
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
  columns: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  summary: { flexShrink: 1, alignItems: 'flex-start' },
  // The clock takes the width that the text leaves.
  clock: { flex: 1, maxWidth: CLOCK_SIZE },
});
