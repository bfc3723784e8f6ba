import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { prayerRowStyles } from '@/components/prayerRowStyles';
import { SwitchItem } from '@/components/SwitchItem';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { getDayTimes } from '@/lib/prayer/getDayTimes';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import { hasStarted, type PrayerPeriod } from '@/lib/prayer/prayerPeriod';
import type { IsoDate } from '@/lib/time/isoDate';
import { countDonePrayers } from '@/lib/tracker/prayerLogs';

import { CompletionRing } from './CompletionRing';
import { PrayerCheckbox } from './PrayerCheckbox';
import { usePrayerLog } from './usePrayerLog';

interface Props {
  date: IsoDate;
  period: PrayerPeriod;
}

export function DayEditor({ date, period }: Props): ReactNode {
  const { config, services, stores } = useRuntime();
  const { t } = useLocalizer();
  const log = usePrayerLog(date);
  const { times } = getDayTimes(config, date);

  function setExcused(isExcused: boolean): void {
    services.haptics.playLightImpact();
    void stores.prayerLogs.setDayExcused(date, isExcused);
  }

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
      <ListGroup>
        <SwitchItem
          icon="flower-outline"
          label={t('tracker.excusedDay')}
          subtitle={t('tracker.excusedHint')}
          isOn={log.isExcused}
          onChange={setExcused}
        />
      </ListGroup>
    </>
  );
}
