import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocalizer } from '@/i18n/localizerContext';
import type { PrayerOccurrence } from '@/lib/prayer/prayerPeriod';
import { countUnitsUntil, MINUTE_MS } from '@/lib/time/durations';

interface Props {
  currentPrayer: PrayerOccurrence;
}

/** The minutes until the iqama, or the next Juma sitting, of the prayer that has started. */
export function CongregationCountdown({ currentPrayer }: Props): ReactNode {
  const { t } = useLocalizer();
  const now = useCurrentTime(MINUTE_MS);
  const { congregation } = currentPrayer;
  const nextTime = congregation?.times.find((time) => time > now);
  if (!congregation || !nextTime) return null;

  const label = t(`today.congregationIn.${congregation.kind}`, {
    prayer: t(`prayers.${currentPrayer.prayer}`),
    count: countUnitsUntil(nextTime, now, MINUTE_MS),
  });
  return <Badge tone="green" label={label} />;
}
