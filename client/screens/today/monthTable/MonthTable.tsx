import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Surface } from '@/components/Surface';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { listMonthNotes } from '@/i18n/month/listMonthNotes';
import { listMonthRows } from '@/i18n/month/listMonthRows';
import { listStartColumns } from '@/i18n/month/listStartColumns';
import { RAMADAN } from '@/lib/hijri/ummAlQura';
import { clampDate, type IsoDate } from '@/lib/time/isoDate';
import type { MonthSelection } from '@/screens/today/datePicker/useMonthSelection';
import { SPACING } from '@/theme/metrics';

import { MonthTableBody } from './MonthTableBody';
import { MonthTableHeader } from './MonthTableHeader';

interface Props {
  selection: MonthSelection;
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
  onPrint: () => void;
}

export function MonthTable({ selection, today, onSelect, onPrint }: Props): ReactNode {
  const { calendar, month, browsableRange } = selection;
  const { config } = useRuntime();
  const localizer = useLocalizer();
  // A Hijri month can extend beyond browsableRange.
  const first = clampDate(month.first, browsableRange);
  const last = clampDate(month.last, browsableRange);
  const rows = listMonthRows(localizer, config, calendar, { first, last });
  const columns = listStartColumns(localizer, rows);
  const isRamadan = rows.every(({ hijriDate }) => hijriDate.month === RAMADAN);

  return (
    <Surface style={styles.card}>
      <MonthTableHeader columns={columns} isRamadan={isRamadan} />
      <MonthTableBody
        system={month.system}
        rows={rows}
        columns={columns}
        today={today}
        onSelect={onSelect}
      >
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
      </MonthTableBody>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
  footer: { gap: SPACING.sm, padding: SPACING.md },
});
