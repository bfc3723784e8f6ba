import { joinRange } from '@/i18n/joinText';
import { type CalendarEvent, getEventDates } from '@/lib/events/calendarEvent';
import type { DroppedRecord } from '@/lib/events/expandSeries';
import { formatZonedClockTime } from '@/lib/time/timezone';
import { FEED_TIMEOUT_MS, MAX_FEED_BYTES } from '@/services/createCalendarFeedSource';
import type { EventsFailure } from '@/services/EventsSource';

const FAILURE_MESSAGES = {
  notCalendar:
    'the content is not an iCalendar feed, because it does not start with BEGIN:VCALENDAR',
  truncated: 'the feed is truncated, because it does not end with END:VCALENDAR',
  timeout: `the request exceeded the timeout of ${FEED_TIMEOUT_MS} ms`,
  unreachable: 'the connection to Google Calendar failed',
  tooLarge: `the feed exceeds ${MAX_FEED_BYTES / 1e6} MB`,
};

// A terminal would execute the escape sequences in a feed's text.
function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

export function formatEventLine(event: CalendarEvent, timezone: string): string {
  const { first, last } = getEventDates(event, timezone);
  const times = event.allDay
    ? 'All day'
    : joinRange(
        formatZonedClockTime(new Date(event.start), timezone),
        formatZonedClockTime(new Date(event.end), timezone),
      );
  const location = event.location === undefined ? '' : ` (${event.location})`;
  return removeControlCharacters(
    `${joinRange(first, last)}  ${times.padEnd(13)}  ${event.title}${location}`,
  );
}

export function formatDroppedRecord({ uid, title, reason }: DroppedRecord): string {
  return removeControlCharacters(`Dropped "${title}" (UID "${uid}"): ${reason}`);
}

export function formatFeedFailure(failure: EventsFailure): string {
  if (failure.status !== 'httpError') return FAILURE_MESSAGES[failure.status];
  if (failure.statusCode !== 404) {
    return `Google Calendar answered with HTTP status ${failure.statusCode}`;
  }
  return 'the calendar is not public, or the ID is wrong (HTTP status 404). In its settings, enable "Make available to public".';
}
