import { groupByKey } from '@/lib/collections';
import { DAY_MS } from '@/lib/time/durations';
import { addDays } from '@/lib/time/isoDate';
import { getZonedDate } from '@/lib/time/timezone';

import type { CalendarEvent } from './calendarEvent';
import { createCalendarEvents } from './createCalendarEvents';
import { type DroppedRecord, expandSeries } from './expandSeries';
import { getText, parseFeedRecords } from './feedRecords';

export type ParsedFeed =
  | { status: 'loaded'; events: CalendarEvent[]; droppedRecords: DroppedRecord[] }
  | { status: 'notCalendar' | 'truncated' };

const WINDOW_DAYS = 90;
// A record's dates may be written in any timezone.
const PAST_MARGIN_DAYS = 2;
const FEED_END = 'END:VCALENDAR';

/** Returns the events from now to 90 days ahead. timezone is the mosque's. */
export function parseCalendarFeed(feedText: string, now: Date, timezone: string): ParsedFeed {
  const text = feedText.trim();
  if (!/^BEGIN:VCALENDAR/i.test(text)) return { status: 'notCalendar' };
  if (text.slice(text.lastIndexOf('\n') + 1).toUpperCase() !== FEED_END) {
    return { status: 'truncated' };
  }

  const window = { startMs: now.getTime(), endMs: now.getTime() + WINDOW_DAYS * DAY_MS, timezone };
  const records = parseFeedRecords(text, addDays(getZonedDate(now, timezone), -PAST_MARGIN_DAYS));
  const recordsByUid = groupByKey(records, (record) => getText(record, 'UID'));
  const series = [...recordsByUid].map(([uid, seriesRecords]) =>
    expandSeries(uid, seriesRecords, window),
  );
  return {
    status: 'loaded',
    events: createCalendarEvents(series.flatMap(({ occurrences }) => occurrences)),
    droppedRecords: series.flatMap(({ droppedRecords }) => droppedRecords),
  };
}
