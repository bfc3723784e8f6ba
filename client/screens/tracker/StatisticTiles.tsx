import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GroupTitle } from '@/components/GroupTitle';
import { IconTile } from '@/components/IconTile';
import { Surface } from '@/components/Surface';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import type { TrackerStatistics } from '@/lib/tracker/calculateStatistics';
import { RETENTION_DAYS } from '@/lib/tracker/prayerLogs';
import { RADIUS, SPACING } from '@/theme/metrics';

interface Props {
  statistics: TrackerStatistics;
}

export function StatisticTiles({ statistics }: Props): ReactNode {
  const { t, formatDecimal } = useLocalizer();
  const tiles = [
    {
      icon: 'leaf-outline',
      label: t('tracker.currentStreak'),
      value: t('tracker.days', { count: statistics.currentStreakDays }),
    },
    {
      icon: 'star-outline',
      label: t('tracker.longestStreak'),
      value: t('tracker.days', { count: statistics.longestStreakDays }),
    },
    {
      icon: 'checkmark-done-outline',
      label: t('tracker.completeDays'),
      value: formatDecimal(statistics.completeDayCount),
    },
    {
      icon: 'moon-outline',
      label: t('tracker.loggedPrayers'),
      value: formatDecimal(statistics.loggedPrayerCount),
    },
  ] as const;

  return (
    <View>
      <GroupTitle title={t('tracker.lastDays', { days: RETENTION_DAYS })} />
      <View style={styles.grid}>
        {tiles.map(({ icon, label, value }) => (
          <Surface
            key={icon}
            accessible
            role="group"
            aria-label={joinLabel([label, value])}
            style={styles.tile}
          >
            <IconTile icon={icon} size={40} isRound />
            <AppText variant="title" isCentered>
              {value}
            </AppText>
            <AppText variant="cell" color="secondaryText" isCentered>
              {label}
            </AppText>
          </Surface>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.statistic,
  },
});
