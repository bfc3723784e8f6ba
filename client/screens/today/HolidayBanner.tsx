import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useLocalizer } from '@/i18n/localizerContext';
import { findHoliday, isLaylatAlQadrEve } from '@/lib/hijri/holidays';
import type { HijriDate } from '@/lib/hijri/ummAlQura';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  hijriDate: HijriDate;
}

export function HolidayBanner({ hijriDate }: Props): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();
  const holiday = findHoliday(hijriDate);
  if (!holiday && !isLaylatAlQadrEve(hijriDate)) return null;

  return (
    <View style={[styles.banner, { backgroundColor: palette.gold }]}>
      <Icon name="moon" color="onGold" size={16} />
      <AppText variant="section" color="onGold" isCentered>
        {t(holiday ? `holidays.${holiday}.greeting` : 'today.laylatAlQadrTonight')}
      </AppText>
      {holiday && (
        <AppText variant="caption" color="onGold" isCentered>
          {t(`holidays.${holiday}.name`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
  },
});
