import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TapTarget } from '@/components/TapTarget';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useLocalizer } from '@/i18n/localizerContext';
import { describeCalendarDay } from '@/i18n/month/describeCalendarDay';
import { createRange } from '@/lib/collections';
import type { HijriCalendar } from '@/lib/hijri/hijriCalendar';
import { DAYS_PER_WEEK } from '@/lib/time/durations';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getWeekdayIndex,
  isInRange,
  type IsoDate,
} from '@/lib/time/isoDate';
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
  const firstMonday = addDays(month.first, -getWeekdayIndex(month.first));
  const weekCount = Math.floor(countDaysBetween(firstMonday, month.last) / DAYS_PER_WEEK) + 1;
  return (
    <View role="radiogroup" aria-label={t('today.chooseDate')}>
      <View aria-hidden style={styles.weekdays}>
        {t('calendar.shortWeekdays', { returnObjects: true }).map((weekday) => (
          <AppText
            key={weekday}
            variant="cellCaption"
            color="secondaryText"
            isCentered
            style={styles.column}
          >
            {weekday}
          </AppText>
        ))}
      </View>
      {createRange(weekCount).map((weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {createRange(DAYS_PER_WEEK).map((weekdayIndex) => {
            const date = addDays(firstMonday, weekIndex * DAYS_PER_WEEK + weekdayIndex);
            return (
              <View key={weekdayIndex} style={styles.column}>
                {isInRange(date, month) && (
                  <DateCell
                    calendar={calendar}
                    date={date}
                    isSelected={date === selectedDate}
                    isToday={date === today}
                    onSelect={onSelect}
                  />
                )}
              </View>
            );
          })}
        </View>
      ))}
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
        styles.cell,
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
  weekdays: { flexDirection: 'row' },
  week: { flexDirection: 'row', alignItems: 'center', minHeight: 46 },
  column: { flex: 1 },
  cell: {
    minWidth: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  holidayMark: {
    position: 'absolute',
    top: 3,
    end: 3,
    width: 6,
    height: 6,
    borderRadius: RADIUS.round,
  },
});
