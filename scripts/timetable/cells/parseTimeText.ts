import type { PrayerKey } from '@/lib/prayer/prayerKeys';
import { convertToLatinDigits } from '@/lib/text';

const TIME_PATTERN =
  /^(?<hour>[01]?\d|2[0-4])(?:\.| ?[:h] ?)(?<minute>[0-5]\d)(?::[0-5]\d(?:\.\d+)?)? ?(?:(?<am>a\.? ?m\.?|a|ص)|(?<pm>p\.? ?m\.?|p|م)|uhr|h)?$/i;
// The lookarounds exclude the parts of a date such as 01.02.2027.
const EMBEDDED_TIME_PATTERN = /(?<!\d[.:]?)\d\d?[.:h][0-5]\d(?!\.?\d)/g;
const TIME_SEPARATOR_PATTERN = / ?[/,;&|+] ?| (?:and|und|i|ve|et|و) |(?<![:h]) (?=\d)/i;
const DELAY_PATTERN = /^\+? ?(?<minutes>\d{1,3})(?: ?min(?:s|ute[ns]?|uta)?\.?)?(?: after)?$/i;
const BLANK_PATTERN = /^[\p{Dash}: ]*$/u;

/** A table may omit sunrise. */
export const MIN_TIMES_PER_DAY = 5;
// A larger number is more likely a time without its colon, such as 130 for 1:30.
const MAX_DELAY_MINUTES = 120;
const HOURS_PER_HALF_DAY = 12;
const MINUTES_PER_HOUR = 60;

// A time without AM or PM lies in the 12 hours from this hour on.
const EARLIEST_HOURS: Record<PrayerKey, number> = {
  fajr: 0,
  sunrise: 1,
  dhuhr: 9,
  asr: 11,
  maghrib: 13,
  isha: 15,
};

export function isTimeText(text: string): boolean {
  return TIME_PATTERN.test(convertToLatinDigits(text));
}

/** True for an empty cell, a dash and "--:--". */
export function isBlankText(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

/** Counts the times anywhere in text, which may also hold words. */
export function countEmbeddedTimes(text: string): number {
  return convertToLatinDigits(text).match(EMBEDDED_TIME_PATTERN)?.length ?? 0;
}

/** Returns the minutes since midnight, which may exceed a day for Isha. Seconds are dropped. */
export function parseTimeText(text: string, prayer: PrayerKey): number | null {
  const groups = TIME_PATTERN.exec(convertToLatinDigits(text))?.groups;
  if (!groups) return null;

  let hour = Number(groups.hour);
  if (hour >= 1 && hour <= HOURS_PER_HALF_DAY) {
    hour %= HOURS_PER_HALF_DAY;
    if (groups.pm) hour += HOURS_PER_HALF_DAY;
    while (!groups.am && !groups.pm && hour < EARLIEST_HOURS[prayer]) hour += HOURS_PER_HALF_DAY;
  }
  return hour * MINUTES_PER_HOUR + Number(groups.minute);
}

/** Returns the minutes since midnight of each sitting in "12:45/1:30", in ascending order. */
export function parseJumaText(text: string): number[] | null {
  const sittings = convertToLatinDigits(text)
    .split(TIME_SEPARATOR_PATTERN)
    .map((timeText) => parseTimeText(timeText, 'dhuhr'));
  return sittings.every((sitting) => sitting !== null)
    ? sittings.sort((left, right) => left - right)
    : null;
}

/** Returns the minutes of "10", "+10" or "10 min after". */
export function parseDelayText(text: string): number | null {
  const minutes = DELAY_PATTERN.exec(convertToLatinDigits(text))?.groups?.minutes;
  return minutes && Number(minutes) <= MAX_DELAY_MINUTES ? Number(minutes) : null;
}
