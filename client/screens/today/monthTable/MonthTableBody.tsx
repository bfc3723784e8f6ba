import { type ComponentRef, Fragment, type ReactNode, useDeferredValue, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '@/components/AppText';
import { useLocalizer } from '@/i18n/localizerContext';
import type { StartColumn } from '@/i18n/month/listStartColumns';
import type { MonthRow } from '@/i18n/month/MonthRow';
import type { CalendarSystem } from '@/lib/hijri/calendarMonth';
import { capitalizeFirstLetter } from '@/lib/text';
import { type IsoDate, parseIsoDate } from '@/lib/time/isoDate';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { MonthTableRow } from './MonthTableRow';

// The least that the header, the controls, the column headings and the tab bar occupy.
const MIN_SURROUNDING_HEIGHT = 260;

interface Props {
  system: CalendarSystem;
  rows: MonthRow[];
  columns: StartColumn[];
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
  /** Shown below the rows. */
  children: ReactNode;
}

/** Opens scrolled to today. The rows below the first screenful render after the first frame. */
export function MonthTableBody({
  system,
  rows,
  columns,
  today,
  onSelect,
  children,
}: Props): ReactNode {
  const palette = usePalette();
  const { formatDate } = useLocalizer();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const todayIndex = rows.findIndex(({ day }) => day.date === today);
  const maxBodyHeight = useWindowDimensions().height - MIN_SURROUNDING_HEIGHT;
  const initialRowCount = Math.max(0, todayIndex) + Math.ceil(maxBodyHeight / MIN_TARGET_SIZE);
  const renderedRowCount = useDeferredValue(rows.length, initialRowCount);

  /** A Hijri month spans two Gregorian months, so a day number can occur twice. */
  function needsMonthHeading(date: IsoDate, rowIndex: number): boolean {
    return system === 'hijri' && (rowIndex === 0 || parseIsoDate(date).day === 1);
  }

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = Math.max(0, layout.y - MIN_TARGET_SIZE);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView ref={scrollViewRef}>
      {rows.slice(0, renderedRowCount).map((row, index) => (
        <Fragment key={row.day.date}>
          {needsMonthHeading(row.day.date, index) && (
            <View style={[styles.monthHeading, { backgroundColor: palette.mutedSurface }]}>
              <AppText role="heading" variant="cellStrong">
                {capitalizeFirstLetter(formatDate(row.day.date, 'monthAndYear'))}
              </AppText>
            </View>
          )}
          <MonthTableRow
            row={row}
            columns={columns}
            isToday={index === todayIndex}
            onSelect={onSelect}
            onLayout={index === todayIndex ? scrollToRow : undefined}
          />
        </Fragment>
      ))}
      {renderedRowCount >= rows.length && children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  monthHeading: { padding: SPACING.xs },
});
