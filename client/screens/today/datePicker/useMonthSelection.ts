import { useState } from 'react';

import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import {
  type CalendarMonth,
  type CalendarSystem,
  createCalendarMonth,
  getMonthId,
  type MonthId,
} from '@/lib/hijri/calendarMonth';
import type { HijriCalendar } from '@/lib/hijri/hijriCalendar';
import { getBrowsableRange } from '@/lib/time/getBrowsableRange';
import { addDays, clampDate, type DateRange, isInRange, type IsoDate } from '@/lib/time/isoDate';

const DAYS_TO_MID_MONTH = 14;

export interface MonthSelection {
  calendar: HijriCalendar;
  /** It overlaps browsableRange, also after New Year has moved that range. */
  month: CalendarMonth;
  browsableRange: DateRange;
  selectMonth: (monthId: MonthId) => void;
}

/**
 * The state is a date, so that it identifies a month of either system: today if the selected month
 * contains it, and otherwise the middle of that month.
 */
export function useMonthSelection(
  system: CalendarSystem,
  initialDate: IsoDate,
  today: IsoDate,
): MonthSelection {
  const calendar = useHijriCalendar();
  const [anchorDate, setAnchorDate] = useState(initialDate);
  const browsableRange = getBrowsableRange(today);
  const selectedId = getMonthId(calendar, system, clampDate(anchorDate, browsableRange));

  function selectMonth(monthId: MonthId): void {
    const month = createCalendarMonth(calendar, monthId);
    setAnchorDate(isInRange(today, month) ? today : addDays(month.first, DAYS_TO_MID_MONTH));
  }

  return {
    calendar,
    month: createCalendarMonth(calendar, selectedId),
    browsableRange,
    selectMonth,
  };
}
