import type { Localizer } from '@/i18n/createLocalizer';
import type { CalendarSystem } from '@/lib/hijri/calendarMonth';

export function listMonthNames({ t }: Localizer, system: CalendarSystem): string[] {
  return t(system === 'hijri' ? 'calendar.hijriMonths' : 'calendar.months', {
    returnObjects: true,
  });
}
