import type { CalendarEvent } from '@/lib/events/calendarEvent';

import type { HandoffResult } from './LinkOpener';

export interface CalendarExporter {
  /** "done" means that the editor opened; Android does not report whether the member saved. */
  openEventEditor(event: CalendarEvent): Promise<HandoffResult>;
}
