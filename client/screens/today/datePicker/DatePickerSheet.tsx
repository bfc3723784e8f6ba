import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { useLocalizer } from '@/i18n/localizerContext';
import type { IsoDate } from '@/lib/time/isoDate';
import { SPACING } from '@/theme/metrics';

import { HolidayShortcuts } from './HolidayShortcuts';
import { MonthAndYearChoice } from './MonthAndYearChoice';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';
import { useMonthSelection } from './useMonthSelection';

interface Props {
  selectedDate: IsoDate;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

export function DatePickerSheet({ selectedDate, today, onSelect, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const windowHeight = useWindowDimensions().height;
  const selection = useMonthSelection('gregorian', selectedDate, today);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  // The month list takes the height of the dates that it replaces, so the sheet does not move.
  const [datesHeight, setDatesHeight] = useState(0);

  function selectDate(date: IsoDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <BottomSheet title={t('today.chooseDate')} onClose={onClose}>
      <MonthStepper
        selection={selection}
        onPressTitle={() => setIsChoosingMonth(!isChoosingMonth)}
      />
      {isChoosingMonth ? (
        <View style={[styles.content, { minHeight: Math.min(datesHeight, windowHeight) }]}>
          <MonthAndYearChoice selection={selection} onDone={() => setIsChoosingMonth(false)} />
        </View>
      ) : (
        <View
          style={styles.content}
          onLayout={({ nativeEvent }) => setDatesHeight(nativeEvent.layout.height)}
        >
          <MonthGrid
            month={selection.month}
            selectedDate={selectedDate}
            today={today}
            onSelect={selectDate}
          />
          <HolidayShortcuts
            range={{ first: today, last: selection.browsableRange.last }}
            onSelect={selectDate}
          />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
