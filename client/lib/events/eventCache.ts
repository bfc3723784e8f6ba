import { DAY_MS } from '@/lib/time/durations';

import { type CalendarEvent, type EventCache, getTimeSpan, hasEnded } from './calendarEvent';

/** "removed" covers a cancelled, a deleted and a rescheduled event, which the feed does not tell apart. */
export type EventStatus = 'scheduled' | 'ended' | 'removed';

const OUTDATED_AGE_MS = 7 * DAY_MS;

/** True after a week without a download, and when a capped list has no event left. */
export function isCacheOutdated(cache: EventCache, now: Date, timezone: string): boolean {
  // A download under a clock that was ahead covers the wrong dates too.
  const ageMs = Math.abs(now.getTime() - Date.parse(cache.fetchedAt));
  return (
    ageMs > OUTDATED_AGE_MS ||
    (cache.hasMoreEvents &&
      cache.events.every((event) => hasEnded(getTimeSpan(event, timezone), now.getTime())))
  );
}

/** event is from this cache or an earlier one. */
export function getEventStatus(
  cache: EventCache,
  event: CalendarEvent,
  timezone: string,
): EventStatus {
  if (cache.events.some(({ id }) => id === event.id)) return 'scheduled';

  const timeSpan = getTimeSpan(event, timezone);
  if (hasEnded(timeSpan, Date.parse(cache.fetchedAt))) return 'ended';

  const isBeyondCap =
    cache.hasMoreEvents &&
    cache.events.every((other) => getTimeSpan(other, timezone).startMs < timeSpan.startMs);
  return isBeyondCap ? 'scheduled' : 'removed';
}
