import { type ReactNode, useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { useLocalizer } from '@/i18n/localizerContext';
import { getBrowsableRange } from '@/lib/time/getBrowsableRange';
import { getMonthRange, type IsoDate } from '@/lib/time/isoDate';

import { HolidayShortcuts } from './HolidayShortcuts';
import { MonthAndYearChoice } from './MonthAndYearChoice';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './MonthStepper';

interface Props {
  selectedDate: IsoDate;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
  onClose: () => void;
}

export function DatePickerSheet({ selectedDate, today, onSelect, onClose }: Props): ReactNode {
  const { t } = useLocalizer();
  const [month, setMonth] = useState(() => getMonthRange(selectedDate));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const browsableRange = getBrowsableRange(today);
  const monthSelection = { month, browsableRange, onChange: setMonth };

  function selectDate(date: IsoDate): void {
    onSelect(date);
    onClose();
  }

  return (
    <BottomSheet title={t('today.chooseDate')} onClose={onClose}>
      <MonthStepper {...monthSelection} onPressTitle={() => setIsChoosingMonth(!isChoosingMonth)} />
      {isChoosingMonth ? (
        <MonthAndYearChoice {...monthSelection} onDone={() => setIsChoosingMonth(false)} />
      ) : (
        <>
          <MonthGrid
            month={month}
            selectedDate={selectedDate}
            today={today}
            onSelect={selectDate}
          />
          <HolidayShortcuts
            range={{ first: today, last: browsableRange.last }}
            onSelect={selectDate}
          />
        </>
      )}
    </BottomSheet>
  );
}
