import { createLocalizer } from '@/i18n/createLocalizer';
import { createCalendarMonth } from '@/lib/hijri/calendarMonth';

import { formatMonthHeading } from './formatMonthHeading';

const calendar = { monthStartOverrides: new Map(), hijriAdjust: 0 };

test.each([
  ['en', 'hijri', 1448, 9, 'Ramadan 1448', 'February – March 2027'],
  ['en', 'hijri', 1448, 7, 'Rajab 1448', 'December 2026 – January 2027'],
  ['en', 'hijri', 1446, 9, 'Ramadan 1446', 'March 2025'],
  ['en', 'gregorian', 2027, 2, 'February 2027', "Sha'ban – Ramadan 1448"],
  ['bs', 'hijri', 1448, 9, 'Ramazan 1448.', 'Februar – mart 2027.'],
])('in %s the %s month %d-%d is "%s", "%s"', (language, system, year, month, title, subtitle) => {
  const localizer = createLocalizer({ language, clock24: true, timezone: 'UTC', appName: 'App' });
  const calendarMonth = createCalendarMonth(calendar, { system, year, month });

  expect(formatMonthHeading(localizer, calendar, calendarMonth)).toEqual({ title, subtitle });
});
