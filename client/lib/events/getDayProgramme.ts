import { NOON_MINUTE } from '@/lib/time/clockTime';
import { addDays, isInRange, type IsoDate } from '@/lib/time/isoDate';
import { getZonedDate, getZonedMinuteOfDay } from '@/lib/time/timezone';

import { type CalendarEvent, getEventDates } from './calendarEvent';

const EVENING_START_MINUTE = 17 * 60;

interface DayProgramme {
  /** In the evening of the current date this can be an event of the next morning. */
  nextEvent: CalendarEvent | undefined;
  /** The events that start on the date at a time of day come first. */
  otherEvents: CalendarEvent[];
}

export function hasStartTimeOn(event: CalendarEvent, date: IsoDate, timezone: string): boolean {
  return !event.allDay && getZonedDate(new Date(event.start), timezone) === date;
}

function findNextMorningEvent(
  events: CalendarEvent[],
  date: IsoDate,
  now: Date,
  timezone: string,
): CalendarEvent | undefined {
  const isEvening = getZonedMinuteOfDay(now, timezone) >= EVENING_START_MINUTE;
  if (!isEvening || date !== getZonedDate(now, timezone)) return undefined;
  const tomorrow = addDays(date, 1);
  return events.find(
    (event) =>
      hasStartTimeOn(event, tomorrow, timezone) &&
      getZonedMinuteOfDay(new Date(event.start), timezone) < NOON_MINUTE,
  );
}

/** events must be sorted by start, and contain none that has ended. */
export function getDayProgramme(
  events: CalendarEvent[],
  date: IsoDate,
  now: Date,
  timezone: string,
): DayProgramme {
  const dayEvents = events.filter((event) => isInRange(date, getEventDates(event, timezone)));
  const timedEvents = dayEvents.filter((event) => hasStartTimeOn(event, date, timezone));
  const untimedEvents = dayEvents.filter((event) => !timedEvents.includes(event));
  const nextEvent =
    timedEvents.find(({ start }) => new Date(start) >= now) ??
    findNextMorningEvent(events, date, now, timezone) ??
    timedEvents.at(-1);
  return {
    nextEvent,
    otherEvents: [...timedEvents, ...untimedEvents].filter((event) => event !== nextEvent),
  };
}
