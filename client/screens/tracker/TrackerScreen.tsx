import type { ReactNode } from 'react';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { Caption } from '@/components/Caption';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useMosqueTimeCaption } from '@/hooks/useMosqueTimeCaption';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useLocalizer } from '@/i18n/localizerContext';

import { DayEditor } from './DayEditor';
import { OvernightPrayers } from './OvernightPrayers';
import { TrackerSummary } from './TrackerSummary';

export function TrackerScreen(): ReactNode {
  const { t, formatDate } = useLocalizer();
  const period = usePrayerPeriod();
  const mosqueTimeCaption = useMosqueTimeCaption();
  const { today } = period;
  return (
    <ScreenFrame title={t('tracker.title')} subtitle={formatDate(today, 'shortDate')}>
      <ScrollContent>
        <Caption text={mosqueTimeCaption} />
        <OvernightPrayers period={period} />
        <DayEditor date={today} period={period} />
        <AfterFirstFrame>
          <TrackerSummary period={period} />
        </AfterFirstFrame>
      </ScrollContent>
    </ScreenFrame>
  );
}
