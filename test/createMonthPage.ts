import { createLocalizer } from '@/i18n/createLocalizer';
import { createCalendarMonth, type MonthId } from '@/lib/hijri/calendarMonth';
import type { Language } from '@/lib/languages';
import { formatMonthPage } from '@/print/formatMonthPage';

import { createTestConfig } from './createTestConfig';

/** Returns the HTML of the printed page. The default month is Ramadan 1448. */
export function createMonthPage({
  config = createTestConfig(),
  monthId = { system: 'hijri', year: 1448, month: 9 } as MonthId,
  language = 'en' as Language,
  clock24 = true,
  hijriAdjust = 0,
} = {}) {
  const calendar = { monthStartOverrides: config.monthStartOverrides, hijriAdjust };
  return formatMonthPage({
    localizer: createLocalizer({ language, clock24, timezone: config.timezone, appName: 'App' }),
    config,
    calendar,
    month: createCalendarMonth(calendar, monthId),
  });
}
