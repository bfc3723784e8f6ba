import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Caption } from '@/components/Caption';
import { StatusMessage } from '@/components/StatusMessage';
import { useRuntime } from '@/hooks/useRuntime';
import { createLocalizer } from '@/i18n/createLocalizer';
import { LocalizerContext, useLocalizer } from '@/i18n/localizerContext';
import type { Coordinates } from '@/lib/coordinates';
import { addDays } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';
import { calculateLocalTimes } from '@/lib/travel/calculateLocalTimes';

import { LocalTimeList } from './LocalTimeList';

interface Props {
  coordinates: Coordinates;
  /** The phone's timezone. */
  timezone: string;
  now: Date;
}

export function LocalTimesResult({ coordinates, timezone, now }: Props): ReactNode {
  const { config } = useRuntime();
  const { t, formatDate, joinCaption } = useLocalizer();
  const localTimes = calculateLocalTimes(config, { ...coordinates, timezone }, now);

  if (localTimes.status !== 'calculated') {
    return (
      <StatusMessage
        icon={localTimes.status === 'polar' ? 'sunny-outline' : 'time-outline'}
        title={t(`travel.${localTimes.status}.title`)}
        message={t(`travel.${localTimes.status}.message`)}
      />
    );
  }

  const { tonight, today, tomorrow, next } = localTimes;
  const date = getZonedDate(now, timezone);
  const nextDate = addDays(date, 1);
  const todayTitle = joinCaption([t('common.today'), formatDate(date, 'shortDate')]);
  const tomorrowTitle = joinCaption([t('common.tomorrow'), formatDate(nextDate, 'shortDate')]);
  const sections = [
    { title: t('travel.tonight'), date, prayerTimes: tonight },
    { title: todayTitle, date, prayerTimes: today },
    { title: tomorrowTitle, date: nextDate, prayerTimes: tomorrow },
  ].filter(({ prayerTimes }) => prayerTimes.length > 0);

  return (
    <TimezoneProvider timezone={timezone}>
      <Caption text={t('travel.calculated')} />
      {sections.map((section) => (
        <LocalTimeList key={section.title} {...section} next={next} timezone={timezone} />
      ))}
    </TimezoneProvider>
  );
}

/** Makes its children format times in timezone instead of the mosque's. */
function TimezoneProvider({
  timezone,
  children,
}: {
  timezone: string;
  children: ReactNode;
}): ReactNode {
  const { appName, stores } = useRuntime();
  const preferences = useStore(stores.preferences, ({ data }) => data);
  const localizer = createLocalizer({ ...preferences, timezone, appName });
  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}
