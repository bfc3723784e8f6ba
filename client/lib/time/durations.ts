export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;
export const DAYS_PER_WEEK = 7;

export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}

export function countMinutesBetween(start: Date, end: Date): number {
  return (end.getTime() - start.getTime()) / MINUTE_MS;
}

export function roundToMinute(epochMs: number): Date {
  return new Date(Math.round(epochMs / MINUTE_MS) * MINUTE_MS);
}

/** Rounds up, so the result is 0 only once target is reached. */
export function countUnitsUntil(target: Date, now: Date, unitMs: number): number {
  return Math.max(0, Math.ceil((target.getTime() - now.getTime()) / unitMs));
}

export function splitSeconds(totalSeconds: number): DurationParts {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** False for an isoDateTime after now, whose age is unknown because the clock was set back. */
export function isWithinMaxAge(isoDateTime: string, maxAgeMs: number, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(isoDateTime);
  return ageMs >= 0 && ageMs < maxAgeMs;
}
