import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CalendarGrid, calendarStyles } from '@/components/CalendarGrid';
import { TapTarget } from '@/components/TapTarget';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useLocalizer } from '@/i18n/localizerContext';
import { describeCalendarDay } from '@/i18n/month/describeCalendarDay';
import type { HijriCalendar } from '@/lib/hijri/hijriCalendar';
import { type DateRange, getWeekdayIndex, type IsoDate, listDates } from '@/lib/time/isoDate';
import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  month: DateRange;
  selectedDate: IsoDate;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ month, selectedDate, today, onSelect }: Props): ReactNode {
  const { t } = useLocalizer();
  const calendar = useHijriCalendar();
  return (
    <View role="radiogroup" aria-label={t('today.chooseDate')}>
      <CalendarGrid
        firstWeekdayIndex={getWeekdayIndex(month.first)}
        cells={listDates(month).map((date) => (
          <DateCell
            key={date}
            calendar={calendar}
            date={date}
            isSelected={date === selectedDate}
            isToday={date === today}
            onSelect={onSelect}
          />
        ))}
      />
    </View>
  );
}

interface DateCellProps extends Pick<Props, 'onSelect'> {
  calendar: HijriCalendar;
  date: IsoDate;
  isSelected: boolean;
  isToday: boolean;
}

function DateCell({ calendar, date, isSelected, isToday, onSelect }: DateCellProps): ReactNode {
  const palette = usePalette();
  const { gregorianDay, hijriDay, holidayText, accessibilityLabel } = describeCalendarDay(
    useLocalizer(),
    calendar,
    date,
  );
  return (
    <TapTarget
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[
        calendarStyles.cell,
        holidayText !== null && { backgroundColor: palette.goldTint },
        isToday && { borderColor: palette.highlight },
        isSelected && { backgroundColor: palette.highlight },
      ]}
    >
      <AppText variant="cellStrong" color={isSelected ? 'onGreen' : 'text'}>
        {gregorianDay}
      </AppText>
      <AppText variant="cellCaption" color={isSelected ? 'onGreen' : 'green'}>
        {hijriDay}
      </AppText>
      {holidayText !== null && (
        <View style={[styles.holidayMark, { backgroundColor: palette.gold }]} />
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  holidayMark: {
    position: 'absolute',
    top: 3,
    end: 3,
    width: 6,
    height: 6,
    borderRadius: RADIUS.round,
  },
});
