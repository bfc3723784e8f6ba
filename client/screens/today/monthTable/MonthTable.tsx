import { type ComponentRef, Fragment, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Surface } from '@/components/Surface';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { listMonthNotes } from '@/i18n/month/listMonthNotes';
import { listMonthRows } from '@/i18n/month/listMonthRows';
import { listStartColumns } from '@/i18n/month/listStartColumns';
import { RAMADAN } from '@/lib/hijri/ummAlQura';
import { capitalizeFirstLetter } from '@/lib/text';
import { clampDate, type IsoDate, parseIsoDate } from '@/lib/time/isoDate';
import type { MonthSelection } from '@/screens/today/datePicker/useMonthSelection';
import { MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { MonthTableHeader } from './MonthTableHeader';
import { MonthTableRow } from './MonthTableRow';

interface Props {
  selection: MonthSelection;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
  onPrint: () => void;
}

export function MonthTable({ selection, today, onSelect, onPrint }: Props): ReactNode {
  const { calendar, month, browsableRange } = selection;
  const { config } = useRuntime();
  const palette = usePalette();
  const localizer = useLocalizer();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // A Hijri month can extend beyond browsableRange.
  const first = clampDate(month.first, browsableRange);
  const last = clampDate(month.last, browsableRange);
  const rows = listMonthRows(localizer, config, calendar, { first, last });
  const columns = listStartColumns(localizer, rows);

  /** A Hijri month spans two Gregorian months, so a day number can occur twice. */
  function needsMonthHeading(date: IsoDate): boolean {
    return month.system === 'hijri' && (date === first || parseIsoDate(date).day === 1);
  }

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const y = Math.max(0, layout.y - MIN_TARGET_SIZE);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <Surface style={styles.card}>
      <MonthTableHeader
        columns={columns}
        isRamadan={rows.every(({ hijriDate }) => hijriDate.month === RAMADAN)}
      />
      <ScrollView ref={scrollViewRef}>
        {rows.map((row) => (
          <Fragment key={row.day.date}>
            {needsMonthHeading(row.day.date) && (
              <AppText
                role="heading"
                variant="cellStrong"
                style={[styles.monthHeading, { backgroundColor: palette.mutedSurface }]}
              >
                {capitalizeFirstLetter(localizer.formatDate(row.day.date, 'monthAndYear'))}
              </AppText>
            )}
            <MonthTableRow
              row={row}
              columns={columns}
              isToday={row.day.date === today}
              onSelect={onSelect}
              onLayout={row.day.date === today ? scrollToRow : undefined}
            />
          </Fragment>
        ))}
        <View style={styles.footer}>
          {listMonthNotes(localizer, rows).map((note) => (
            <AppText key={note} variant="caption" color="secondaryText">
              {note}
            </AppText>
          ))}
          <TextButton
            icon="print-outline"
            label={localizer.t('month.page.print')}
            onPress={onPrint}
          />
        </View>
      </ScrollView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  monthHeading: { padding: SPACING.xs },
  footer: { gap: SPACING.sm, padding: SPACING.md },
});
