import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { useLocalizer } from '@/i18n/localizerContext';
import { countDaysBetween, getWeekdayIndex, type IsoDate } from '@/lib/time/isoDate';

import { DayCard } from './DayCard';

interface Props {
  date: IsoDate;
  today: IsoDate;
  onShowToday: () => void;
}

function formatDayOffset(t: TFunction, dayOffset: number): string {
  if (dayOffset === 1) return t('common.tomorrow');
  if (dayOffset === -1) return t('common.yesterday');
  return t(dayOffset > 0 ? 'calendar.inDays' : 'calendar.daysAgo', { count: Math.abs(dayOffset) });
}

export function OtherDayCard({ date, today, onShowToday }: Props): ReactNode {
  const { t } = useLocalizer();
  return (
    <DayCard>
      <View>
        <AppText variant="caption" color="secondaryText">
          {t('today.otherDay')}
        </AppText>
        <AppText variant="headline">
          {t('calendar.weekdays', { returnObjects: true })[getWeekdayIndex(date)]}
        </AppText>
        <AppText variant="title" color="green">
          {formatDayOffset(t, countDaysBetween(today, date))}
        </AppText>
      </View>
      <TextButton
        icon="today-outline"
        label={t('common.today')}
        appearance="secondary"
        isCompact
        onPress={onShowToday}
      />
    </DayCard>
  );
}
