import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { InfoBanner } from '@/components/InfoBanner';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useBackgroundTimeout } from '@/hooks/useBackgroundTimeout';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useLocalizer } from '@/i18n/localizerContext';
import { calculateHijriDate } from '@/lib/hijri/hijriCalendar';
import { capitalizeFirstLetter } from '@/lib/text';
import { countDaysBetween, type IsoDate } from '@/lib/time/isoDate';

import { DayEditor } from './DayEditor';

export function TrackerDayScreen({ route }: StaticScreenProps<{ date: IsoDate }>): ReactNode {
  const { date } = route.params;
  const navigation = useNavigation();
  const { t, formatDate, formatDayOffset, formatHijriDate } = useLocalizer();
  const period = usePrayerPeriod();
  const hijriDate = calculateHijriDate(useHijriCalendar(), date);
  const [openedOn] = useState(period.today);

  // A member who returns later expects today, and would log a prayer under the wrong date.
  useBackgroundTimeout(() => navigation.dispatch(StackActions.popToTop()));
  useLayoutEffect(() => {
    if (period.today !== openedOn && navigation.isFocused()) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [navigation, openedOn, period.today]);

  return (
    <ScreenFrame
      title={capitalizeFirstLetter(formatDate(date, 'shortDate'))}
      subtitle={formatHijriDate(hijriDate)}
      onBack={navigation.goBack}
    >
      <ScrollContent>
        {date !== period.today && (
          <InfoBanner
            icon="calendar-outline"
            title={formatDayOffset(countDaysBetween(period.today, date))}
            caption={t('tracker.pastDay')}
          />
        )}
        <DayEditor date={date} period={period} />
      </ScrollContent>
    </ScreenFrame>
  );
}
