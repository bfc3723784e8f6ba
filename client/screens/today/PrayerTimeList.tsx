import type { ReactNode } from 'react';
import { View } from 'react-native';

import { prayerRowStyles } from '@/components/prayerRowStyles';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useLocalizer } from '@/i18n/localizerContext';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { findFastingLabel } from '@/lib/prayer/findFastingLabel';
import {
  hasStarted,
  listPrayerOccurrences,
  type PrayerOccurrence,
  type PrayerPeriod,
} from '@/lib/prayer/prayerPeriod';

import { PrayerTimeRow, type RowState } from './PrayerTimeRow';

interface Props {
  dayTimes: DayTimes;
  period: PrayerPeriod;
}

function getRowState({ prayer, date, time }: PrayerOccurrence, period: PrayerPeriod): RowState {
  if (date !== period.today) return 'normal';
  if (prayer === period.next.prayer) return 'next';
  return hasStarted(time, period) ? 'past' : 'normal';
}

export function PrayerTimeList({ dayTimes, period }: Props): ReactNode {
  const { t, formatTimeOfDay, joinCaption } = useLocalizer();
  const calendar = useHijriCalendar();
  const { next, today } = period;

  function formatFastingLabel({ date, prayer }: PrayerOccurrence): string | null {
    const fastingLabel = findFastingLabel(calendar, date, prayer);
    return fastingLabel && t(`fasting.${fastingLabel}`);
  }

  function formatCaption(occurrence: PrayerOccurrence): string {
    const { congregation } = occurrence;
    const times = congregation?.times.map(formatTimeOfDay).join(' / ');
    return joinCaption([
      formatFastingLabel(occurrence),
      congregation && t(`today.congregationAt.${congregation.kind}`, { times }),
    ]);
  }

  // The next prayer can be tomorrow's Fajr or yesterday's Isha, whose time is not the row's.
  function formatNextPrayerCaption(): string {
    const time = formatTimeOfDay(next.time);
    return joinCaption([
      t(next.date > today ? 'today.tomorrowAt' : 'today.tonightAt', { time }),
      formatFastingLabel(next),
    ]);
  }

  return (
    <View style={prayerRowStyles.list}>
      {listPrayerOccurrences(dayTimes).map((occurrence) => {
        const state = getRowState(occurrence, period);
        const caption =
          state === 'next' && next.date !== today
            ? formatNextPrayerCaption()
            : formatCaption(occurrence);
        return (
          <PrayerTimeRow
            key={occurrence.prayer}
            occurrence={occurrence}
            state={state}
            caption={caption}
          />
        );
      })}
    </View>
  );
}
