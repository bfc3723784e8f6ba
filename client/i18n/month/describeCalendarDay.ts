import type { Localizer } from '@/i18n/createLocalizer';
import { joinLabel } from '@/i18n/joinText';
import { calculateHijriDate, type HijriCalendar } from '@/lib/hijri/hijriCalendar';
import { findHoliday, isLaylatAlQadrEve } from '@/lib/hijri/holidays';
import type { HijriDate } from '@/lib/hijri/ummAlQura';
import { type IsoDate, parseIsoDate } from '@/lib/time/isoDate';

export interface CalendarDay {
  hijriDate: HijriDate;
  gregorianDay: string;
  hijriDay: string;
  holidayText: string | null;
  accessibilityLabel: string;
}

/** Laylat al-Qadr is named on both dates that its night spans, each time with its start. */
function formatHoliday({ t }: Localizer, hijriDate: HijriDate): string | null {
  if (isLaylatAlQadrEve(hijriDate)) return t('today.laylatAlQadr.eve.otherDate');
  const holiday = findHoliday(hijriDate);
  if (holiday === 'laylatAlQadr') return t('today.laylatAlQadr.date.otherDate');
  return holiday && t(`holidays.${holiday}.name`);
}

/** The texts of one day in the date picker, the month table and the printed page. */
export function describeCalendarDay(
  localizer: Localizer,
  calendar: HijriCalendar,
  date: IsoDate,
): CalendarDay {
  const { formatDate, formatDigits, formatHijriDate } = localizer;
  const hijriDate = calculateHijriDate(calendar, date);
  const holidayText = formatHoliday(localizer, hijriDate);
  return {
    hijriDate,
    gregorianDay: formatDigits(parseIsoDate(date).day),
    hijriDay: formatDigits(hijriDate.day),
    holidayText,
    accessibilityLabel: joinLabel([
      formatDate(date, 'longDate'),
      formatHijriDate(hijriDate),
      holidayText,
    ]),
  };
}
