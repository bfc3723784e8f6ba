import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { useTapGuard } from '@/components/tapGuard';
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
  const [monthListHeight, setMonthListHeight] = useState(0);
  const datesHeightRef = useRef(0);
  useTapGuard(isChoosingMonth);

  function toggleMonthList(): void {
    // The list takes the height of the dates that it replaces, so the sheet does not move.
    setMonthListHeight(Math.min(datesHeightRef.current, windowHeight));
    setIsChoosingMonth(!isChoosingMonth);
  }

  function selectDate(date: IsoDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <BottomSheet title={t('today.chooseDate')} onClose={onClose}>
      <MonthStepper selection={selection} onPressTitle={toggleMonthList} />
      {isChoosingMonth ? (
        <View style={[styles.content, { minHeight: monthListHeight }]}>
          <MonthAndYearChoice selection={selection} onDone={() => setIsChoosingMonth(false)} />
        </View>
      ) : (
        <View
          style={styles.content}
          onLayout={({ nativeEvent }) => {
            datesHeightRef.current = nativeEvent.layout.height;
          }}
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
