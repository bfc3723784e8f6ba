import { groupByKey } from '@/lib/collections';
import { DAY_MS } from '@/lib/time/durations';
import { addDays, type DateRange, type IsoDate } from '@/lib/time/isoDate';
import { convertToWallTime, createZonedInstant, getZonedDate } from '@/lib/time/timezone';

export interface CalendarEvent {
  /** The UID plus the occurrence's original start. */
  id: string;
  title: string;
  description?: string;
  location?: string;
  /** An ISO datetime, or YYYY-MM-DD if allDay. */
  start: string;
  /** Exclusive, in the format of start. */
  end: string;
  allDay: boolean;
}

export const MAX_EVENT_COUNT = 100;

export interface EventList {
  /** Sorted by start. */
  events: CalendarEvent[];
  /** True if MAX_EVENT_COUNT cut off later events. */
  hasMoreEvents: boolean;
}

export interface EventCache extends EventList {
  /** An ISO datetime. */
  fetchedAt: string;
}

/** Epoch milliseconds. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** A span of zero length has not ended at its own instant. */
export function hasEnded({ startMs, endMs }: TimeSpan, nowMs: number): boolean {
  return endMs <= nowMs && startMs < nowMs;
}

export function getTimeSpan({ start, end, allDay }: CalendarEvent, timezone: string): TimeSpan {
  const parseBoundary = (text: string): number =>
    allDay ? createZonedInstant(text, 0, timezone).getTime() : Date.parse(text);
  return { startMs: parseBoundary(start), endMs: parseBoundary(end) };
}

/** An event that ends at midnight does not touch the following date. */
export function getEventDates({ start, end, allDay }: CalendarEvent, timezone: string): DateRange {
  if (allDay) return { first: start, last: addDays(end, -1) };
  const lastInstant = new Date(Math.max(Date.parse(start), Date.parse(end) - 1));
  return {
    first: getZonedDate(new Date(start), timezone),
    last: getZonedDate(lastInstant, timezone),
  };
}

/** True if a timed event's end would be misread without its own date. */
export function needsEndDate(event: CalendarEvent, timezone: string): boolean {
  if (event.allDay) return false;
  const { first, last } = getEventDates(event, timezone);
  const getWallTimeMs = (text: string): number => convertToWallTime(Date.parse(text), timezone);
  const lastsWholeDay = getWallTimeMs(event.end) - getWallTimeMs(event.start) === DAY_MS;
  return first !== last || lastsWholeDay;
}

export function listUpcomingEvents(
  events: CalendarEvent[],
  now: Date,
  timezone: string,
): CalendarEvent[] {
  return events.filter((event) => !hasEnded(getTimeSpan(event, timezone), now.getTime()));
}

/** An event that started before today is grouped under today. */
export function groupEventsByDate(
  events: CalendarEvent[],
  today: IsoDate,
  timezone: string,
): Map<IsoDate, CalendarEvent[]> {
  return groupByKey(events, (event) => {
    const { first } = getEventDates(event, timezone);
    return first < today ? today : first;
  });
}
