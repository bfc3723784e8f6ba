import { createRange, createRecord } from '@/lib/collections';
import { addMinutes, MINUTES_PER_DAY } from '@/lib/time/durations';
import {
  countDaysBetween,
  type DateRange,
  formatIsoDate,
  type IsoDate,
  parseIsoDate,
} from '@/lib/time/isoDate';

import { calculateDayTimes } from './calculateDayTimes';
import type { StartTimes } from './DayTimes';
import type { PrayerConfig } from './PrayerConfig';
import { PRAYER_KEYS } from './prayerKeys';
import { createPrayerInstants, findTimetableDay } from './timetable';

/** Returns the month and day of date in each year of range: the nearest first, then the earlier. */
function listCandidateDates(date: IsoDate, range: DateRange): IsoDate[] {
  const { year, month, day } = parseIsoDate(date);
  const firstYear = parseIsoDate(range.first).year;
  const years = createRange(parseIsoDate(range.last).year - firstYear + 1)
    .map((index) => firstYear + index)
    .sort((left, right) => Math.abs(left - year) - Math.abs(right - year) || left - right);
  const days = month === 2 && day === 29 ? [29, 28] : [day];

  return days.flatMap((candidateDay) =>
    years.map((candidateYear) => formatIsoDate({ year: candidateYear, month, day: candidateDay })),
  );
}

/** Returns the times of the same day in another year of the timetable, at their UTC time of day. */
export function findRepeatedTimes(config: PrayerConfig, date: IsoDate): StartTimes | null {
  const { timetable, timetableRange, timezone } = config;
  if (!timetableRange) return null;
  const sourceDate = listCandidateDates(date, timetableRange).find(
    (candidateDate) => candidateDate in timetable,
  );
  const sourceDay = sourceDate && findTimetableDay(timetable, sourceDate);
  if (!sourceDay) return null;

  const sourceTimes = createPrayerInstants(sourceDate, sourceDay, timezone);
  const calculatedTimes = calculateDayTimes(config, sourceDate);
  const equalsCalculation = PRAYER_KEYS.every(
    (prayer) => sourceTimes[prayer].getTime() === calculatedTimes[prayer].getTime(),
  );
  // The high-latitude rule and Umm al-Qura's Ramadan Isha apply on other dates each year.
  if (equalsCalculation) return null;

  const shiftMinutes = countDaysBetween(sourceDate, date) * MINUTES_PER_DAY;
  return {
    date,
    times: createRecord(PRAYER_KEYS, (prayer) => addMinutes(sourceTimes[prayer], shiftMinutes)),
    source: 'repeated',
    repeatedYear: parseIsoDate(sourceDate).year,
  };
}
