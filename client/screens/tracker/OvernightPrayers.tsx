import type { ReactNode } from 'react';
import { View } from 'react-native';

import { prayerRowStyles } from '@/components/prayerRowStyles';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { hasStarted, type PrayerPeriod } from '@/lib/prayer/prayerPeriod';
import { listOvernightPrayers } from '@/lib/tracker/listOvernightPrayers';

import { PrayerCheckbox } from './PrayerCheckbox';
import { usePrayerLog } from './usePrayerLog';

interface Props {
  period: PrayerPeriod;
}

/** Between midnight and Fajr, the prayers of yesterday whose time has not ended. */
export function OvernightPrayers({ period }: Props): ReactNode {
  const { config } = useRuntime();
  const { t } = useLocalizer();
  const { date } = period.previous;
  const { isExcused } = usePrayerLog(date);
  const prayers = listOvernightPrayers(period);
  if (isExcused || prayers.length === 0) return null;

  const { times } = getDayTimes(config, date);
  return (
    <View style={prayerRowStyles.list}>
      {prayers.map((prayer) => (
        <PrayerCheckbox
          key={prayer}
          label={t('tracker.yesterdayPrayer', { prayer: t(`prayers.${prayer}`) })}
          prayer={prayer}
          date={date}
          time={times[prayer]}
          hasStarted={hasStarted(times[prayer], period)}
        />
      ))}
    </View>
  );
}
