import { groupByKey } from '@/lib/collections';
import { DAY_MS } from '@/lib/time/durations';
import { addDays } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';

import { type EventList, MAX_EVENT_COUNT } from './calendarEvent';
import { createCalendarEvents } from './createCalendarEvents';
import { type DroppedRecord, expandSeries, type Occurrence } from './expandSeries';
import { type FeedRecord, getText, parseFeedRecords } from './feedRecords';

export interface LoadedFeed extends EventList {
  status: 'loaded';
  droppedRecords: DroppedRecord[];
}

export type ParsedFeed = LoadedFeed | { status: 'notCalendar' | 'truncated' };

export const WINDOW_DAYS = 90;
// A record's dates may be written in any timezone.
const PAST_MARGIN_DAYS = 2;
const LINE_FOLD_PATTERN = /\r?\n[ \t]/g;

function isComplete(unfoldedText: string): boolean {
  const lastComponent = unfoldedText.slice(unfoldedText.lastIndexOf('\nBEGIN:') + 1);
  return /\nEND:VCALENDAR/i.test(lastComponent);
}

function expandRecords(records: FeedRecord[], now: Date, timezone: string): LoadedFeed {
  const window = { startMs: now.getTime(), endMs: now.getTime() + WINDOW_DAYS * DAY_MS, timezone };
  const droppedRecords: DroppedRecord[][] = [];
  let occurrences: Occurrence[] = [];

  for (const [uid, seriesRecords] of groupByKey(records, (record) => getText(record, 'UID'))) {
    const series = expandSeries(uid, seriesRecords, window);
    droppedRecords.push(series.droppedRecords);
    if (series.occurrences.length === 0) continue;

    // One occurrence beyond the cap shows that more follow. Later ones need not be expanded.
    occurrences = [...occurrences, ...series.occurrences]
      .sort((left, right) => left.startMs - right.startMs)
      .slice(0, MAX_EVENT_COUNT + 1);
    window.endMs = occurrences[MAX_EVENT_COUNT]?.startMs ?? window.endMs;
  }

  return {
    status: 'loaded',
    events: createCalendarEvents(occurrences.slice(0, MAX_EVENT_COUNT)),
    hasMoreEvents: occurrences.length > MAX_EVENT_COUNT,
    droppedRecords: droppedRecords.flat(),
  };
}

/** Returns the first 100 events from now to 90 days ahead. timezone is the mosque's. */
export function parseCalendarFeed(feedText: string, now: Date, timezone: string): ParsedFeed {
  const text = feedText.trim().replace(LINE_FOLD_PATTERN, '');
  if (!/^BEGIN:VCALENDAR/i.test(text)) return { status: 'notCalendar' };
  if (!isComplete(text)) return { status: 'truncated' };

  const cutoffDate = addDays(getZonedDate(now, timezone), -PAST_MARGIN_DAYS);
  return expandRecords(parseFeedRecords(text, cutoffDate), now, timezone);
}
