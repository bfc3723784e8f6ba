import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { TapTarget } from '@/components/TapTarget';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import type { IsoDate } from '@/lib/time/isoDate';
import { countDonePrayers } from '@/lib/tracker/prayerLogs';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { usePrayerLog } from './usePrayerLog';

interface Props {
  date: IsoDate;
  isToday: boolean;
  onOpen: (date: IsoDate) => void;
}

export function HistoryRow({ date, isToday, onOpen }: Props): ReactNode {
  const palette = usePalette();
  const { t, formatDate } = useLocalizer();
  const log = usePrayerLog(date);
  const dateLabel = isToday ? t('common.today') : formatDate(date, 'shortDate');
  const counts = { done: countDonePrayers(log), total: OBLIGATORY_PRAYERS.length };
  return (
    <TapTarget
      role="button"
      aria-label={joinLabel([
        dateLabel,
        t('tracker.progress', counts),
        log.isExcused && t('tracker.excused'),
      ])}
      onPress={() => onOpen(date)}
      style={styles.row}
    >
      <AppText>{dateLabel}</AppText>
      {log.isExcused && <Badge tone="green" label={t('tracker.excused')} />}
      <View style={styles.result}>
        {OBLIGATORY_PRAYERS.map((prayer) => (
          <View
            key={prayer}
            style={[
              styles.dot,
              { backgroundColor: log.done[prayer] ? palette.green : palette.divider },
            ]}
          />
        ))}
        <AppText
          variant="section"
          color={counts.done > 0 ? 'text' : 'secondaryText'}
          isCentered
          style={styles.count}
        >
          {t('tracker.count', counts)}
        </AppText>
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
