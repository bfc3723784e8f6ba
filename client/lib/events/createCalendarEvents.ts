import type { CalendarEvent } from './calendarEvent';
import { convertHtmlToText } from './convertHtmlToText';
import type { Occurrence } from './expandSeries';
import { type FeedRecord, getText } from './feedRecords';
import { formatFeedTime } from './feedTime';
import { replaceConferenceBlocks } from './replaceConferenceBlocks';
import { truncateText } from './truncateText';

type RecordTexts = Pick<CalendarEvent, 'description' | 'location'>;

const MAX_LINE_LENGTH = 1000;
const MAX_DESCRIPTION_LENGTH = 8000;
// AsyncStorage on Android cannot read a value over 2 MB.
const MAX_CACHE_BYTES = 1_900_000;

function decodeTexts(record: FeedRecord): RecordTexts {
  const description = replaceConferenceBlocks(convertHtmlToText(getText(record, 'DESCRIPTION')));
  return {
    description: description || undefined,
    location: truncateText(getText(record, 'LOCATION'), MAX_LINE_LENGTH) || undefined,
  };
}

function truncateDescriptions(events: CalendarEvent[], maxLength: number): CalendarEvent[] {
  return events.map((event) => ({
    ...event,
    description: event.description && truncateText(event.description, maxLength),
  }));
}

/** Terminates because the limits on the other fields keep 100 events below MAX_CACHE_BYTES. */
function limitCacheSize(events: CalendarEvent[]): CalendarEvent[] {
  let maxLength = MAX_DESCRIPTION_LENGTH;
  let limitedEvents = truncateDescriptions(events, maxLength);
  while (new TextEncoder().encode(JSON.stringify(limitedEvents)).length > MAX_CACHE_BYTES) {
    maxLength = Math.ceil(maxLength / 2);
    limitedEvents = truncateDescriptions(events, maxLength);
  }
  return limitedEvents;
}

/** Decodes the texts of each record once, however many of its occurrences are listed. */
export function createCalendarEvents(occurrences: Occurrence[]): CalendarEvent[] {
  const textsByRecord = new Map<FeedRecord, RecordTexts>();
  const events: CalendarEvent[] = [];
  for (const { id, record, title, start, startMs, end } of occurrences) {
    const texts = textsByRecord.get(record) ?? decodeTexts(record);
    textsByRecord.set(record, texts);
    events.push({
      id,
      title: truncateText(title, MAX_LINE_LENGTH),
      ...texts,
      start: formatFeedTime(start, startMs),
      end: formatFeedTime(end),
      allDay: start.isDate,
    });
  }
  return limitCacheSize(events);
}
