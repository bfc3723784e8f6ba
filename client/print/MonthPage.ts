import type { Localizer } from '@/i18n/createLocalizer';
import type { MonthRow, TimeCell } from '@/i18n/month/MonthRow';
import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import type { CalendarMonth } from '@/lib/hijri/calendarMonth';
import type { HijriCalendar } from '@/lib/hijri/hijriCalendar';
import type { ObligatoryPrayer } from '@/lib/prayer/prayerKeys';

export interface MonthPageOptions {
  localizer: Localizer;
  config: MosqueConfig;
  calendar: HijriCalendar;
  month: CalendarMonth;
}

export interface IqamaCell extends TimeCell {
  /** On a Friday, the cell of Dhuhr holds the first Juma sitting. */
  kind: 'iqama' | 'juma';
}

export interface PageRow extends MonthRow {
  gregorianMonthName: string;
  hijriMonthName: string;
  iqamas: Record<ObligatoryPrayer, IqamaCell | null>;
}

export interface MonthPage extends MonthPageOptions {
  rows: PageRow[];
}
