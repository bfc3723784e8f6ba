import { type ReactNode, useDeferredValue, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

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
  // The holidays render while the sheet fades in, so they do not delay its first frame.
  const hasRenderedOnce = useDeferredValue(true, false);
  useTapGuard(isChoosingMonth);

  function selectDate(date: IsoDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <BottomSheet title={t('today.chooseDate')} onClose={onClose}>
      {/* The sheet has its full height with any content, so its controls never move. */}
      <View style={{ minHeight: windowHeight, gap: SPACING.md }}>
        <MonthStepper
          selection={selection}
          onPressTitle={() => setIsChoosingMonth(!isChoosingMonth)}
        />
        {isChoosingMonth ? (
          <MonthAndYearChoice selection={selection} onDone={() => setIsChoosingMonth(false)} />
        ) : (
          <>
            <MonthGrid
              month={selection.month}
              selectedDate={selectedDate}
              today={today}
              onSelect={selectDate}
            />
            {hasRenderedOnce && (
              <HolidayShortcuts
                range={{ first: today, last: selection.browsableRange.last }}
                onSelect={selectDate}
              />
            )}
          </>
        )}
      </View>
    </BottomSheet>
  );
}
