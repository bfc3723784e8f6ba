import { joinRange } from '@/i18n/joinText';
import { groupByKey } from '@/lib/collections';
import { calculateDayTimes } from '@/lib/prayer/calculateDayTimes';
import type { DayTimes } from '@/lib/prayer/DayTimes';
import { findRepeatedTimes } from '@/lib/prayer/findRepeatedTimes';
import type { PrayerConfig } from '@/lib/prayer/PrayerConfig';
import { PRAYER_KEYS } from '@/lib/prayer/prayerKeys';
import { findTimetableRange, type Timetable } from '@/lib/prayer/timetable';
import { countMinutesBetween } from '@/lib/time/durations';
import {
  addDays,
  type DateRange,
  getMonthRange,
  type IsoDate,
  listDates,
} from '@/lib/time/isoDate';

import { formatCount, formatReportLine } from './messageParts';

// The report covers this many months after the one in which the timetable ends.
const REPORTED_MONTH_COUNT = 12;

/** dates must be in ascending order. */
function listConsecutiveRanges(dates: IsoDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.last, 1) === date) lastRange.last = date;
    else ranges.push({ first: date, last: date });
  }
  return ranges;
}

function formatDates(dates: IsoDate[]): string {
  return listConsecutiveRanges(dates)
    .map(({ first, last }) => joinRange(first, last))
    .join(', ');
}

function listMissingDates(timetable: Timetable, range: DateRange): IsoDate[] {
  return listDates(range).filter((date) => !(date in timetable));
}

export function formatCoverage(timetable: Timetable): string[] {
  const range = findTimetableRange(timetable);
  if (!range) return [];
  const dayCount = formatCount(Object.keys(timetable).length, 'day');
  return [
    `The timetable has ${dayCount}. It starts on ${range.first} and ends on ${range.last}.`,
    `Gaps: ${formatDates(listMissingDates(timetable, range)) || 'none'}.`,
  ];
}

/** Says which times members see in the timetable's gaps and in the year after its end. */
export function formatFallbackTimes(config: PrayerConfig): string[] {
  const { timetable, timetableRange } = config;
  if (!timetableRange) return [];
  const { last } = getMonthRange(timetableRange.last, REPORTED_MONTH_COUNT);
  const datesByRepeatedYear = groupByKey(
    listMissingDates(timetable, { first: timetableRange.first, last }),
    (date) => findRepeatedTimes(config, date)?.repeatedYear,
  );
  return [
    `Other dates until ${last} get the iqama and Juma of mosque.json, and these times:`,
    ...[...datesByRepeatedYear].map(([year, dates]) =>
      formatReportLine(year ? `repeated from ${year}` : 'calculated', formatDates(dates)),
    ),
  ];
}

export function formatLargestDifferences(config: PrayerConfig, days: DayTimes[]): string[] {
  const comparisons = days.map((day) => ({
    ...day,
    calculatedTimes: calculateDayTimes(config, day.date),
  }));
  const lines = PRAYER_KEYS.flatMap((prayer) => {
    const [largest] = comparisons
      .map(({ date, times, calculatedTimes }) => ({
        date,
        minutes: countMinutesBetween(calculatedTimes[prayer], times[prayer]),
      }))
      .sort((left, right) => Math.abs(right.minutes) - Math.abs(left.minutes));
    if (!largest) return [];
    const sign = largest.minutes > 0 ? '+' : '';
    return formatReportLine(prayer, `${sign}${largest.minutes} min on ${largest.date}`);
  });
  return ['Largest difference from the calculation:', ...lines];
}
