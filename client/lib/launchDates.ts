import type { IsoDate } from '@/lib/time/isoDate';

/**
 * Expired data is deleted only after launches on 30 further dates. Counting launches in place of
 * elapsed days means that a wrong clock cannot shorten this period.
 */
export const MAX_LAUNCH_DATES = 31;

/** Returns the latest distinct launch dates, at most MAX_LAUNCH_DATES. */
export function addLaunchDate(launchDates: IsoDate[], today: IsoDate): IsoDate[] {
  return [...launchDates.filter((date) => date !== today), today].slice(-MAX_LAUNCH_DATES);
}
