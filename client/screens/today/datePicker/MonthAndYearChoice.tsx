import type { ReactNode } from 'react';

import { ChoicePills } from '@/components/ChoicePills';
import { useLocalizer } from '@/i18n/localizerContext';
import { listMonthNames } from '@/i18n/month/listMonthNames';
import { createRange } from '@/lib/collections';
import { createCalendarMonth, getMonthId } from '@/lib/hijri/calendarMonth';

import type { MonthSelection } from './useMonthSelection';

interface Props {
  selection: MonthSelection;
  /** Called after a month is chosen; choosing a year leaves the choice open. */
  onDone: () => void;
}

export function MonthAndYearChoice({ selection, onDone }: Props): ReactNode {
  const { calendar, browsableRange, selectMonth } = selection;
  const { system, year, month } = selection.month;
  const localizer = useLocalizer();
  const monthNames = listMonthNames(localizer, system);
  const firstYear = getMonthId(calendar, system, browsableRange.first).year;
  const lastYear = getMonthId(calendar, system, browsableRange.last).year;

  function isBrowsableMonth(monthNumber: number): boolean {
    const { first, last } = createCalendarMonth(calendar, { system, year, month: monthNumber });
    return last >= browsableRange.first && first <= browsableRange.last;
  }

  function selectMonthNumber(monthNumber: number): void {
    selectMonth({ system, year, month: monthNumber });
    onDone();
  }

  return (
    <>
      <ChoicePills
        label={localizer.t('month.year')}
        values={createRange(lastYear - firstYear + 1).map((index) => firstYear + index)}
        selectedValue={year}
        columnCount={4}
        formatValue={localizer.formatDigits}
        onSelect={(selectedYear) => selectMonth({ system, year: selectedYear, month })}
      />
      <ChoicePills
        label={localizer.t('month.month')}
        values={monthNames.map((_, index) => index + 1).filter(isBrowsableMonth)}
        selectedValue={month}
        columnCount={system === 'hijri' ? 2 : 3}
        formatValue={(monthNumber) => monthNames[monthNumber - 1] ?? ''}
        onSelect={selectMonthNumber}
      />
    </>
  );
}
