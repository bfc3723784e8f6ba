import type { ReactNode } from 'react';

import { Caption } from '@/components/Caption';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { isOutsideTimetable } from '@/lib/prayer/getDayTimes';

interface Props {
  dayTimes: DayTimes;
}

/** Says where the times come from on a date that the mosque's timetable lacks. */
export function TimeSourceCaption({ dayTimes }: Props): ReactNode {
  const { config } = useRuntime();
  const { t } = useLocalizer();
  const isRepeated = dayTimes.source === 'repeated';
  if (!isRepeated && !isOutsideTimetable(config, dayTimes)) return null;
  return (
    <Caption
      text={
        isRepeated
          ? t('today.repeatedTimes', { year: dayTimes.repeatedYear })
          : t('today.calculatedTimes')
      }
    />
  );
}
