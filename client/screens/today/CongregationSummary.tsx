import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocalizer } from '@/i18n/localizerContext';
import { findNextTime } from '@/lib/prayer/congregation';
import type { PrayerPeriod } from '@/lib/prayer/prayerPeriod';
import { countUnitsUntil, MINUTE_MS } from '@/lib/time/durations';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  period: PrayerPeriod;
  jumaTimes: Date[];
}

/** The next iqama, and on a Friday the Juma sittings until the last one has started. */
export function CongregationSummary({ period: { previous, next }, jumaTimes }: Props): ReactNode {
  const palette = usePalette();
  const { t, formatCongregation, formatTimeList } = useLocalizer();
  const now = useCurrentTime(MINUTE_MS);
  const nextJumaTime = findNextTime(jumaTimes, now);
  const isJumaNext = nextJumaTime !== undefined && previous.prayer === 'dhuhr';

  function formatNextIqama(): string | null {
    const currentIqama =
      previous.congregation?.kind === 'iqama' && findNextTime(previous.congregation.times, now);
    if (currentIqama) {
      return t('today.congregationIn.iqama', {
        prayer: t(`prayers.${previous.prayer}`),
        count: countUnitsUntil(currentIqama, now, MINUTE_MS),
      });
    }
    return next.congregation?.kind === 'iqama' ? formatCongregation(next.congregation) : null;
  }

  // Beside the countdown to Juma, Asr's iqama would be read as Juma's.
  const iqamaText = isJumaNext ? null : formatNextIqama();
  return (
    <View style={styles.summary}>
      {iqamaText && <Badge tone="green" label={iqamaText} />}
      {nextJumaTime && (
        <View accessible style={[styles.juma, { backgroundColor: palette.gold }]}>
          <AppText variant="cellStrong" color="onGold" isCentered>
            {isJumaNext
              ? t('today.congregationIn.juma', {
                  count: countUnitsUntil(nextJumaTime, now, MINUTE_MS),
                })
              : t('prayers.juma')}
          </AppText>
          <AppText variant="compactLabel" color="onGold" isCentered>
            {formatTimeList(jumaTimes)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Below this width the summary wraps under the countdown.
  summary: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 2,
    columnGap: SPACING.sm,
  },
  juma: { maxWidth: '100%', paddingHorizontal: SPACING.sm, borderRadius: RADIUS.tile },
});
