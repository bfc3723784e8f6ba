import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GroupTitle } from '@/components/GroupTitle';
import { Surface } from '@/components/Surface';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import type { TrackerStatistics } from '@/lib/tracker/calculateStatistics';
import { HISTORY_DAYS } from '@/lib/tracker/prayerLogs';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function PrayerRates({ rates }: Pick<TrackerStatistics, 'rates'>): ReactNode {
  const { t } = useLocalizer();
  return (
    <View>
      <GroupTitle title={t('tracker.lastDays', { days: HISTORY_DAYS })} />
      <Surface style={styles.card}>
        {OBLIGATORY_PRAYERS.map((prayer) => (
          <RateBar key={prayer} label={t(`prayers.${prayer}`)} rate={rates[prayer]} />
        ))}
      </Surface>
    </View>
  );
}

function RateBar({ label, rate }: { label: string; rate: number | null }): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();
  const percent = Math.round((rate ?? 0) * 100);
  const value = rate === null ? '–' : t('tracker.percent', { value: percent });
  return (
    <View accessible role="group" aria-label={joinLabel([label, value])}>
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        <AppText variant="label">{value}</AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: palette.divider }]}>
        <View
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: rate === 1 ? palette.green : palette.gold },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 2 },
  bar: { height: 12, borderRadius: RADIUS.round },
});
