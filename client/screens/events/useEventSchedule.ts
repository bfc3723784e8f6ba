import { useRuntime } from '@/hooks/useRuntime';
import { joinRange } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { type CalendarEvent, getEventDates } from '@/lib/events/calendarEvent';

interface EventSchedule {
  dateText: string;
  timeText: string;
  /** The times, together with the dates if the event spans several. */
  summaryText: string;
}

export function useEventSchedule(event: CalendarEvent): EventSchedule {
  const { timezone } = useRuntime().config;
  const { t, formatDate, formatDateAndTime, formatTimeOfDay } = useLocalizer();
  const { first, last } = getEventDates(event, timezone);
  const start = new Date(event.start);
  const end = new Date(event.end);

  const timeText = event.allDay
    ? t('events.allDay')
    : joinRange(formatTimeOfDay(start), formatTimeOfDay(end));
  const dateText = joinRange(formatDate(first, 'longDate'), formatDate(last, 'longDate'));
  if (first === last) return { dateText, timeText, summaryText: timeText };

  const summaryText = event.allDay
    ? joinRange(formatDate(first, 'shortDate'), formatDate(last, 'shortDate'))
    : joinRange(formatDateAndTime(start), formatDateAndTime(end));
  return { dateText, timeText, summaryText };
}
