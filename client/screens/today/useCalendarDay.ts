import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { calculateHijriDate } from '@/lib/hijri/hijriCalendar';
import { findHoliday } from '@/lib/hijri/holidays';
import { type IsoDate, parseIsoDate } from '@/lib/time/isoDate';

interface CalendarDay {
  gregorianDay: string;
  hijriDay: string;
  holidayName: string | null;
  accessibilityLabel: string;
}

/** The texts of one day in the date picker and in the month table. */
export function useCalendarDay(date: IsoDate): CalendarDay {
  const { t, formatDate, formatDigits, formatHijriDate } = useLocalizer();
  const hijriDate = calculateHijriDate(useHijriCalendar(), date);
  const holiday = findHoliday(hijriDate);
  const holidayName = holiday && t(`holidays.${holiday}.name`);
  return {
    gregorianDay: formatDigits(parseIsoDate(date).day),
    hijriDay: formatDigits(hijriDate.day),
    holidayName,
    accessibilityLabel: joinLabel([
      formatDate(date, 'longDate'),
      formatHijriDate(hijriDate),
      holidayName,
    ]),
  };
}
