import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useLocalizer } from '@/i18n/localizerContext';
import { calculateHijriDate } from '@/lib/hijri/hijriCalendar';
import type { IsoDate } from '@/lib/time/isoDate';

import { DayEditor } from './DayEditor';

export function TrackerDayScreen({ route }: StaticScreenProps<{ date: IsoDate }>): ReactNode {
  const { date } = route.params;
  const navigation = useNavigation();
  const { formatDate, formatHijriDate } = useLocalizer();
  const period = usePrayerPeriod();
  const hijriDate = calculateHijriDate(useHijriCalendar(), date);
  return (
    <ScreenFrame
      title={formatDate(date, 'shortDate')}
      subtitle={formatHijriDate(hijriDate)}
      onBack={navigation.goBack}
    >
      <ScrollContent>
        <DayEditor date={date} period={period} />
      </ScrollContent>
    </ScreenFrame>
  );
}
