import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent } from '@/lib/events/calendarEvent';
import { addDays } from '@/lib/time/isoDate';
import type { CalendarExporter } from '@/services/CalendarExporter';

import { attemptHandoff } from './attemptHandoff';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

// For an all-day event iOS takes local midnights with an inclusive end, and Android takes UTC
// midnights with an exclusive end.
function getEditorDates({ start, end, allDay }: CalendarEvent): { startDate: Date; endDate: Date } {
  if (allDay && Platform.OS === 'ios') {
    return {
      startDate: new Date(`${start}T00:00:00`),
      endDate: new Date(`${addDays(end, -1)}T00:00:00`),
    };
  }
  return { startDate: new Date(start), endDate: new Date(end) };
}

async function openSystemEditor(event: CalendarEvent): Promise<void> {
  if (
    Platform.OS === 'ios' &&
    parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  ) {
    await requestCalendarPermissionsAsync();
  }
  const { title, location, description: notes, allDay } = event;
  await createEventInCalendarAsync({ title, location, notes, allDay, ...getEditorDates(event) });
}

export const deviceCalendarExporter: CalendarExporter = {
  openEventEditor: (event) => attemptHandoff(openSystemEditor(event)),
};
