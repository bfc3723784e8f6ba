import { joinRange } from '@/i18n/joinText';
import {
  type CalendarEvent,
  getEventDates,
  MAX_EVENT_COUNT,
  needsEndDate,
} from '@/lib/events/calendarEvent';
import type { DroppedRecord } from '@/lib/events/expandSeries';
import { WINDOW_DAYS } from '@/lib/events/parseCalendarFeed';
import { truncateText } from '@/lib/events/truncateText';
import { formatZonedClockTime, getZonedDate } from '@/lib/time/timezone';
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
const SCHEDULE_WIDTH = 'YYYY-MM-DD  hh:mm – hh:mm'.length;
const MAX_DROPPED_RECORD_COUNT = 200;
const MAX_QUOTED_LENGTH = 200;

export const MORE_EVENTS_MESSAGE = `More events follow: members see only the first ${MAX_EVENT_COUNT} of the next ${WINDOW_DAYS} days.`;

// A terminal would execute the escape sequences in a feed's text.
function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

function formatSchedule(event: CalendarEvent, timezone: string): string {
  const { first, last } = getEventDates(event, timezone);
  if (event.allDay) return `${joinRange(first, last)}  All day`;

  const end = new Date(event.end);
  const endDate = needsEndDate(event, timezone) ? `${getZonedDate(end, timezone)} ` : '';
  const startTime = formatZonedClockTime(new Date(event.start), timezone);
  return `${first}  ${joinRange(startTime, endDate + formatZonedClockTime(end, timezone))}`;
}

export function formatEventLine(event: CalendarEvent, timezone: string): string {
  const schedule = formatSchedule(event, timezone).padEnd(SCHEDULE_WIDTH);
  const location = event.location === undefined ? '' : ` (${event.location})`;
  return removeControlCharacters(`${schedule}  ${event.title}${location}`);
}

function formatDroppedRecord({ uid, title, reason }: DroppedRecord): string {
  const shortenText = (text: string): string => truncateText(text, MAX_QUOTED_LENGTH);
  return removeControlCharacters(
    `Dropped "${shortenText(title)}" (UID "${shortenText(uid)}"): ${shortenText(reason)}`,
  );
}

export function formatDroppedRecords(records: DroppedRecord[]): string[] {
  const lines = records.slice(0, MAX_DROPPED_RECORD_COUNT).map(formatDroppedRecord);
  if (records.length > lines.length) lines.push(`Dropped ${records.length} records in total`);
  return lines;
}

export function formatFeedFailure(failure: EventsFailure): string {
  if (failure.status !== 'httpError') return FAILURE_MESSAGES[failure.status];
  if (failure.statusCode !== 404) {
    return `Google Calendar answered with HTTP status ${failure.statusCode}`;
  }
  return 'the calendar is not public, or the ID is wrong (HTTP status 404). In its settings, enable "Make available to public".';
}
