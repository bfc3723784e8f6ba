import type { ListItemContent } from '@/components/ListItem';
import { useRuntime } from '@/hooks/useRuntime';
import { joinRange } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import { type CalendarEvent, getEventDates, needsEndDate } from '@/lib/events/calendarEvent';

interface EventSchedule {
  /** The times, together with the dates if the event spans several. */
  summaryText: string;
  /** The date and the time, or the start and the end if each needs its own date. */
  rows: ListItemContent[];
}

export function useEventSchedule(event: CalendarEvent): EventSchedule {
  const { timezone } = useRuntime().config;
  const { t, formatDate, formatDateAndTime, formatTimeOfDay } = useLocalizer();
  const start = new Date(event.start);
  const end = new Date(event.end);

  if (needsEndDate(event, timezone)) {
    const startText = formatDateAndTime(start);
    const endText = formatDateAndTime(end);
    return {
      summaryText: joinRange(startText, endText),
      rows: [
        { icon: 'calendar-outline', label: startText, subtitle: t('events.start') },
        { icon: 'time-outline', label: endText, subtitle: t('events.end') },
      ],
    };
  }

  const { first, last } = getEventDates(event, timezone);
  const formatDates = (style: 'longDate' | 'shortDate'): string =>
    joinRange(formatDate(first, style), formatDate(last, style));
  const timeText = event.allDay
    ? t('events.allDay')
    : joinRange(formatTimeOfDay(start), formatTimeOfDay(end));
  return {
    summaryText: first === last ? timeText : formatDates('shortDate'),
    rows: [
      { icon: 'calendar-outline', label: formatDates('longDate'), subtitle: t('events.date') },
      { icon: 'time-outline', label: timeText, subtitle: t('events.time') },
    ],
  };
}
