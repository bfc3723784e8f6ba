import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/i18n/localizerContext';
import { RADIUS } from '@/theme/metrics';

import { AppText } from './AppText';

interface Props {
  /** The column of the first cell: 0 for Monday to 6 for Sunday. */
  firstWeekdayIndex: number;
  /** One for each of a run of consecutive dates. */
  cells: ReactNode[];
}

export function CalendarGrid({ firstWeekdayIndex, cells }: Props): ReactNode {
  const weekdays = useLocalizer().t('calendar.shortWeekdays', { returnObjects: true });
  const weekCount = Math.ceil((firstWeekdayIndex + cells.length) / weekdays.length);
  return (
    <View>
      <View aria-hidden style={styles.weekdays}>
        {weekdays.map((weekday) => (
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
      {Array.from({ length: weekCount }, (_, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {weekdays.map((weekday, weekdayIndex) => (
            <View key={weekday} style={styles.column}>
              {cells[weekIndex * weekdays.length + weekdayIndex - firstWeekdayIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export const calendarStyles = StyleSheet.create({
  // Seven cells of MIN_TARGET_SIZE would not fit a screen of 320 points.
  cell: {
    minWidth: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row' },
  week: { flexDirection: 'row', alignItems: 'center', minHeight: 46 },
  column: { flex: 1 },
});
