import type { MosqueConfig } from '@/lib/config/parseMosqueConfig';
import { calculateHijriDate } from '@/lib/hijri/hijriCalendar';
import { findHoliday } from '@/lib/hijri/holidays';
import type { DayTimes } from '@/lib/prayer/getDayTimes';
import { OBLIGATORY_PRAYERS, PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { formatIsoDate } from '@/lib/time/isoDate';
import { formatZonedClockTime } from '@/lib/time/timezone';

const HEADER = [
  'date',
  ...PRAYER_KEYS,
  'hijri',
  'holiday',
  'source',
  ...OBLIGATORY_PRAYERS.map((prayer) => `${prayer}_iqama`),
];

function formatCells(
  config: MosqueConfig,
  { date, times, iqamaTimes, source }: DayTimes,
): string[] {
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
    ...OBLIGATORY_PRAYERS.map((prayer) => formatTimeCell(iqamaTimes[prayer])),
  ];
}

/** No cell holds free text, so none needs quoting. */
export function formatTimetableCsv(config: MosqueConfig, days: DayTimes[]): string {
  return [HEADER, ...days.map((day) => formatCells(config, day))]
    .map((cells) => cells.join(','))
    .join('\n');
}
