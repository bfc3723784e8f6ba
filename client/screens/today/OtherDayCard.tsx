import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { useLocalizer } from '@/i18n/localizerContext';
import { capitalizeFirstLetter } from '@/lib/text';
import { countDaysBetween, getWeekdayIndex, type IsoDate } from '@/lib/time/isoDate';

import { DayCard } from './DayCard';

interface Props {
  date: IsoDate;
  today: IsoDate;
  onShowToday: () => void;
}

export function OtherDayCard({ date, today, onShowToday }: Props): ReactNode {
  const { t, formatDayOffset } = useLocalizer();
  const weekday = t('calendar.weekdays', { returnObjects: true })[getWeekdayIndex(date)] ?? '';
  return (
    <DayCard>
      <View>
        <AppText variant="cell" color="secondaryText">
          {t('today.otherDay')}
        </AppText>
        <AppText variant="headline">{capitalizeFirstLetter(weekday)}</AppText>
        <AppText variant="title" color="green">
          {formatDayOffset(countDaysBetween(today, date))}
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
