import { groupByKey } from '@/lib/collections';
import type { CongregationTime, DayTimes } from '@/lib/prayer/DayTimes';
import { PRAYER_KEYS, type PrayerKey } from '@/lib/prayer/prayerKeys';
import type { IsoDate } from '@/lib/time/isoDate';
import { formatZonedClockTime, getDstOffsetMinutes } from '@/lib/time/timezone';

import { MosqueFileError } from './MosqueFileError';
import { summarizeWarnings } from './summarizeWarnings';

interface IqamaOccurrence extends CongregationTime {
  date: IsoDate;
  prayer: PrayerKey;
  start: Date;
  end: Date;
}

const TWELVE_HOUR_HINT = 'Check that it is a 24-hour time and not a 12-hour time.';
const FAJR_HINT = 'It is read as a 24-hour time, and from 12:00 on as the previous evening.';

/** days must be consecutive. The last Isha is omitted, since its end is unknown. */
function listIqamaOccurrences(days: DayTimes[]): IqamaOccurrence[] {
  const prayers = days.flatMap(({ date, times, iqamas }) =>
    PRAYER_KEYS.map((prayer) => ({ date, prayer, start: times[prayer], iqama: iqamas[prayer] })),
  );
  return prayers.flatMap(({ iqama, ...occurrence }, index) => {
    const end = prayers[index + 1]?.start;
    return iqama && end ? { ...iqama, ...occurrence, end } : [];
  });
}

function isOutsidePrayerTime({ time, start, end }: IqamaOccurrence): boolean {
  return time < start || time >= end;
}

function formatViolation(occurrence: IqamaOccurrence, timezone: string): string {
  const { date, prayer, ruleTime, start, end } = occurrence;
  const [iqamaText, startText, endText] = [ruleTime, start, end].map((instant) =>
    formatZonedClockTime(instant, timezone),
  );
  return `gives ${iqamaText} on ${date}, but ${prayer} lasts from ${startText} to ${endText}`;
}

/** Returns the field and the value of the fixed time in mosque.json that applies, if any. */
function findFixedTimeLabel(
  { rule, field, date }: IqamaOccurrence,
  timezone: string,
): string | null {
  if (field === null || typeof rule === 'number') return null;
  if (typeof rule === 'string') return `${field} "${rule}"`;
  if ('beforeSunrise' in rule) return null;
  return rule.dstTime && getDstOffsetMinutes(date, timezone) > 0
    ? `${field}.dstTime "${rule.dstTime}"`
    : `${field}.time "${rule.time}"`;
}

function checkFixedTimes(occurrences: IqamaOccurrence[], timezone: string): void {
  const groups = groupByKey(occurrences, (occurrence) => findFixedTimeLabel(occurrence, timezone));
  for (const [label, group] of groups) {
    const [first] = group;
    if (label && first && group.every(({ ruleTime, start }) => ruleTime < start)) {
      const hint = first.prayer === 'fajr' ? FAJR_HINT : TWELVE_HOUR_HINT;
      throw new MosqueFileError(
        `${label} is before the prayer's start on every day on which it applies: it ${formatViolation(first, timezone)}. ${hint}`,
      );
    }
  }
}

/** Throws an InputError for a rule that never takes effect, or that is after its prayer's end. */
export function checkIqamaRules(days: DayTimes[], timezone: string): void {
  const occurrences = listIqamaOccurrences(days);
  checkFixedTimes(occurrences, timezone);

  const violation = occurrences.filter(isOutsidePrayerTime).find(({ field }) => field !== null);
  if (violation) {
    throw new MosqueFileError(
      `${violation.field} (${JSON.stringify(violation.rule)}) ${formatViolation(violation, timezone)}. A rule must be before the prayer's end in every season, and a fixed time must be a 24-hour time.`,
    );
  }
}

/** A timetable's iqama is only warned of, because a mosque may combine two prayers. */
export function listIqamaWarnings(days: DayTimes[], timezone: string): string[] {
  return summarizeWarnings(
    listIqamaOccurrences(days)
      .filter((occurrence) => occurrence.field === null && isOutsidePrayerTime(occurrence))
      .map((occurrence) => ({
        subject: `the timetable's ${occurrence.prayer} iqama`,
        problem: formatViolation(occurrence, timezone),
      })),
  );
}
