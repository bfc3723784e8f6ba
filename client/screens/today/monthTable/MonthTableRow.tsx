import type { ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TapTarget } from '@/components/TapTarget';
import type { Localizer } from '@/i18n/createLocalizer';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import type { StartColumn } from '@/i18n/month/listStartColumns';
import type { MonthRow, StartCell } from '@/i18n/month/MonthRow';
import type { IsoDate } from '@/lib/time/isoDate';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { columnStyles } from './columnStyles';

interface Props {
  row: MonthRow;
  columns: StartColumn[];
  isToday: boolean;
  onSelect: (date: IsoDate) => void;
  onLayout: ((event: LayoutChangeEvent) => void) | undefined;
}

function formatCellLabel({ t }: Localizer, prayerName: string, cell: StartCell): string {
  const { text, dayOffset, fastingLabel } = cell;
  const name = fastingLabel ? `${prayerName} (${t(`fasting.${fastingLabel}`)})` : prayerName;
  if (dayOffset === 0) return `${name} ${text}`;
  return `${name} ${text} ${t(dayOffset > 0 ? 'today.onNextDay' : 'today.onPreviousDay')}`;
}

export function MonthTableRow({ row, columns, isToday, onSelect, onLayout }: Props): ReactNode {
  const { starts, holidayText, jumaTimes, sourceNote } = row;
  const palette = usePalette();
  const localizer = useLocalizer();
  const jumaText = jumaTimes && localizer.t('today.congregationAt.juma', { times: jumaTimes });
  const textColor = isToday ? 'onGreen' : 'text';
  const accentColor = isToday ? 'onGreen' : 'green';

  return (
    <TapTarget
      role="button"
      aria-label={joinLabel([
        row.accessibilityLabel,
        ...columns.map(({ prayer, name }) => formatCellLabel(localizer, name, starts[prayer])),
        jumaText,
        sourceNote?.text,
      ])}
      onPress={() => onSelect(row.day.date)}
      onLayout={onLayout}
      style={[
        styles.row,
        { borderColor: palette.divider },
        jumaText !== null && { backgroundColor: palette.greenTint },
        holidayText !== null && { backgroundColor: palette.goldTint, borderColor: palette.gold },
        isToday && { backgroundColor: palette.highlight },
      ]}
    >
      <View style={styles.cells}>
        <View style={columnStyles.date}>
          <AppText variant="cellStrong" color={textColor}>
            {row.gregorianDay}{' '}
            <AppText variant="cellCaption" color={textColor}>
              {row.weekday}
            </AppText>
          </AppText>
          <AppText variant="cellCaption" color={accentColor}>
            {sourceNote ? `${row.hijriDay} ${sourceNote.mark}` : row.hijriDay}
          </AppText>
        </View>
        {columns.map(({ prayer }) => {
          const { text, dayOffset, fastingLabel } = starts[prayer];
          return (
            <AppText
              key={prayer}
              variant={fastingLabel ? 'cellStrong' : 'cell'}
              color={textColor}
              isCentered
              style={columnStyles[prayer]}
            >
              {dayOffset === 0 ? text : `${text}\n${localizer.formatSignedNumber(dayOffset)}`}
            </AppText>
          );
        })}
      </View>
      {jumaText !== null && (
        <AppText variant="cellStrong" color={accentColor} isCentered style={styles.remark}>
          {jumaText}
        </AppText>
      )}
      {holidayText !== null && (
        <AppText variant="cellStrong" color={textColor} isCentered style={styles.remark}>
          {holidayText}
        </AppText>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingVertical: 2, borderBottomWidth: 1 },
  cells: { flexDirection: 'row', alignItems: 'center' },
  remark: { paddingHorizontal: SPACING.xs, paddingBottom: 2 },
});
