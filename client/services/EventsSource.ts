import type { ParsedFeed } from '@/lib/events/parseCalendarFeed';

export type EventsResult =
  | ParsedFeed
  | { status: 'timeout' | 'unreachable' | 'tooLarge' }
  | { status: 'httpError'; statusCode: number };

export type EventsFailure = Exclude<EventsResult, { status: 'loaded' }>;

export interface EventsSource {
  fetchEvents(now: Date): Promise<EventsResult>;
}
