import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import { calculateAgeMs } from '@/lib/travel/position';
import type { LabelledPosition } from '@/lib/travel/QiblaLocation';
import { SPACING } from '@/theme/metrics';

interface Props {
  location: LabelledPosition;
  now: Date;
}

function formatAge(t: TFunction, ageMs: number): string | null {
  if (ageMs === Infinity) return null;
  if (ageMs >= DAY_MS) return t('calendar.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  if (ageMs >= HOUR_MS) return t('calendar.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs >= MINUTE_MS) return t('calendar.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  return t('calendar.justNow');
}

export function LocationItem({ location, now }: Props): ReactNode {
  const { source, label } = location;
  const { locationController } = useRuntime();
  const { t, isolateText } = useLocalizer();
  const isLocating = useStore(locationController.status, ({ activity }) => activity === 'locating');
  const gpsLabel =
    label === '' ? t('location.gps') : t('location.near', { town: isolateText(label) });
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="name">{source === 'gps' ? gpsLabel : isolateText(label)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {isLocating ? t('location.locating') : formatAge(t, calculateAgeMs(location, now))}
        </AppText>
      </View>
      <IconButton
        icon="locate-outline"
        label={t('location.update')}
        onPress={isLocating ? undefined : locationController.requestGpsLocation}
      />
      <IconButton
        icon="search-outline"
        label={t('location.change')}
        onPress={locationController.startSearch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
