import type { ReactNode } from 'react';
import { View } from 'react-native';

import { prayerRowStyles } from '@/components/prayerRowStyles';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { findNextTime } from '@/lib/prayer/congregation';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import {
  hasStarted,
  listPrayerOccurrences,
  type PrayerOccurrence,
  type PrayerPeriod,
} from '@/lib/prayer/prayerPeriod';
import { MINUTE_MS } from '@/lib/time/durations';

import { PrayerTimeRow, type RowState } from './PrayerTimeRow';

interface Props {
  dayTimes: DayTimes;
  period: PrayerPeriod;
}

function getRowState(
  { date, time, congregation }: PrayerOccurrence,
  period: PrayerPeriod,
  now: Date,
): RowState {
  if (date !== period.today) return 'normal';
  if (congregation?.kind === 'juma' && findNextTime(congregation.times, now)) return 'juma';
  return hasStarted(time, period) ? 'past' : 'normal';
}

/** The highlighted row shows the next prayer, also if that is tomorrow's Fajr or yesterday's Isha. */
export function PrayerTimeList({ dayTimes, period }: Props): ReactNode {
  const now = useCurrentTime(MINUTE_MS);
  return (
    <View style={prayerRowStyles.list}>
      {listPrayerOccurrences(dayTimes).map((occurrence) => {
        const isNext = dayTimes.date === period.today && occurrence.prayer === period.next.prayer;
        return (
          <PrayerTimeRow
            key={occurrence.prayer}
            occurrence={isNext ? period.next : occurrence}
            viewedDate={dayTimes.date}
            state={isNext ? 'next' : getRowState(occurrence, period, now)}
          />
        );
      })}
    </View>
  );
}
