import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { SwitchItem } from '@/components/SwitchItem';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { isInRange, type IsoDate } from '@/lib/time/isoDate';
import { getExcuseRange, MAX_EXCUSE_DAYS } from '@/lib/tracker/prayerLogs';

import { usePrayerLog } from './usePrayerLog';

interface Props {
  date: IsoDate;
  isToday: boolean;
}

export function ExcuseGroup({ date, isToday }: Props): ReactNode {
  const navigation = useNavigation();
  const { services, stores } = useRuntime();
  const { t, formatDate } = useLocalizer();
  const { isExcused } = usePrayerLog(date);
  const excusedSince = useStore(stores.prayerLogs, ({ data }) => data.excusedSince);

  function formatHint(): string {
    if (!isToday) return t('tracker.excusedHint');
    const range = excusedSince === null ? null : getExcuseRange(excusedSince);
    return range && isInRange(date, range)
      ? t('tracker.excuseContinues', { date: formatDate(range.last, 'shortDate') })
      : t('tracker.excusedTodayHint', { days: MAX_EXCUSE_DAYS });
  }

  function setExcused(isOn: boolean): void {
    services.haptics.playLightImpact();
    void stores.prayerLogs.setDaysExcused({ first: date, last: date }, isOn);
  }

  return (
    <ListGroup>
      <SwitchItem
        icon="flower-outline"
        label={t('tracker.excusedDay')}
        subtitle={formatHint()}
        isOn={isExcused}
        onChange={setExcused}
      />
      {isToday && (
        <LinkItem
          icon="calendar-outline"
          label={t('tracker.range.title')}
          onPress={() => navigation.navigate('TrackerYear', { selectsRange: true })}
        />
      )}
    </ListGroup>
  );
}
