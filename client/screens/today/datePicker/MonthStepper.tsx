import type { ReactNode } from 'react';

import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { joinRange } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { calculateHijriDate } from '@/lib/hijri/hijriCalendar';
import { type DateRange, getMonthRange, isInRange, type IsoDate } from '@/lib/time/isoDate';
import { DateStepper, type StepperControl } from '@/screens/today/DateStepper';

export interface MonthSelectionProps {
  month: DateRange;
  browsableRange: DateRange;
  onChange: (month: DateRange) => void;
}

interface Props extends MonthSelectionProps {
  onPressTitle: () => void;
}

export function MonthStepper({ month, browsableRange, onChange, onPressTitle }: Props): ReactNode {
  const { t, formatDate, formatHijriDate } = useLocalizer();
  const calendar = useHijriCalendar();

  function createStep(label: string, monthOffset: number): StepperControl {
    const targetMonth = getMonthRange(month.first, monthOffset);
    return {
      label,
      onPress: isInRange(targetMonth.first, browsableRange)
        ? () => onChange(targetMonth)
        : undefined,
    };
  }

  function formatHijriMonthOf(date: IsoDate): string {
    return formatHijriDate(calculateHijriDate(calendar, date), 'monthAndYear');
  }

  return (
    <DateStepper
      title={formatDate(month.first, 'monthAndYear')}
      subtitle={joinRange(formatHijriMonthOf(month.first), formatHijriMonthOf(month.last))}
      previous={createStep(t('month.previous'), -1)}
      next={createStep(t('month.next'), 1)}
      picker={{ label: t('month.choose'), onPress: onPressTitle }}
    />
  );
}
