import { type ReactNode, useDeferredValue } from 'react';

import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useLocalizer } from '@/i18n/localizerContext';

import { DayEditor } from './DayEditor';
import { PrayerCheckbox } from './PrayerCheckbox';
import { TrackerSummary } from './TrackerSummary';

export function TrackerScreen(): ReactNode {
  const { t, formatDate } = useLocalizer();
  const period = usePrayerPeriod();
  const { today, previous } = period;
  // The summary starts off screen, so it renders after the ring and the rows.
  const isSummaryMounted = useDeferredValue(true, false);
  return (
    <ScreenFrame title={t('tracker.title')} subtitle={formatDate(today, 'shortDate')}>
      <ScrollContent>
        {previous.date < today && previous.prayer === 'isha' && (
          <PrayerCheckbox
            label={t('tracker.yesterdayIsha')}
            prayer="isha"
            date={previous.date}
            time={previous.time}
            hasStarted
          />
        )}
        <DayEditor date={today} period={period} />
        {isSummaryMounted && <TrackerSummary period={period} />}
      </ScrollContent>
    </ScreenFrame>
  );
}
