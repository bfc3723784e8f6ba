import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { PinnedNotice } from '@/components/PinnedNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useReminderNotice } from '@/hooks/useReminderNotice';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { calculateHijriDate } from '@/lib/hijri/hijriCalendar';
import { getDayTimes } from '@/lib/prayer/getDayTimes';

import { AwayLine } from './AwayLine';
import { DatePickerSheet } from './datePicker/DatePickerSheet';
import { DateStepper } from './DateStepper';
import { DaySwipeArea } from './DaySwipeArea';
import { HolidayBanner } from './HolidayBanner';
import { NextEventLine } from './NextEventLine';
import { NextPrayerCard } from './NextPrayerCard';
import { OtherDayCard } from './OtherDayCard';
import { PrayerTimeList } from './PrayerTimeList';
import { TimeCaveats } from './TimeCaveats';
import { type DateSelection, useViewedDate } from './useViewedDate';

interface Props {
  route: { params?: DateSelection };
}

export function TodayScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const { config } = useRuntime();
  const { t, formatDate, formatHijriDate, isolateText } = useLocalizer();
  const period = usePrayerPeriod();
  const reminderNotice = useReminderNotice();
  const { date, showDate, showPreviousDay, showNextDay } = useViewedDate(
    route.params,
    period.today,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hijriDate = calculateHijriDate(useHijriCalendar(), date);
  const dayTimes = getDayTimes(config, date);

  return (
    <ScreenFrame
      title={isolateText(config.name)}
      subtitle={isolateText(config.city)}
      headerAction={
        <IconButton
          icon="calendar-number-outline"
          label={t('month.title')}
          appearance="header"
          onPress={() => navigation.navigate('MonthTable', { date })}
        />
      }
    >
      <ScrollContent gap={0}>
        <AwayLine />
        <DaySwipeArea onPrevious={showPreviousDay} onNext={showNextDay}>
          {date === period.today ? (
            <NextPrayerCard period={period} />
          ) : (
            <OtherDayCard
              date={date}
              today={period.today}
              onShowToday={() => showDate(period.today)}
            />
          )}
          <DateStepper
            title={formatHijriDate(hijriDate)}
            subtitle={formatDate(date, 'longDate')}
            previous={{ label: t('today.previousDay'), onPress: showPreviousDay }}
            next={{ label: t('today.nextDay'), onPress: showNextDay }}
            picker={{ label: t('today.chooseDate'), onPress: () => setIsPickerOpen(true) }}
          />
          <HolidayBanner hijriDate={hijriDate} />
          <TimeCaveats dayTimes={dayTimes} />
          <PrayerTimeList dayTimes={dayTimes} period={period} />
        </DaySwipeArea>
        <NextEventLine date={date} />
      </ScrollContent>
      <PinnedNotice notice={reminderNotice} />
      {isPickerOpen && (
        <DatePickerSheet
          selectedDate={date}
          today={period.today}
          onSelect={showDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
