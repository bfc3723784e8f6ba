import { CalendarDate, GregorianCalendar } from '@internationalized/date';

import { DAYS_PER_WEEK } from '@/lib/time/durations';
import { getEpochDayWeekdayIndex } from '@/lib/time/isoDate';

import { MONTHS_PER_YEAR, type RecurrenceRule } from './parseRecurrenceRule';

// A period is one day, week, month or year, according to the rule's frequency. The one that holds
// 1970-01-01 has index 0, and every day in this module is an epoch day.

/** Both ends are inclusive. */
interface DayRange {
  firstDay: number;
  lastDay: number;
}

interface Month extends DayRange {
  /** 1 to 12. */
  number: number;
}

const calendar = new GregorianCalendar();
const EPOCH_DATE = new CalendarDate(1970, 1, 1);
const EPOCH_JULIAN_DAY = calendar.toJulianDay(EPOCH_DATE);

function getCalendarDate(day: number): CalendarDate {
  return calendar.fromJulianDay(EPOCH_JULIAN_DAY + day);
}

function calculateMonth(day: number): Month {
  const date = getCalendarDate(day);
  const firstDay = day - date.day + 1;
  return { number: date.month, firstDay, lastDay: firstDay + calendar.getDaysInMonth(date) - 1 };
}

// A CalendarDate costs 20 times as much as a Date, and consecutive days share their month.
let cachedMonth: Month | undefined;

function getMonth(day: number): Month {
  if (!cachedMonth || day < cachedMonth.firstDay || day > cachedMonth.lastDay) {
    cachedMonth = calculateMonth(day);
  }
  return cachedMonth;
}

export function getPeriodIndex({ frequency, weekStartIndex }: RecurrenceRule, day: number): number {
  switch (frequency) {
    case 'DAILY':
      return day;
    case 'WEEKLY':
      return Math.floor((day + getEpochDayWeekdayIndex(0) - weekStartIndex) / DAYS_PER_WEEK);
    case 'MONTHLY': {
      const { year, month } = getCalendarDate(day);
      return (year - EPOCH_DATE.year) * MONTHS_PER_YEAR + month - EPOCH_DATE.month;
    }
    case 'YEARLY':
      return getCalendarDate(day).year - EPOCH_DATE.year;
  }
}

function getFirstDay({ frequency, weekStartIndex }: RecurrenceRule, periodIndex: number): number {
  switch (frequency) {
    case 'DAILY':
      return periodIndex;
    case 'WEEKLY':
      return periodIndex * DAYS_PER_WEEK - getEpochDayWeekdayIndex(0) + weekStartIndex;
    case 'MONTHLY':
      return calendar.toJulianDay(EPOCH_DATE.add({ months: periodIndex })) - EPOCH_JULIAN_DAY;
    case 'YEARLY':
      return calendar.toJulianDay(EPOCH_DATE.add({ years: periodIndex })) - EPOCH_JULIAN_DAY;
  }
}

/** Counts steps of stepDays from the start of range, or from its end if ordinal < 0. */
function isAtOrdinal(range: DayRange, day: number, ordinal: number, stepDays: number): boolean {
  const distanceDays = ordinal > 0 ? day - range.firstDay : range.lastDay - day;
  return Math.floor(distanceDays / stepDays) + 1 === Math.abs(ordinal);
}

function matchesWeekdays(rule: RecurrenceRule, period: DayRange, day: number): boolean {
  // An ordinal counts within the year only in a yearly rule without BYMONTH.
  const countsInYear = rule.frequency === 'YEARLY' && rule.months.length === 0;
  return rule.weekdays.some(
    ({ weekdayIndex, ordinal }) =>
      weekdayIndex === getEpochDayWeekdayIndex(day) &&
      (ordinal === 0 ||
        isAtOrdinal(countsInYear ? period : getMonth(day), day, ordinal, DAYS_PER_WEEK)),
  );
}

function matchesRule(rule: RecurrenceRule, period: DayRange, day: number): boolean {
  const { weekdays, months, monthDays } = rule;
  return (
    (weekdays.length === 0 || matchesWeekdays(rule, period, day)) &&
    (months.length === 0 || months.includes(getMonth(day).number)) &&
    (monthDays.length === 0 ||
      monthDays.some((ordinal) => isAtOrdinal(getMonth(day), day, ordinal, 1)))
  );
}

/** Returns the days of one period that the rule's BY… parts select. */
export function listSelectedDays(rule: RecurrenceRule, periodIndex: number): number[] {
  const period = {
    firstDay: getFirstDay(rule, periodIndex),
    lastDay: getFirstDay(rule, periodIndex + 1) - 1,
  };
  const days: number[] = [];
  for (let day = period.firstDay; day <= period.lastDay; day += 1) {
    if (matchesRule(rule, period, day)) days.push(day);
  }

  const { setPositions } = rule;
  if (setPositions.length === 0) return days;
  return days.filter(
    (_, index) => setPositions.includes(index + 1) || setPositions.includes(index - days.length),
  );
}
