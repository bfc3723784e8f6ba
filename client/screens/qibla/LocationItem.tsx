import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { ListItem } from '@/components/ListItem';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import type { QiblaLocation } from '@/lib/qibla/qiblaLocation';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/durations';

interface Props {
  location: QiblaLocation;
  now: Date;
}

function formatAge(t: TFunction, ageMs: number): string {
  if (ageMs >= DAY_MS) return t('calendar.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
  if (ageMs >= HOUR_MS) return t('calendar.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs >= MINUTE_MS) return t('calendar.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  return t('calendar.justNow');
}

export function LocationItem({ location: { source, label, obtainedAt }, now }: Props): ReactNode {
  const { locationController } = useRuntime();
  const { t, isolateText } = useLocalizer();
  const gpsLabel =
    label === '' ? t('location.gps') : t('location.near', { town: isolateText(label) });
  return (
    <ListItem
      icon="location-outline"
      label={source === 'gps' ? gpsLabel : isolateText(label)}
      subtitle={formatAge(t, now.getTime() - Date.parse(obtainedAt))}
    >
      <IconButton
        icon="locate-outline"
        label={t('location.update')}
        onPress={locationController.requestGpsLocation}
      />
      <IconButton
        icon="search-outline"
        label={t('location.change')}
        onPress={locationController.startSearch}
      />
    </ListItem>
  );
}
