import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { GroupTitle } from '@/components/GroupTitle';
import { Surface } from '@/components/Surface';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { findFastingLabel } from '@/lib/prayer/findFastingLabel';
import type { IsoDate } from '@/lib/time/isoDate';
import { calculateDayOffset } from '@/lib/time/timezone';
import type { LocalPrayerTime } from '@/lib/travel/calculateLocalTimes';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  title: string;
  /** A time on another date is marked +1 or -1. */
  date: IsoDate;
  prayerTimes: LocalPrayerTime[];
  next: LocalPrayerTime | undefined;
  timezone: string;
}

interface RowProps {
  prayerTime: LocalPrayerTime;
  isNext: boolean;
  dayOffset: number;
}

export function LocalTimeList({ title, date, prayerTimes, next, timezone }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View>
      <GroupTitle title={title} />
      {/* The background shows through the gaps as dividers. */}
      <Surface style={[styles.card, { backgroundColor: palette.divider }]}>
        {prayerTimes.map((prayerTime) => (
          <LocalTimeRow
            key={prayerTime.prayer}
            prayerTime={prayerTime}
            isNext={prayerTime === next}
            dayOffset={calculateDayOffset(date, prayerTime.time, timezone)}
          />
        ))}
      </Surface>
    </View>
  );
}

function LocalTimeRow({ prayerTime, isNext, dayOffset }: RowProps): ReactNode {
  const { prayer, date, time } = prayerTime;
  const palette = usePalette();
  const { t, formatSignedNumber, formatTimeOfDay } = useLocalizer();
  const fastingLabel = findFastingLabel(useHijriCalendar(), date, prayer);
  const color = isNext ? 'onGreen' : 'text';
  const label = joinLabel([
    t(`prayers.${prayer}`),
    formatTimeOfDay(time),
    dayOffset !== 0 && t(dayOffset > 0 ? 'today.onNextDay' : 'today.onPreviousDay'),
    fastingLabel && t(`fasting.${fastingLabel}`),
    isNext && t(prayer === 'sunrise' ? 'today.fajrEnds' : 'today.nextPrayer'),
  ]);

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      style={[styles.row, { backgroundColor: isNext ? palette.highlight : palette.surface }]}
    >
      <AppText variant="name" color={color}>
        {t(`prayers.${prayer}`)}
      </AppText>
      <View style={styles.time}>
        {fastingLabel && <Badge tone="gold" label={t(`fasting.${fastingLabel}`)} />}
        <AppText variant="time" color={color}>
          {formatTimeOfDay(time)}
        </AppText>
        {dayOffset !== 0 && (
          <AppText variant="badge" color={color}>
            {formatSignedNumber(dayOffset)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 1, padding: 0, overflow: 'hidden' },
  // With a large system font the time wraps below the name.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    maxWidth: '100%',
  },
});
