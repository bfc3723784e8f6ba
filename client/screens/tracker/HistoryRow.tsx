import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { TapTarget } from '@/components/TapTarget';
import { useLocalizer } from '@/i18n/localizerContext';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { capitalizeFirstLetter } from '@/lib/text';
import type { IsoDate } from '@/lib/time/isoDate';
import { countDonePrayers } from '@/lib/tracker/prayerLogs';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { describeDay, formatDayCount } from './dayTexts';
import { usePrayerLog } from './usePrayerLog';

interface Props {
  date: IsoDate;
  isToday: boolean;
  isTracked: boolean;
  onOpen: (date: IsoDate) => void;
}

export function HistoryRow({ date, isToday, isTracked, onOpen }: Props): ReactNode {
  const palette = usePalette();
  const { t, formatDate } = useLocalizer();
  const log = usePrayerLog(date);
  const dateLabel = isToday
    ? t('common.today')
    : capitalizeFirstLetter(formatDate(date, 'shortDate'));
  const day = { date, doneCount: countDonePrayers(log), isExcused: log.isExcused, isTracked };
  const hasCount = day.doneCount > 0 || (isTracked && !log.isExcused);
  return (
    <TapTarget
      role="button"
      aria-label={describeDay(t, dateLabel, day)}
      onPress={() => onOpen(date)}
      style={styles.row}
    >
      <AppText color={isTracked ? 'text' : 'secondaryText'}>{dateLabel}</AppText>
      <View style={styles.result}>
        {log.isExcused && <Badge tone="green" label={t('tracker.excused')} />}
        {hasCount &&
          !log.isExcused &&
          OBLIGATORY_PRAYERS.map((prayer) => (
            <View
              key={prayer}
              style={[
                styles.dot,
                { backgroundColor: log.done[prayer] ? palette.green : palette.divider },
              ]}
            />
          ))}
        {hasCount && (
          <AppText
            variant="section"
            color={day.doneCount > 0 ? 'text' : 'secondaryText'}
            isCentered
            style={styles.count}
          >
            {formatDayCount(t, day)}
          </AppText>
        )}
        <Icon name="chevron-forward" color="secondaryText" size={16} />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  result: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  dot: { width: 9, height: 9, borderRadius: RADIUS.round },
  count: { minWidth: 32 },
});
