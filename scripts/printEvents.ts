import type { MosqueConfig } from '@/lib/config/MosqueConfig';
import { MOSQUE_FILE_NAME } from '@/lib/config/parseMosqueConfig';
import { parseCalendarFeed } from '@/lib/events/parseCalendarFeed';
import { InputError } from '@/lib/InputError';
import { isIsoDate } from '@/lib/time/isoDate';
import { convertFromWallTime } from '@/lib/time/timezone';
import { createCalendarFeedSource, MAX_FEED_BYTES } from '@/services/createCalendarFeedSource';
import type { EventsResult } from '@/services/EventsSource';

import {
  formatDroppedRecords,
  formatEventLine,
  formatFeedFailure,
  MORE_EVENTS_MESSAGE,
} from './events/eventFormats';
import { type CommonOptions, createStaffCommand, runCommand } from './support/command';
import { loadFile } from './support/files';
import { loadConfig } from './support/loadConfig';

interface Options extends CommonOptions {
  feed?: string;
  now?: string;
  json?: boolean;
}

/** A date or time without a UTC offset is in timezone, never in that of the computer. */
function parseNowOption(text: string, timezone: string): Date {
  const [date = '', time = '00:00'] = text.split('T');
  const epochMs = /[Z+-]/.test(time)
    ? Date.parse(text)
    : convertFromWallTime(Date.parse(`${date}T${time}Z`), timezone);
  if (!isIsoDate(date) || Number.isNaN(epochMs)) {
    throw new InputError(
      `--now must be an ISO datetime such as 2027-01-07T10:00:00Z, received "${text}"`,
    );
  }
  return new Date(epochMs);
}

async function loadEvents(
  config: MosqueConfig,
  feedPath: string | undefined,
  now: Date,
): Promise<EventsResult> {
  if (feedPath === undefined) return createCalendarFeedSource(fetch, config).fetchEvents(now);
  return parseCalendarFeed(loadFile(feedPath, MAX_FEED_BYTES).toString(), now, config.timezone);
}

async function printEvents(options: Options): Promise<void> {
  const config = loadConfig(options.configDirectory);
  const now = options.now === undefined ? new Date() : parseNowOption(options.now, config.timezone);
  const result = await loadEvents(config, options.feed, now);
  if (result.status !== 'loaded') {
    const source = options.feed ?? `${MOSQUE_FILE_NAME}: calendarId "${config.calendarId}"`;
    throw new InputError(`${source}: ${formatFeedFailure(result)}`);
  }

  formatDroppedRecords(result.droppedRecords).forEach((line) => console.error(line));
  if (options.json) {
    console.log(JSON.stringify(result.events, null, 2));
    if (result.hasMoreEvents) console.error(MORE_EVENTS_MESSAGE);
    return;
  }

  const lines = result.events.map((event) => formatEventLine(event, config.timezone));
  if (result.hasMoreEvents) lines.push(MORE_EVENTS_MESSAGE);
  console.log(lines.join('\n') || 'No upcoming events');
}

runCommand(
  createStaffCommand('events:print', 'Prints the events that members see.')
    .option('--feed <file>', "read an iCalendar file instead of the mosque's calendar")
    .option('--now <datetime>', 'ISO datetime at which the list starts (default: the current time)')
    .option('--json', 'print the events as JSON')
    .action(printEvents),
);
