import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { CalendarGrid, calendarStyles } from '@/components/CalendarGrid';
import { GroupTitle } from '@/components/GroupTitle';
import { TapTarget } from '@/components/TapTarget';
import { useLocalizer } from '@/i18n/localizerContext';
import { capitalizeFirstLetter } from '@/lib/text';
import {
  type DateRange,
  getWeekdayIndex,
  type IsoDate,
  listDates,
  parseIsoDate,
} from '@/lib/time/isoDate';
import { splitRangeByMonth } from '@/lib/time/splitRangeByMonth';
import { usePalette } from '@/theme/usePalette';

interface Props {
  range: DateRange;
  selectedDate: IsoDate | null;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

export function ResumeDateSheet({ range, selectedDate, onSelect, onClose }: Props): ReactNode {
  const palette = usePalette();
  const { t, formatDate, formatDigits } = useLocalizer();

  function renderCell(date: IsoDate): ReactNode {
    const isSelected = date === selectedDate;
    return (
      <TapTarget
        role="radio"
        aria-label={formatDate(date, 'longDate')}
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        style={[calendarStyles.cell, isSelected && { backgroundColor: palette.highlight }]}
      >
        <AppText variant="cellStrong" color={isSelected ? 'onGreen' : 'text'}>
          {formatDigits(parseIsoDate(date).day)}
        </AppText>
      </TapTarget>
    );
  }

  return (
    <BottomSheet title={t('reminders.pause.chooseDate')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('reminders.pause.chooseDate')}>
        {splitRangeByMonth(range).map((month) => (
          <View key={month.first}>
            <GroupTitle title={capitalizeFirstLetter(formatDate(month.first, 'monthAndYear'))} />
            <CalendarGrid
              firstWeekdayIndex={getWeekdayIndex(month.first)}
              cells={listDates(month).map(renderCell)}
            />
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}
