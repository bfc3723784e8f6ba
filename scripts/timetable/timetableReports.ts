import { joinRange } from '@/i18n/joinText';
import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { calculateDayTimes } from '@/lib/prayer/calculateDayTimes';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { createPrayerInstant, type Timetable } from '@/lib/prayer/timetable';
import { countMinutesBetween } from '@/lib/time/durations';
import { addDays } from '@/lib/time/isoDate';

import type { TimetableDays } from './importRows';

export function formatCoverage(timetable: Timetable): string[] {
  const dates = Object.keys(timetable).sort();
  const gaps = dates.flatMap((date, index) => {
    const nextDate = dates[index + 1];
    return nextDate && nextDate > addDays(date, 1)
      ? joinRange(addDays(date, 1), addDays(nextDate, -1))
      : [];
  });
  return [
    `The timetable has ${dates.length} days. It starts on ${dates[0]} and ends on ${dates.at(-1)}.`,
    `Gaps, for which times are calculated: ${gaps.join(', ') || 'none'}.`,
  ];
}

export function formatLargestDifferences(config: MosqueConfig, days: TimetableDays): string[] {
  const comparisons = Object.entries(days).map(([date, day]) => ({
    date,
    day,
    calculatedTimes: calculateDayTimes(config, date),
  }));
  const lines = PRAYER_KEYS.flatMap((prayer) => {
    const [largest] = comparisons
      .map(({ date, day, calculatedTimes }) => ({
        date,
        minutes: countMinutesBetween(
          calculatedTimes[prayer],
          createPrayerInstant(date, prayer, day[prayer], config.timezone),
        ),
      }))
      .sort((left, right) => Math.abs(right.minutes) - Math.abs(left.minutes));
    if (!largest) return [];
    const signedMinutes = largest.minutes > 0 ? `+${largest.minutes}` : String(largest.minutes);
    return `  ${prayer.padEnd(8)}${signedMinutes.padStart(4)} min on ${largest.date}`;
  });
  return ['Largest difference from the calculation:', ...lines];
}
