import { parseCalendarFeed } from '@/lib/events/parseCalendarFeed';

import type { EventsFailure, EventsSource } from './EventsSource';

export const FEED_TIMEOUT_MS = 10_000;
export const MAX_FEED_BYTES = 20_000_000;

export type FetchFeed = (
  url: string,
  options: { signal: AbortSignal; credentials: 'omit' },
) => Promise<Pick<Response, 'status' | 'body'>>;

interface FeedOptions {
  calendarId: string;
  timezone: string;
  timeoutMs?: number;
}

/** Returns null as soon as the body exceeds MAX_FEED_BYTES. */
async function readBody(body: ReadableStream<Uint8Array>): Promise<string | null> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > MAX_FEED_BYTES) return null;
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

/** Reads a public Google Calendar. This is the only request that the app makes. */
export function createCalendarFeedSource(
  fetchFeed: FetchFeed,
  { calendarId, timezone, timeoutMs = FEED_TIMEOUT_MS }: FeedOptions,
): EventsSource {
  const url = `https://calendar.google.com/calendar/ical/${encodeURIComponent(calendarId)}/public/basic.ics`;

  async function fetchFeedText(): Promise<string | EventsFailure> {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const { status, body } = await fetchFeed(url, {
        signal: controller.signal,
        credentials: 'omit',
      });
      if (status !== 200 || !body) return { status: 'httpError', statusCode: status };
      return (await readBody(body)) ?? { status: 'tooLarge' };
    } catch {
      return { status: controller.signal.aborted ? 'timeout' : 'unreachable' };
    } finally {
      clearTimeout(timeout);
      // Stops the download of a body that was not read to its end.
      controller.abort();
    }
  }

  return {
    async fetchEvents(now) {
      const result = await fetchFeedText();
      return typeof result === 'string' ? parseCalendarFeed(result, now, timezone) : result;
    },
  };
}
