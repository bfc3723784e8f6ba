import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { calculateHijriDate } from '@/lib/hijri/hijriCalendar';
import { findHoliday } from '@/lib/hijri/holidays';
import { listJumaTimes } from '@/lib/prayer/congregation';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { OBLIGATORY_PRAYERS, PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { formatIsoDate } from '@/lib/time/isoDate';
import { formatZonedClockTime } from '@/lib/time/timezone';

import { CONGREGATION_KEYS } from './columns/columnKeys';

const HEADER = ['date', ...PRAYER_KEYS, 'hijri', 'holiday', 'source', ...CONGREGATION_KEYS];

function formatCells(config: MosqueConfig, day: DayTimes): string[] {
  const { date, times, iqamas, source } = day;
  const { monthStartOverrides, timezone } = config;
  const hijriDate = calculateHijriDate({ monthStartOverrides, hijriAdjust: 0 }, date);
  const formatTimeCell = (time: Date | undefined): string =>
    time ? formatZonedClockTime(time, timezone) : '';
  return [
    date,
    ...PRAYER_KEYS.map((prayer) => formatTimeCell(times[prayer])),
    formatIsoDate(hijriDate),
    findHoliday(hijriDate) ?? '',
    source,
    ...OBLIGATORY_PRAYERS.map((prayer) => formatTimeCell(iqamas[prayer]?.time)),
    listJumaTimes(day).map(formatTimeCell).join('/'),
  ];
}

/** No cell holds free text, so none needs quoting. */
export function formatTimetableCsv(config: MosqueConfig, days: DayTimes[]): string {
  return [HEADER, ...days.map((day) => formatCells(config, day))]
    .map((cells) => cells.join(','))
    .join('\n');
}
