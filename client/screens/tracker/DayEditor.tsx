import type { ReactNode } from 'react';
import { View } from 'react-native';

import { prayerRowStyles } from '@/components/prayerRowStyles';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { hasStarted, type PrayerPeriod } from '@/lib/prayer/prayerPeriod';
import type { IsoDate } from '@/lib/time/isoDate';
import { countDonePrayers } from '@/lib/tracker/prayerLogs';

import { CompletionRing } from './CompletionRing';
import { ExcuseGroup } from './ExcuseGroup';
import { PrayerCheckbox } from './PrayerCheckbox';
import { usePrayerLog } from './usePrayerLog';

interface Props {
  date: IsoDate;
  period: PrayerPeriod;
}

export function DayEditor({ date, period }: Props): ReactNode {
  const { config } = useRuntime();
  const { t } = useLocalizer();
  const log = usePrayerLog(date);
  const { times } = getDayTimes(config, date);

  return (
    <>
      <CompletionRing doneCount={countDonePrayers(log)} isExcused={log.isExcused} />
      <View style={prayerRowStyles.list}>
        {OBLIGATORY_PRAYERS.map((prayer) => (
          <PrayerCheckbox
            key={prayer}
            label={t(`prayers.${prayer}`)}
            prayer={prayer}
            date={date}
            time={times[prayer]}
            hasStarted={hasStarted(times[prayer], period)}
          />
        ))}
      </View>
      <ExcuseGroup date={date} isToday={date === period.today} />
    </>
  );
}
