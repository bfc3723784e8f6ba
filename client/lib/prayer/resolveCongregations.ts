import { createRecord } from '@/lib/collections';
import { isInRamadan } from '@/lib/hijri/hijriCalendar';
import { addMinutes } from '@/lib/time/durations';
import { addDays, isFridayDate, type IsoDate } from '@/lib/time/isoDate';
import { getDstOffsetMinutes } from '@/lib/time/timezone';

import type { CongregationRule } from './CongregationRule';
import type { CongregationTime, DayTimes, StartTimes } from './DayTimes';
import type { PrayerConfig } from './PrayerConfig';
import { OBLIGATORY_PRAYERS, type ObligatoryPrayer } from './prayerKeys';
import { createPrayerInstant, type TimetableDay } from './timetable';

type SelectedRule = Pick<CongregationTime, 'rule' | 'field'>;

function calculateRuleTime(
  rule: CongregationRule,
  prayer: ObligatoryPrayer,
  { date, times }: StartTimes,
  timezone: string,
): Date {
  if (typeof rule === 'number') return addMinutes(times[prayer], rule);
  if (typeof rule === 'string') return createPrayerInstant(date, prayer, rule, timezone);
  if ('beforeSunrise' in rule) return addMinutes(times.sunrise, -rule.beforeSunrise);

  const { time, dstTime = time } = rule;
  const isDst = getDstOffsetMinutes(date, timezone) > 0;
  return createPrayerInstant(date, prayer, isDst ? dstTime : time, timezone);
}

/** Isha belongs to the next day's fast. The member's Hijri adjustment does not apply. */
function isRamadanPrayer(
  { monthStartOverrides }: PrayerConfig,
  date: IsoDate,
  prayer: ObligatoryPrayer,
): boolean {
  const fastDate = prayer === 'isha' ? addDays(date, 1) : date;
  return isInRamadan({ monthStartOverrides, hijriAdjust: 0 }, fastDate);
}

function findIqamaRule(
  config: PrayerConfig,
  date: IsoDate,
  prayer: ObligatoryPrayer,
  timetableDay: TimetableDay | undefined,
): SelectedRule | null {
  const cell = timetableDay?.iqama?.[prayer];
  if (cell === null) return null;
  if (cell !== undefined) return { rule: cell, field: null };

  const ramadanRule = config.ramadanIqamaRules[prayer];
  if (ramadanRule !== undefined && isRamadanPrayer(config, date, prayer)) {
    return { rule: ramadanRule, field: `ramadanIqamaRules.${prayer}` };
  }
  const rule = config.iqamaRules[prayer];
  return rule === undefined ? null : { rule, field: `iqamaRules.${prayer}` };
}

function listJumaRules(
  config: PrayerConfig,
  date: IsoDate,
  timetableDay: TimetableDay | undefined,
): SelectedRule[] {
  if (!isFridayDate(date)) return [];
  if (timetableDay?.juma) return timetableDay.juma.map((rule) => ({ rule, field: null }));
  return config.jumaRules.map((rule, index) => ({
    rule,
    field: index === 0 ? 'jumaTime' : `additionalJumaTimes.${index - 1}`,
  }));
}

/** Adds the iqamas and Juma sittings to day. A cell of timetableDay takes precedence over a rule. */
export function resolveCongregations(
  config: PrayerConfig,
  day: StartTimes,
  timetableDay: TimetableDay | undefined,
): DayTimes {
  const iqamas = createRecord(OBLIGATORY_PRAYERS, (prayer) => {
    const selectedRule = findIqamaRule(config, day.date, prayer, timetableDay);
    if (!selectedRule) return undefined;
    const ruleTime = calculateRuleTime(selectedRule.rule, prayer, day, config.timezone);
    const start = day.times[prayer];
    // A timetable's iqama stays before the start, because a mosque may combine two prayers.
    const isMovedToStart = selectedRule.field !== null && ruleTime < start;
    return { ...selectedRule, ruleTime, time: isMovedToStart ? start : ruleTime };
  });

  const jumaSittings = listJumaRules(config, day.date, timetableDay).map((selectedRule) => {
    const ruleTime = calculateRuleTime(selectedRule.rule, 'dhuhr', day, config.timezone);
    return { ...selectedRule, ruleTime, time: ruleTime };
  });

  return { ...day, iqamas, jumaSittings };
}
