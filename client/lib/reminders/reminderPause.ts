import { countDaysBetween, type IsoDate } from '@/lib/time/isoDate';

export const MAX_PAUSE_DAYS = 60;

/** Such a pause was set with a wrong clock, and must not apply after the clock is corrected. */
export function exceedsMaxPause(pausedUntil: IsoDate | null, today: IsoDate): boolean {
  return pausedUntil !== null && countDaysBetween(today, pausedUntil) > MAX_PAUSE_DAYS;
}

/** Reminders resume at 00:00 mosque time on the returned date. It is null without a pause. */
export function findResumeDate(pausedUntil: IsoDate | null, today: IsoDate): IsoDate | null {
  const isActive =
    pausedUntil !== null && pausedUntil > today && !exceedsMaxPause(pausedUntil, today);
  return isActive ? pausedUntil : null;
}
