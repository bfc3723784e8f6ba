import { padNumber } from '@/lib/text';

import { MINUTES_PER_DAY } from './durations';

/** A time of day as HH:mm, from 00:00 to 23:59. */
export type ClockTime = string;

export const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
export const NOON_MINUTE = 12 * 60;

/** Returns the minutes since midnight. */
export function parseClockTime(clockTime: ClockTime): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** minuteOfDay may lie in the previous or the next day. */
export function formatClockTime(minuteOfDay: number): ClockTime {
  const minutes = (minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}
