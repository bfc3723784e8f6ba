import type { ReactNode } from 'react';

import { useLocalizer } from '@/i18n/localizerContext';
import { formatMonthHeading } from '@/i18n/month/formatMonthHeading';
import { getMonthId } from '@/lib/hijri/calendarMonth';
import { addDays, isInRange, type IsoDate } from '@/lib/time/isoDate';
import { DateStepper, type StepperControl } from '@/screens/today/DateStepper';

import type { MonthSelection } from './useMonthSelection';

interface Props {
  selection: MonthSelection;
  onPressTitle: () => void;
}

export function MonthStepper({ selection, onPressTitle }: Props): ReactNode {
  const { calendar, month, browsableRange, selectMonth } = selection;
  const localizer = useLocalizer();
  const { t } = localizer;

  function createStep(label: string, targetDate: IsoDate): StepperControl {
    return {
      label,
      onPress: isInRange(targetDate, browsableRange)
        ? () => selectMonth(getMonthId(calendar, month.system, targetDate))
        : undefined,
    };
  }

  return (
    <DateStepper
      {...formatMonthHeading(localizer, calendar, month)}
      previous={createStep(t('month.previous'), addDays(month.first, -1))}
      next={createStep(t('month.next'), addDays(month.last, 1))}
      picker={{ label: t('month.choose'), onPress: onPressTitle }}
    />
  );
}
