import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { StatusMessage } from '@/components/StatusMessage';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import type { PrayerPeriod } from '@/lib/prayer/prayerPeriod';
import { addDays, type IsoDate, listDates } from '@/lib/time/isoDate';
import { calculateStatistics } from '@/lib/tracker/calculateStatistics';
import { findFirstLoggedDate, getRecentRange, HISTORY_DAYS } from '@/lib/tracker/prayerLogs';

import { HistoryRow } from './HistoryRow';
import { PrayerRates } from './PrayerRates';
import { StatisticTiles } from './StatisticTiles';

interface Props {
  period: PrayerPeriod;
}

export function TrackerSummary({ period }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalizer();
  const { data, isLoaded, error } = useStore(useRuntime().stores.prayerLogs);
  if (!isLoaded) {
    return error === null && <StatusMessage icon="spinner" title={t('tracker.loading')} />;
  }

  const statistics = calculateStatistics(data, period);
  const historyDates = listDates(getRecentRange(period.today, HISTORY_DAYS)).reverse();
  const openDay = (date: IsoDate): void => navigation.navigate('TrackerDay', { date });
  const firstLoggedDate = findFirstLoggedDate(data, period.today);

  return (
    <>
      {statistics ? (
        <>
          <StatisticTiles statistics={statistics} />
          <PrayerRates rates={statistics.rates} />
        </>
      ) : (
        <StatusMessage
          icon="checkmark-done-outline"
          title={t('tracker.emptyTitle')}
          message={t('tracker.emptyMessage')}
        >
          <TextButton
            label={t('tracker.logYesterday')}
            appearance="secondary"
            onPress={() => openDay(addDays(period.today, -1))}
          />
        </StatusMessage>
      )}
      <ListGroup>
        <LinkItem
          icon="calendar-number-outline"
          label={t('tracker.year.title')}
          subtitle={t('tracker.year.hint')}
          onPress={() => navigation.navigate('TrackerYear')}
        />
      </ListGroup>
      {firstLoggedDate && (
        <ListGroup title={t('tracker.history')}>
          {historyDates.map((date) => (
            <HistoryRow
              key={date}
              date={date}
              isToday={date === period.today}
              isTracked={date >= firstLoggedDate}
              onOpen={openDay}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
