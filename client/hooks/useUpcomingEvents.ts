import { useStore } from 'zustand';

import { type CalendarEvent, listUpcomingEvents } from '@/lib/events/calendarEvent';
import { MINUTE_MS } from '@/lib/time/durations';

import { useCurrentTime } from './useCurrentTime';
import { useRuntime } from './useRuntime';

/** Returns the cached events that have not ended, and the time at which that was evaluated. */
export function useUpcomingEvents(): { events: CalendarEvent[]; now: Date } {
  const { config, stores } = useRuntime();
  const cachedEvents = useStore(stores.eventCache, ({ data }) => data?.events);
  const now = useCurrentTime(MINUTE_MS);
  return { events: listUpcomingEvents(cachedEvents ?? [], now, config.timezone), now };
}
