import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { IconButton } from '@/components/IconButton';
import { PinnedNotice } from '@/components/PinnedNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SwipeArea } from '@/components/SwipeArea';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { usePrayerPeriod } from '@/hooks/usePrayerPeriod';
import { useReminderNotice } from '@/hooks/useReminderNotice';
import { useRuntime } from '@/hooks/useRuntime';
import { useLayoutDirection, useLocalizer } from '@/i18n/localizerContext';
import { calculateHijriDate } from '@/lib/hijri/hijriCalendar';
import { listJumaTimes } from '@/lib/prayer/congregation';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import type { IsoDate } from '@/lib/time/isoDate';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';

import { AwayLine } from './AwayLine';
import { DatePickerSheet } from './datePicker/DatePickerSheet';
import { DateStepper } from './DateStepper';
import { NextEventBar, OtherEventList } from './DayProgramme';
import { HolidayBanner } from './HolidayBanner';
import { NextPrayerCard } from './NextPrayerCard';
import { OtherDayCard } from './OtherDayCard';
import { PrayerTimeList } from './PrayerTimeList';
import { ReminderStatusLine } from './ReminderStatusLine';
import { TimeSourceCaption } from './TimeSourceCaption';
import { useViewedDate } from './useViewedDate';

interface Props {
  route: { params?: { date?: IsoDate } };
}

export function TodayScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const { config } = useRuntime();
  const { t, formatDate, formatHijriDate, isolateText } = useLocalizer();
  const period = usePrayerPeriod();
  const reminderNotice = useReminderNotice();
  const { date, showDate, showPreviousDay, showNextDay } = useViewedDate(
    route.params?.date,
    period.today,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hijriDate = calculateHijriDate(useHijriCalendar(), date);
  const dayTimes = getDayTimes(config, date);
  const layoutDirection = useLayoutDirection();

  function handleSwipe(distance: number): void {
    const isTowardStart = layoutDirection === 'ltr' ? distance < 0 : distance > 0;
    if (isTowardStart) showNextDay?.();
    else showPreviousDay?.();
  }

  return (
    <ScreenFrame
      title={config.shortName}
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
      <ScrollView>
        <SwipeArea axis="x" onSwipe={handleSwipe} style={styles.content}>
          <AfterFirstFrame>
            <AwayLine />
          </AfterFirstFrame>
          {date === period.today ? (
            <NextPrayerCard period={period} jumaTimes={listJumaTimes(dayTimes)} />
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
          <HolidayBanner date={date} period={period} />
          <ReminderStatusLine today={period.today} />
          <TimeSourceCaption dayTimes={dayTimes} />
          <PrayerTimeList dayTimes={dayTimes} period={period} />
          <AfterFirstFrame>
            <OtherEventList date={date} />
          </AfterFirstFrame>
        </SwipeArea>
      </ScrollView>
      <AfterFirstFrame>
        <NextEventBar date={date} />
      </AfterFirstFrame>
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

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
});
