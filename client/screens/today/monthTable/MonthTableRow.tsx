import type { ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { TapTarget } from '@/components/TapTarget';
import { useRuntime } from '@/hooks/useRuntime';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { isOutsideTimetable } from '@/lib/prayer/getDayTimes';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { getWeekdayIndex, isFridayDate, type IsoDate } from '@/lib/time/isoDate';
import { useCalendarDay } from '@/screens/today/useCalendarDay';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function MonthTableHeader(): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();
  return (
    <View aria-hidden style={[styles.cells, styles.header, { borderColor: palette.divider }]}>
      <View style={styles.dateCell}>
        <AppText variant="cellCaption" color="secondaryText">
          {t('month.dayColumn')}
        </AppText>
        <AppText variant="cellCaption" color="green">
          {t('month.hijriColumn')}
        </AppText>
      </View>
      {PRAYER_KEYS.map((prayer) => (
        <AppText
          key={prayer}
          variant="cellCaption"
          color="secondaryText"
          isCentered
          style={styles.timeCell}
        >
          {t(prayer === 'sunrise' ? 'month.sunriseColumn' : `prayers.${prayer}`)}
        </AppText>
      ))}
    </View>
  );
}

interface Props {
  dayTimes: DayTimes;
  isToday: boolean;
  onSelect: (date: IsoDate) => void;
  onLayout: ((event: LayoutChangeEvent) => void) | undefined;
}

export function MonthTableRow({ dayTimes, isToday, onSelect, onLayout }: Props): ReactNode {
  const { date, times } = dayTimes;
  const { config } = useRuntime();
  const palette = usePalette();
  const { t, formatCompactTime } = useLocalizer();
  const { gregorianDay, hijriDay, holidayName, accessibilityLabel } = useCalendarDay(date);
  const weekday = t('calendar.shortWeekdays', { returnObjects: true })[getWeekdayIndex(date)];
  const cells = PRAYER_KEYS.map((prayer) => ({ prayer, time: formatCompactTime(times[prayer]) }));
  const textColor = isToday ? 'onGreen' : 'text';

  return (
    <TapTarget
      role="button"
      aria-label={joinLabel([
        accessibilityLabel,
        ...cells.map(({ prayer, time }) => `${t(`prayers.${prayer}`)} ${time}`),
      ])}
      onPress={() => onSelect(date)}
      onLayout={onLayout}
      style={[
        styles.row,
        isFridayDate(date) && { backgroundColor: palette.greenTint },
        holidayName !== null && { backgroundColor: palette.goldTint },
        isToday && { backgroundColor: palette.highlight },
      ]}
    >
      <View style={styles.cells}>
        <View style={styles.dateCell}>
          <AppText variant="cellStrong" color={textColor}>
            {gregorianDay}{' '}
            <AppText variant="cellCaption" color={textColor}>
              {weekday}
            </AppText>
          </AppText>
          <AppText variant="cellCaption" color={isToday ? 'onGreen' : 'green'}>
            {isOutsideTimetable(config, dayTimes) ? `${hijriDay} *` : hijriDay}
          </AppText>
        </View>
        {cells.map(({ prayer, time }) => (
          <AppText
            key={prayer}
            variant={isFridayDate(date) ? 'cellStrong' : 'cell'}
            color={textColor}
            isCentered
            style={styles.timeCell}
          >
            {time}
          </AppText>
        ))}
      </View>
      {holidayName !== null && (
        <View style={styles.holiday}>
          <Badge tone="gold" label={holidayName} />
        </View>
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs, borderBottomWidth: 1 },
  row: { justifyContent: 'center', borderRadius: RADIUS.tile },
  cells: { flexDirection: 'row', alignItems: 'center' },
  dateCell: { flex: 1.25, paddingStart: SPACING.xs },
  timeCell: { flex: 1 },
  holiday: { alignItems: 'flex-start', paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
