import type { CalendarEvent } from '@/lib/events/calendarEvent';
import type { EventsResult, EventsSource } from '@/services/EventsSource';

export const LECTURE: CalendarEvent = {
  id: 'lecture',
  title: 'Evening lecture',
  description: 'Tea afterwards.',
  location: 'Main hall, Berlin',
  start: '2027-01-07T18:30:00.000Z',
  end: '2027-01-07T20:00:00.000Z',
  allDay: false,
};

export const YOUTH_CAMP: CalendarEvent = {
  id: 'camp',
  title: 'Youth camp',
  start: '2027-01-09',
  end: '2027-01-11',
  allDay: true,
};

export class FakeEventsSource implements EventsSource {
  events = [LECTURE, YOUTH_CAMP];
  hasMoreEvents = false;
  isOffline = false;
  requestCount = 0;

  async fetchEvents(): Promise<EventsResult> {
    this.requestCount += 1;
    return this.isOffline
      ? { status: 'unreachable' }
      : {
          status: 'loaded',
          events: this.events,
          hasMoreEvents: this.hasMoreEvents,
          droppedRecords: [],
        };
  }
}
