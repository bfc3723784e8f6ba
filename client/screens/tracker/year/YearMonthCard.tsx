import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CalendarGrid, calendarStyles } from '@/components/CalendarGrid';
import { GroupTitle } from '@/components/GroupTitle';
import { Icon } from '@/components/Icon';
import { Surface } from '@/components/Surface';
import { TapTarget } from '@/components/TapTarget';
import { useLocalizer } from '@/i18n/localizerContext';
import { capitalizeFirstLetter } from '@/lib/text';
import {
  type DateRange,
  getWeekdayIndex,
  isInRange,
  type IsoDate,
  parseIsoDate,
} from '@/lib/time/isoDate';
import type { YearDay, YearMonth } from '@/lib/tracker/listYearMonths';
import { describeDay, formatDayCount } from '@/screens/tracker/dayTexts';
import { SPACING } from '@/theme/metrics';
import type { ColorToken } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

// Indexed by doneCount.
const COUNT_COLORS: ColorToken[] = [
  'background',
  'count1',
  'count2',
  'count3',
  'count4',
  'highlight',
];

interface Props {
  month: YearMonth;
  today: IsoDate;
  selectedRange: DateRange | null;
  onSelect: (date: IsoDate) => void;
}

export function YearMonthCard({ month, today, selectedRange, onSelect }: Props): ReactNode {
  const { formatDate } = useLocalizer();
  const cells = month.days.map((day) => (
    <DayCell
      key={day.date}
      day={day}
      isToday={day.date === today}
      isSelected={selectedRange !== null && isInRange(day.date, selectedRange)}
      onSelect={onSelect}
    />
  ));
  return (
    <View>
      <GroupTitle title={capitalizeFirstLetter(formatDate(month.first, 'monthAndYear'))} />
      <Surface style={styles.card}>
        <CalendarGrid firstWeekdayIndex={getWeekdayIndex(month.first)} cells={cells} />
      </Surface>
    </View>
  );
}

function getCellColors(
  { doneCount, isExcused, isTracked }: YearDay,
  isSelected: boolean,
): { background: ColorToken; text: ColorToken } {
  if (isSelected) return { background: 'gold', text: 'onGold' };
  if (isExcused) return { background: 'goldTint', text: 'text' };
  if (!isTracked) return { background: 'surface', text: 'secondaryText' };
  const background = COUNT_COLORS[doneCount] ?? 'highlight';
  return { background, text: background === 'highlight' ? 'onGreen' : 'text' };
}

interface DayCellProps extends Pick<Props, 'onSelect'> {
  day: YearDay;
  isToday: boolean;
  isSelected: boolean;
}

function DayCell({ day, isToday, isSelected, onSelect }: DayCellProps): ReactNode {
  const palette = usePalette();
  const { t, formatDate, formatDigits } = useLocalizer();
  const colors = getCellColors(day, isSelected);
  return (
    <TapTarget
      role="button"
      aria-label={describeDay(t, formatDate(day.date, 'longDate'), day)}
      onPress={() => onSelect(day.date)}
      style={[
        calendarStyles.cell,
        {
          backgroundColor: palette[colors.background],
          borderColor: isToday ? palette.text : palette.surface,
        },
      ]}
    >
      <AppText variant={day.isTracked ? 'cellStrong' : 'cell'} color={colors.text}>
        {formatDigits(parseIsoDate(day.date).day)}
      </AppText>
      {day.isExcused && <Icon name="flower-outline" color={colors.text} size={16} />}
      {!day.isExcused && day.isTracked && (
        <AppText variant="cellCaption" color={colors.text}>
          {formatDayCount(t, day)}
        </AppText>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the card extends into the gutter, so that each day is a full target.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: 312,
    paddingHorizontal: 2,
    paddingVertical: SPACING.sm,
  },
});
