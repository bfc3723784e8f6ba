import type { Localizer } from '@/i18n/createLocalizer';
import { joinRange } from '@/i18n/joinText';
import { type CalendarMonth, getMonthId, type MonthId } from '@/lib/hijri/calendarMonth';
import type { HijriCalendar } from '@/lib/hijri/hijriCalendar';
import { capitalizeFirstLetter } from '@/lib/text';
import { formatIsoDate } from '@/lib/time/isoDate';

import { listMonthNames } from './listMonthNames';

interface MonthHeading {
  title: string;
  /** The months of the other calendar system that overlap the month. */
  subtitle: string;
}

function formatMonthAndYear(localizer: Localizer, monthId: MonthId): string {
  const firstDay = { ...monthId, day: 1 };
  return monthId.system === 'hijri'
    ? localizer.formatHijriDate(firstDay, 'monthAndYear')
    : localizer.formatDate(formatIsoDate(firstDay), 'monthAndYear');
}

export function formatMonthHeading(
  localizer: Localizer,
  calendar: HijriCalendar,
  month: CalendarMonth,
): MonthHeading {
  const otherSystem = month.system === 'hijri' ? 'gregorian' : 'hijri';
  const start = getMonthId(calendar, otherSystem, month.first);
  const end = getMonthId(calendar, otherSystem, month.last);
  const omitsStartYear = start.year === end.year && start.month !== end.month;
  const startText = omitsStartYear
    ? (listMonthNames(localizer, otherSystem)[start.month - 1] ?? '')
    : formatMonthAndYear(localizer, start);
  return {
    title: capitalizeFirstLetter(formatMonthAndYear(localizer, month)),
    subtitle: capitalizeFirstLetter(joinRange(startText, formatMonthAndYear(localizer, end))),
  };
}
