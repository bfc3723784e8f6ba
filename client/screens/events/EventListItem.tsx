import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Surface } from '@/components/Surface';
import { TapTarget } from '@/components/TapTarget';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import type { CalendarEvent } from '@/lib/events/calendarEvent';
import { RADIUS, SPACING } from '@/theme/metrics';

import { useEventSchedule } from './useEventSchedule';

interface Props {
  event: CalendarEvent;
  isInProgress: boolean;
}

export function EventListItem({ event, isInProgress }: Props): ReactNode {
  const navigation = useNavigation();
  const { t, isolateText } = useLocalizer();
  const { summaryText } = useEventSchedule(event);
  return (
    <TapTarget
      role="button"
      aria-label={joinLabel([
        event.title,
        summaryText,
        event.location,
        isInProgress && t('events.inProgress'),
      ])}
      onPress={() => navigation.navigate('EventDetail', { event })}
    >
      <Surface style={styles.card}>
        <IconTile icon={event.allDay ? 'calendar-outline' : 'time-outline'} size={44} />
        <View style={styles.texts}>
          {isInProgress && <Badge tone="gold" label={t('events.inProgress')} />}
          <AppText variant="name" numberOfLines={3}>
            {isolateText(event.title)}
          </AppText>
          <AppText variant="section" color="green">
            {summaryText}
          </AppText>
          {event.location !== undefined && (
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {isolateText(event.location)}
            </AppText>
          )}
        </View>
      </Surface>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.event,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
});
