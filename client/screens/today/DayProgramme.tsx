import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GroupTitle } from '@/components/GroupTitle';
import { Icon } from '@/components/Icon';
import { TapTarget } from '@/components/TapTarget';
import { useRuntime } from '@/hooks/useRuntime';
import { useUpcomingEvents } from '@/hooks/useUpcomingEvents';
import { useLocalizer } from '@/i18n/localizerContext';
import type { CalendarEvent } from '@/lib/events/calendarEvent';
import { getDayProgramme, hasStartTimeOn } from '@/lib/events/getDayProgramme';
import { addDays, type IsoDate } from '@/lib/time/isoDate';
import { SCREEN_GUTTER, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  date: IsoDate;
}

/** Sits outside the scroll view, so it is visible whatever is above it. */
export function NextEventBar({ date }: Props): ReactNode {
  const { timezone } = useRuntime().config;
  const palette = usePalette();
  const { events, now } = useUpcomingEvents();
  const { nextEvent } = getDayProgramme(events, date, now, timezone);
  if (!nextEvent) return null;
  return (
    <View
      style={[styles.bar, { backgroundColor: palette.greenTint, borderColor: palette.divider }]}
    >
      <EventLine event={nextEvent} date={date} />
    </View>
  );
}

export function OtherEventList({ date }: Props): ReactNode {
  const { timezone } = useRuntime().config;
  const { t } = useLocalizer();
  const { events, now } = useUpcomingEvents();
  const { otherEvents } = getDayProgramme(events, date, now, timezone);
  if (otherEvents.length === 0) return null;
  return (
    <View>
      <GroupTitle title={t('today.programme')} />
      {otherEvents.map((event) => (
        <EventLine key={event.id} event={event} date={date} />
      ))}
    </View>
  );
}

function EventLine({ event, date }: Props & { event: CalendarEvent }): ReactNode {
  const navigation = useNavigation();
  const { timezone } = useRuntime().config;
  const { t, formatTimeOfDay, isolateText, joinCaption } = useLocalizer();

  function formatStart(): string | null {
    if (event.allDay) return t('events.allDay');
    const time = formatTimeOfDay(new Date(event.start));
    if (hasStartTimeOn(event, addDays(date, 1), timezone)) return t('today.tomorrowAt', { time });
    return hasStartTimeOn(event, date, timezone) ? time : null;
  }

  const label = joinCaption([formatStart(), isolateText(event.title)]);
  return (
    <TapTarget
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('EventDetail', { event })}
      style={styles.line}
    >
      <Icon name="calendar-outline" size={18} />
      <AppText variant="compactLabel" color="green" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_GUTTER, borderTopWidth: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  label: { flex: 1 },
});
