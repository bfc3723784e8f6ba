import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { isInRamadan } from '@/lib/hijri/hijriCalendar';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { countMinutesBetween } from '@/lib/time/durations';
import { isFridayDate } from '@/lib/time/isoDate';
import { formatZonedClockTime } from '@/lib/time/timezone';

const COLUMN_WIDTH = 9;

function countDaylightMinutes({ times }: DayTimes): number {
  return countMinutesBetween(times.sunrise, times.maghrib);
}

function formatRow(label: string, cells: readonly string[]): string {
  const paddedCells = [`  ${label}`, ...cells].map((cell) => cell.padEnd(COLUMN_WIDTH));
  return paddedCells.join('').trimEnd();
}

function formatFriday(season: string, day: DayTimes, timezone: string): string[] {
  const formatInstants = (instants: (Date | undefined)[]): string[] =>
    instants.map((instant) => (instant ? formatZonedClockTime(instant, timezone) : '-'));
  const source = day.source === 'repeated' ? `repeated from ${day.repeatedYear}` : day.source;
  return [
    `A ${season} Friday, ${day.date} (${source}):`,
    formatRow('', PRAYER_KEYS),
    formatRow('start', formatInstants(PRAYER_KEYS.map((prayer) => day.times[prayer]))),
    formatRow('iqama', formatInstants(PRAYER_KEYS.map((prayer) => day.iqamas[prayer]?.time))),
    formatRow('juma', formatInstants(day.jumaSittings.map(({ time }) => time)).sort()),
    '',
  ];
}

/** Formats the shortest and the longest Friday of days, and their first Friday in Ramadan. */
export function formatComparisonDays(config: MosqueConfig, days: DayTimes[]): string[] {
  const { monthStartOverrides, timezone } = config;
  const fridays = days.filter(({ date }) => isFridayDate(date));
  const fridaysByDaylight = fridays.toSorted(
    (left, right) => countDaylightMinutes(left) - countDaylightMinutes(right),
  );
  const fridaysBySeason = {
    winter: fridaysByDaylight[0],
    summer: fridaysByDaylight.at(-1),
    Ramadan: fridays.find(({ date }) => isInRamadan({ monthStartOverrides, hijriAdjust: 0 }, date)),
  };
  return Object.entries(fridaysBySeason).flatMap(([season, day]) =>
    day ? formatFriday(season, day, timezone) : [],
  );
}
