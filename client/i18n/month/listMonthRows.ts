import type { Localizer } from '@/i18n/createLocalizer';
import { createRecord } from '@/lib/collections';
import type { HijriCalendar } from '@/lib/hijri/hijriCalendar';
import { listJumaTimes } from '@/lib/prayer/congregation';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { findFastingLabel } from '@/lib/prayer/findFastingLabel';
import { getDayTimes, isOutsideTimetable } from '@/lib/prayer/getDayTimes';
import type { PrayerConfig } from '@/lib/prayer/PrayerConfig';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { type DateRange, getWeekdayIndex, listDates } from '@/lib/time/isoDate';

import { createTimeCell } from './createTimeCell';
import { describeCalendarDay } from './describeCalendarDay';
import type { Footnote, MonthRow } from './MonthRow';

function formatSource({ t }: Localizer, config: PrayerConfig, day: DayTimes): string | null {
  if (day.source === 'repeated') return t('today.repeatedTimes', { year: day.repeatedYear });
  return isOutsideTimetable(config, day) ? t('month.notes.calculated') : null;
}

/** Returns one entry per day. The first distinct source is marked "*", the second "**", and so on. */
function listSourceNotes(
  localizer: Localizer,
  config: PrayerConfig,
  days: DayTimes[],
): (Footnote | null)[] {
  const texts = days.map((day) => formatSource(localizer, config, day));
  const distinctTexts = [...new Set(texts)].filter((text) => text !== null);
  return texts.map((text) =>
    text === null ? null : { mark: '*'.repeat(distinctTexts.indexOf(text) + 1), text },
  );
}

export function listMonthRows(
  localizer: Localizer,
  config: PrayerConfig,
  calendar: HijriCalendar,
  range: DateRange,
): MonthRow[] {
  const weekdays = localizer.t('calendar.shortWeekdays', { returnObjects: true });
  const days = listDates(range).map((date) => getDayTimes(config, date));
  const sourceNotes = listSourceNotes(localizer, config, days);

  return days.map((day, index) => ({
    ...describeCalendarDay(localizer, calendar, day.date),
    day,
    weekday: weekdays[getWeekdayIndex(day.date)] ?? '',
    starts: createRecord(PRAYER_KEYS, (prayer) => ({
      ...createTimeCell(localizer, day.date, day.times[prayer], config.timezone),
      fastingLabel: findFastingLabel(calendar, day.date, prayer),
    })),
    jumaTimes: day.jumaSittings.length > 0 ? localizer.formatTimeList(listJumaTimes(day)) : null,
    sourceNote: sourceNotes[index] ?? null,
  }));
}
