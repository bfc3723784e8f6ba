import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TapTarget } from '@/components/TapTarget';
import { useRuntime } from '@/hooks/useRuntime';
import { useUpcomingEvents } from '@/hooks/useUpcomingEvents';
import { useLocalizer } from '@/i18n/localizerContext';
import { type CalendarEvent, findEventOnDate, getEventDates } from '@/lib/events/calendarEvent';
import type { IsoDate } from '@/lib/time/isoDate';
import { SPACING } from '@/theme/metrics';

interface Props {
  date: IsoDate;
}

export function NextEventLine({ date }: Props): ReactNode {
  const { timezone } = useRuntime().config;
  const event = findEventOnDate(useUpcomingEvents().events, date, timezone);
  return event && <EventLink event={event} date={date} />;
}

function EventLink({ event, date }: Props & { event: CalendarEvent }): ReactNode {
  const navigation = useNavigation();
  const { timezone } = useRuntime().config;
  const { formatTimeOfDay, isolateText, joinCaption } = useLocalizer();
  const hasStartTime = !event.allDay && getEventDates(event, timezone).first === date;
  const label = joinCaption([
    hasStartTime && formatTimeOfDay(new Date(event.start)),
    isolateText(event.title),
  ]);
  return (
    <TapTarget
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('EventDetail', { event })}
      style={styles.line}
    >
      <Icon name="calendar-outline" size={18} />
      <AppText variant="section" color="green" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  label: { flex: 1 },
});
