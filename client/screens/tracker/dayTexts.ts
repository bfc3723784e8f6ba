import type { TFunction } from 'i18next';

import { joinLabel } from '@/i18n/joinText';
import { OBLIGATORY_PRAYERS } from '@/lib/prayer/prayerKeys';
import type { YearDay } from '@/lib/tracker/listYearMonths';

export function formatDayCount(t: TFunction, { doneCount }: YearDay): string {
  return t('tracker.count', { done: doneCount, total: OBLIGATORY_PRAYERS.length });
}

/** Returns the accessibility label of a day in the history or in the year. */
export function describeDay(
  t: TFunction,
  dateLabel: string,
  { doneCount, isExcused, isTracked }: YearDay,
): string {
  if (!isTracked) return joinLabel([dateLabel, t('tracker.beforeFirstEntry')]);
  return joinLabel([
    dateLabel,
    t('tracker.progress', { done: doneCount, total: OBLIGATORY_PRAYERS.length }),
    isExcused && t('tracker.excused'),
  ]);
}
