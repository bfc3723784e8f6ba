import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { isOutsideTimetable } from '@/lib/prayer/getDayTimes';

interface Props {
  dayTimes: DayTimes;
}

/** Says when the times are not from the mosque's timetable. */
export function TimeCaveats({ dayTimes }: Props): ReactNode {
  const { config } = useRuntime();
  const { t } = useLocalizer();
  if (!isOutsideTimetable(config, dayTimes)) return null;
  return (
    <AppText variant="caption" color="secondaryText" isCentered>
      {t('today.calculatedTimes')}
    </AppText>
  );
}
