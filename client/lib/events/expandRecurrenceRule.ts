import { DAY_MS } from '@/lib/time/durations';
import { getEpochDayWeekdayIndex } from '@/lib/time/isoDate';

import type { TimeSpan } from './calendarEvent';
import type { RecurrenceRule } from './parseRecurrenceRule';
import { getPeriodIndex, listSelectedDays } from './recurrencePeriods';

/** A rule that names no day repeats on the weekday, day of the month or date of its start. */
function applyStartDefaults(rule: RecurrenceRule, startDay: number): RecurrenceRule {
  if (rule.frequency === 'DAILY' || rule.weekdays.length > 0 || rule.monthDays.length > 0) {
    return rule;
  }
  if (rule.frequency === 'WEEKLY') {
    return { ...rule, weekdays: [{ weekdayIndex: getEpochDayWeekdayIndex(startDay), ordinal: 0 }] };
  }

  const startDate = new Date(startDay * DAY_MS);
  const needsMonth = rule.frequency === 'YEARLY' && rule.months.length === 0;
  return {
    ...rule,
    monthDays: [startDate.getUTCDate()],
    months: needsMonth ? [startDate.getUTCMonth() + 1] : rule.months,
  };
}

/** Returns the starts in [window.startMs, window.endMs). All values are wall times. */
export function expandRecurrenceRule(
  parsedRule: RecurrenceRule,
  startMs: number,
  window: TimeSpan,
): number[] {
  const lastMs = Math.min(window.endMs - 1, parsedRule.untilWallTimeMs);
  if (lastMs < window.startMs) return [];

  const startDay = Math.floor(startMs / DAY_MS);
  const lastDay = Math.floor(lastMs / DAY_MS);
  const rule = applyStartDefaults(parsedRule, startDay);

  // The periods before the window matter only if COUNT can be reached before the window ends.
  let periodIndex = getPeriodIndex(rule, startDay);
  if (rule.count > lastDay - startDay && window.startMs > startMs) {
    const periodCount = getPeriodIndex(rule, Math.floor(window.startMs / DAY_MS)) - periodIndex;
    periodIndex += periodCount - (periodCount % rule.interval);
  }

  // DTSTART is the first occurrence, even if the rule does not select it.
  const days = [startDay];
  const lastPeriodIndex = getPeriodIndex(rule, lastDay);
  while (periodIndex <= lastPeriodIndex && days.length < rule.count) {
    days.push(...listSelectedDays(rule, periodIndex).filter((day) => day > startDay));
    periodIndex += rule.interval;
  }

  return days
    .slice(0, rule.count)
    .map((day) => startMs + (day - startDay) * DAY_MS)
    .filter((wallTimeMs) => wallTimeMs >= window.startMs && wallTimeMs <= lastMs);
}
