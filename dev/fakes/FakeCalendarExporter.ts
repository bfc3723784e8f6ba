import type { CalendarEvent } from '@/lib/events/calendarEvent';
import type { CalendarExporter } from '@/services/CalendarExporter';
import type { HandoffResult } from '@/services/LinkOpener';

export class FakeCalendarExporter implements CalendarExporter {
  readonly exportedEvents: CalendarEvent[] = [];

  constructor(private readonly onHandoff?: (description: string) => void) {}

  async openEventEditor(event: CalendarEvent): Promise<HandoffResult> {
    this.exportedEvents.push(event);
    this.onHandoff?.(`the event editor: ${event.title}`);
    return { status: 'done' };
  }
}
