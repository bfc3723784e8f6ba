import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GroupTitle } from '@/components/GroupTitle';
import { LinkItem } from '@/components/LinkItem';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useLocalizer } from '@/i18n/localizerContext';
import { type HolidayKey, HOLIDAYS_PER_YEAR, listHolidays } from '@/lib/hijri/holidays';
import { addDays, type DateRange, type IsoDate } from '@/lib/time/isoDate';

interface Props {
  range: DateRange;
  onSelect: (date: IsoDate) => void;
}

export function HolidayShortcuts({ range, onSelect }: Props): ReactNode {
  const { t, formatDate } = useLocalizer();
  const holidays = listHolidays(useHijriCalendar(), range).slice(0, HOLIDAYS_PER_YEAR);

  function formatSubtitle(holiday: HolidayKey, date: IsoDate): string {
    const dateText = formatDate(date, 'longDate');
    if (holiday !== 'laylatAlQadr') return dateText;
    const eveText = formatDate(addDays(date, -1), 'shortDate');
    return `${dateText}\n${t('month.laylatAlQadrStart', { date: eveText })}`;
  }

  return (
    <View>
      <GroupTitle title={t('month.upcomingHolidays')} />
      {holidays.map(({ holiday, date }) => (
        <LinkItem
          key={date}
          icon="moon-outline"
          label={t(`holidays.${holiday}.name`)}
          subtitle={formatSubtitle(holiday, date)}
          onPress={() => onSelect(date)}
        />
      ))}
    </View>
  );
}
