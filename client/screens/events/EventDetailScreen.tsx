import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PinnedNotice } from '@/components/PinnedNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { Surface } from '@/components/Surface';
import { TextButton } from '@/components/TextButton';
import { useHandoff } from '@/hooks/useHandoff';
import { useRuntime } from '@/hooks/useRuntime';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import type { CalendarEvent } from '@/lib/events/calendarEvent';

import { useEventSchedule } from './useEventSchedule';

export function EventDetailScreen({
  route,
}: StaticScreenProps<{ event: CalendarEvent }>): ReactNode {
  const navigation = useNavigation();
  const { services, stores } = useRuntime();
  const { t, isolateText } = useLocalizer();
  const { failureNotice, openLink, trackHandoff } = useHandoff();
  // A refresh can change or remove the event while this screen is open.
  const cachedEvent = useStore(stores.eventCache, ({ data }) =>
    data?.events.find(({ id }) => id === route.params.event.id),
  );
  const event = cachedEvent ?? route.params.event;
  const { title, location, description } = event;
  const { dateText, timeText } = useEventSchedule(event);

  function addToCalendar(): void {
    void trackHandoff(
      services.calendarExporter.openEventEditor(event),
      joinLabel([title, dateText, timeText, location]),
    );
  }

  return (
    <ScreenFrame title={t('events.detailTitle')} onBack={navigation.goBack}>
      <ScrollContent>
        <AppText role="heading" variant="title" isCentered selectable>
          {isolateText(title)}
        </AppText>
        <ListGroup>
          <ListItem icon="calendar-outline" label={dateText} subtitle={t('events.date')} />
          <ListItem icon="time-outline" label={timeText} subtitle={t('events.time')} />
          {location !== undefined && (
            <ListItem
              icon="location-outline"
              label={isolateText(location)}
              subtitle={t('events.location')}
            />
          )}
        </ListGroup>
        {description !== undefined && (
          <Surface>
            <AppText selectable>{description.split('\n').map(isolateText).join('\n')}</AppText>
          </Surface>
        )}
        <TextButton
          icon="add-circle-outline"
          label={t('events.addToCalendar')}
          onPress={addToCalendar}
        />
        {location !== undefined && (
          <TextButton
            icon="map-outline"
            label={t('events.openInMaps')}
            appearance="secondary"
            onPress={() => openLink({ kind: 'maps', value: location })}
          />
        )}
      </ScrollContent>
      <PinnedNotice notice={failureNotice} />
    </ScreenFrame>
  );
}
