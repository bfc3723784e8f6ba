import { type ComponentRef, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Surface } from '@/components/Surface';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { getDayTimes, isOutsideTimetable } from '@/lib/prayer/getDayTimes';
import { type DateRange, type IsoDate, listDates } from '@/lib/time/isoDate';
import { SPACING } from '@/theme/metrics';

import { MonthTableHeader, MonthTableRow } from './MonthTableRow';

const ROWS_ABOVE_TODAY = 2;

interface Props {
  month: DateRange;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function MonthTable({ month, today, onSelect }: Props): ReactNode {
  const { config } = useRuntime();
  const { t } = useLocalizer();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const days = listDates(month).map((date) => getDayTimes(config, date));

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, layout.y - ROWS_ABOVE_TODAY * layout.height),
      animated: false,
    });
  }

  return (
    <Surface style={styles.card}>
      <MonthTableHeader />
      <ScrollView ref={scrollViewRef}>
        {days.map((dayTimes) => (
          <MonthTableRow
            key={dayTimes.date}
            dayTimes={dayTimes}
            isToday={dayTimes.date === today}
            onSelect={onSelect}
            onLayout={dayTimes.date === today ? scrollToRow : undefined}
          />
        ))}
        {days.some((dayTimes) => isOutsideTimetable(config, dayTimes)) && (
          <AppText variant="caption" color="secondaryText" style={styles.legend}>
            {t('month.calculatedLegend')}
          </AppText>
        )}
      </ScrollView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: SPACING.xs },
  legend: { padding: SPACING.sm },
});
