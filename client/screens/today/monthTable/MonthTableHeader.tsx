import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLocalizer } from '@/i18n/localizerContext';
import type { StartColumn } from '@/i18n/month/listStartColumns';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { columnStyles } from './columnStyles';

interface Props {
  columns: StartColumn[];
  /** The header stays above every row, so it names the fast only if each row is in Ramadan. */
  isRamadan: boolean;
}

/** Hidden from screen readers, since the label of each row names its columns. */
export function MonthTableHeader({ columns, isRamadan }: Props): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();
  return (
    <View aria-hidden style={[styles.header, { borderColor: palette.outline }]}>
      <View style={[columnStyles.date, styles.heading]}>
        <AppText variant="cellCaption" color="secondaryText">
          {t('month.dayColumn')}
        </AppText>
        <AppText variant="cellCaption" color="green">
          {t('month.hijriColumn')}
        </AppText>
      </View>
      {columns.map(({ prayer, heading, fastingHeading }) => (
        <View key={prayer} style={[columnStyles[prayer], styles.heading]}>
          {isRamadan && fastingHeading !== null && (
            <View style={[styles.fastingHeading, { backgroundColor: palette.gold }]}>
              <AppText variant="cellCaption" color="onGold" isCentered>
                {fastingHeading}
              </AppText>
            </View>
          )}
          <AppText variant="cellCaption" color="secondaryText" isCentered>
            {heading}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingVertical: SPACING.xs, borderBottomWidth: 1 },
  heading: { justifyContent: 'flex-end' },
  fastingHeading: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: 52,
    borderRadius: RADIUS.box,
  },
});
