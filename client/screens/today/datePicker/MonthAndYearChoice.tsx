import type { ReactNode } from 'react';

import { ChoicePills } from '@/components/ChoicePills';
import { useLocalizer } from '@/i18n/localizerContext';
import { createRange } from '@/lib/collections';
import { formatIsoDate, getMonthRange, parseIsoDate } from '@/lib/time/isoDate';

import type { MonthSelectionProps } from './MonthStepper';

const MONTH_NUMBERS = createRange(12).map((index) => index + 1);

interface Props extends MonthSelectionProps {
  /** Called after a month is chosen; choosing a year leaves the choice open. */
  onDone: () => void;
}

export function MonthAndYearChoice({ month, browsableRange, onChange, onDone }: Props): ReactNode {
  const { t, formatDigits } = useLocalizer();
  const monthNames = t('calendar.months', { returnObjects: true });
  const selected = parseIsoDate(month.first);
  const firstYear = parseIsoDate(browsableRange.first).year;
  const yearCount = parseIsoDate(browsableRange.last).year - firstYear + 1;

  function selectMonth(monthNumber: number): void {
    onChange(getMonthRange(formatIsoDate({ ...selected, month: monthNumber })));
    onDone();
  }

  return (
    <>
      <ChoicePills
        label={t('month.year')}
        values={createRange(yearCount).map((index) => firstYear + index)}
        selectedValue={selected.year}
        columnCount={3}
        formatValue={formatDigits}
        onSelect={(year) => onChange(getMonthRange(formatIsoDate({ ...selected, year })))}
      />
      <ChoicePills
        label={t('month.month')}
        values={MONTH_NUMBERS}
        selectedValue={selected.month}
        columnCount={3}
        formatValue={(monthNumber) => monthNames[monthNumber - 1] ?? ''}
        onSelect={selectMonth}
      />
    </>
  );
}
