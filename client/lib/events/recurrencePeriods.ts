import { createRange } from '@/lib/collections';
import { DAY_MS, DAYS_PER_WEEK } from '@/lib/time/durations';
import { getEpochDayWeekdayIndex } from '@/lib/time/isoDate';

import type { RecurrenceRule } from './parseRecurrenceRule';

// A period is one day, week, month or year, according to the rule's frequency. Periods are
// numbered consecutively, and every day in this module is an epoch day.

type PeriodUnit = Pick<RecurrenceRule, 'frequency' | 'weekStartIndex'>;

const MONTH_UNIT: PeriodUnit = { frequency: 'MONTHLY', weekStartIndex: 0 };

export function getPeriodIndex({ frequency, weekStartIndex }: PeriodUnit, day: number): number {
  const date = new Date(day * DAY_MS);
  switch (frequency) {
    case 'DAILY':
      return day;
    case 'WEEKLY':
      return Math.floor((day + getEpochDayWeekdayIndex(0) - weekStartIndex) / DAYS_PER_WEEK);
    case 'MONTHLY':
      return date.getUTCFullYear() * 12 + date.getUTCMonth();
    case 'YEARLY':
      return date.getUTCFullYear();
  }
}

function getFirstDay({ frequency, weekStartIndex }: PeriodUnit, periodIndex: number): number {
  switch (frequency) {
    case 'DAILY':
      return periodIndex;
    case 'WEEKLY':
      return periodIndex * DAYS_PER_WEEK - getEpochDayWeekdayIndex(0) + weekStartIndex;
    case 'MONTHLY':
      return Date.UTC(Math.floor(periodIndex / 12), periodIndex % 12) / DAY_MS;
    case 'YEARLY':
      return Date.UTC(periodIndex, 0) / DAY_MS;
  }
}

/** Counts steps of stepDays from the start of day's period, or from its end if ordinal < 0. */
function isAtOrdinal(unit: PeriodUnit, day: number, ordinal: number, stepDays: number): boolean {
  const periodIndex = getPeriodIndex(unit, day);
  const distanceDays =
    ordinal > 0
      ? day - getFirstDay(unit, periodIndex)
      : getFirstDay(unit, periodIndex + 1) - 1 - day;
  return Math.floor(distanceDays / stepDays) + 1 === Math.abs(ordinal);
}

function matchesWeekdays(rule: RecurrenceRule, day: number): boolean {
  // An ordinal counts within the year only in a yearly rule without BYMONTH.
  const unit = rule.frequency === 'YEARLY' && rule.months.length === 0 ? rule : MONTH_UNIT;
  return rule.weekdays.some(
    ({ weekdayIndex, ordinal }) =>
      weekdayIndex === getEpochDayWeekdayIndex(day) &&
      (ordinal === 0 || isAtOrdinal(unit, day, ordinal, DAYS_PER_WEEK)),
  );
}

function matchesRule(rule: RecurrenceRule, day: number): boolean {
  const { weekdays, months, monthDays } = rule;
  return (
    (weekdays.length === 0 || matchesWeekdays(rule, day)) &&
    (months.length === 0 || months.includes(new Date(day * DAY_MS).getUTCMonth() + 1)) &&
    (monthDays.length === 0 ||
      monthDays.some((ordinal) => isAtOrdinal(MONTH_UNIT, day, ordinal, 1)))
  );
}

/** Returns the days of one period that the rule's BY… parts select. */
export function listSelectedDays(rule: RecurrenceRule, periodIndex: number): number[] {
  const firstDay = getFirstDay(rule, periodIndex);
  const days = createRange(getFirstDay(rule, periodIndex + 1) - firstDay)
    .map((offset) => firstDay + offset)
    .filter((day) => matchesRule(rule, day));
  const { setPositions } = rule;
  if (setPositions.length === 0) return days;
  return days.filter(
    (_, index) => setPositions.includes(index + 1) || setPositions.includes(index - days.length),
  );
}
