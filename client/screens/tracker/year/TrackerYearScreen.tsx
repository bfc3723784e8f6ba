import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { PinnedNotice } from '@/components/PinnedNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { useLocalizer } from '@/i18n/localizerContext';
import type { DateRange, IsoDate } from '@/lib/time/isoDate';
import { listYearMonths } from '@/lib/tracker/listYearMonths';
import { RETENTION_DAYS } from '@/lib/tracker/prayerLogs';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { ExcusedRangeSheet } from './ExcusedRangeSheet';
import { YearMonthCard } from './YearMonthCard';

interface Props {
  route: { params?: { selectsRange: boolean } };
}

function findEnclosingRange(dates: IsoDate[]): DateRange | null {
  const [first, last = first] = [...dates].sort();
  return first && last ? { first, last } : null;
}

export function TrackerYearScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const today = useToday();
  const data = useStore(useRuntime().stores.prayerLogs, (state) => state.data);
  // The ends of the range that are selected so far, or null while a tap opens a day.
  const [rangeEnds, setRangeEnds] = useState<IsoDate[] | null>(
    route.params?.selectsRange ? [] : null,
  );
  const selectedRange = findEnclosingRange(rangeEnds ?? []);
  const endSelection = (): void => setRangeEnds(null);

  function selectDate(date: IsoDate): void {
    if (rangeEnds) setRangeEnds([...rangeEnds, date]);
    else navigation.navigate('TrackerDay', { date });
  }

  const selectionNotice = rangeEnds && {
    title: t(rangeEnds.length === 0 ? 'tracker.range.selectFirst' : 'tracker.range.selectLast'),
    message: t('tracker.range.title'),
    onDismiss: endSelection,
  };

  return (
    <ScreenFrame
      title={t('tracker.year.title')}
      subtitle={t('tracker.lastDays', { days: RETENTION_DAYS })}
      onBack={navigation.goBack}
    >
      <FlatList
        data={listYearMonths(data, today)}
        keyExtractor={({ first }) => first}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.introduction}>
            <AppText variant="caption" color="secondaryText" isCentered>
              {t('tracker.year.legend')}
            </AppText>
            <TextButton
              icon="flower-outline"
              label={t('tracker.range.title')}
              appearance="secondary"
              onPress={() => setRangeEnds([])}
            />
          </View>
        }
        renderItem={({ item }) => (
          <YearMonthCard
            month={item}
            today={today}
            selectedRange={selectedRange}
            onSelect={selectDate}
          />
        )}
      />
      <PinnedNotice notice={selectionNotice} />
      {selectedRange && rangeEnds && rangeEnds.length > 1 && (
        <ExcusedRangeSheet range={selectedRange} onClose={endSelection} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.md },
  introduction: { gap: SPACING.sm },
});
