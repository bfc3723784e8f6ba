import { DAYS_PER_WEEK } from '@/lib/time/durations';
import { addDays, getNextFriday } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';

import type { CongregationTime } from './DayTimes';
import { getDayTimes } from './getDayTimes';
import type { PrayerConfig } from './PrayerConfig';

/** Returns all Juma sittings of the first Friday that has a sitting after now. */
export function listUpcomingSittings(config: PrayerConfig, now: Date): CongregationTime[] {
  const friday = getNextFriday(getZonedDate(now, config.timezone));
  const { jumaSittings } = getDayTimes(config, friday);
  return jumaSittings.some(({ time }) => time > now)
    ? jumaSittings
    : getDayTimes(config, addDays(friday, DAYS_PER_WEEK)).jumaSittings;
}
