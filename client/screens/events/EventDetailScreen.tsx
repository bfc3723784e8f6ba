import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Caption } from '@/components/Caption';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PinnedNotice } from '@/components/PinnedNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { Surface } from '@/components/Surface';
import { TextButton } from '@/components/TextButton';
import { useHandoff } from '@/hooks/useHandoff';
import { useMosqueTimeCaption } from '@/hooks/useMosqueTimeCaption';
import { useRuntime } from '@/hooks/useRuntime';
import { joinLabel } from '@/i18n/joinText';
import { useLocalizer } from '@/i18n/localizerContext';
import type { CalendarEvent } from '@/lib/events/calendarEvent';
import { getEventStatus } from '@/lib/events/eventCache';
import { findEventLinks } from '@/lib/events/eventLinks';
import { capitalizeFirstLetter } from '@/lib/text';

import { AddToCalendarButton } from './AddToCalendarButton';
import { EventLinkItem } from './EventLinkItem';
import { useEventSchedule } from './useEventSchedule';

export function EventDetailScreen({
  route,
}: StaticScreenProps<{ event: CalendarEvent }>): ReactNode {
  const navigation = useNavigation();
  const { config, services, stores } = useRuntime();
  const { t, isolateText } = useLocalizer();
  const mosqueTimeCaption = useMosqueTimeCaption();
  const { failureNotice, openLink, trackHandoff } = useHandoff();
  // A refresh can change or remove the event while this screen is open.
  const cache = useStore(stores.eventCache, ({ data }) => data);
  const event = cache?.events.find(({ id }) => id === route.params.event.id) ?? route.params.event;
  const status = cache ? getEventStatus(cache, event, config.timezone) : 'scheduled';
  const statusNotice =
    status === 'scheduled'
      ? null
      : { title: t(`events.${status}Title`), message: t('events.goBackMessage') };

  const { title, location, description } = event;
  const { rows } = useEventSchedule(event);
  const { locationLinks, descriptionLinks, address } = findEventLinks(event);

  function openEditor(): Promise<void> {
    return trackHandoff(
      services.calendarExporter.openEventEditor(event),
      joinLabel([title, ...rows.map(({ label }) => label), location]),
    );
  }

  return (
    <ScreenFrame title={t('events.detailTitle')} onBack={navigation.goBack}>
      <PinnedNotice notice={statusNotice} />
      <ScrollContent>
        <Caption text={mosqueTimeCaption} />
        <AppText
          role="heading"
          variant="title"
          isCentered
          selectable
          style={status === 'removed' && styles.removedTitle}
        >
          {isolateText(title)}
        </AppText>
        <ListGroup>
          {rows.map((row) => (
            <ListItem key={row.icon} {...row} label={capitalizeFirstLetter(row.label)} />
          ))}
          {location !== undefined && (
            <ListItem
              icon="location-outline"
              label={isolateText(location)}
              subtitle={t('events.location')}
            />
          )}
          {/* A messaging link opens in the video-call app, if that is installed. */}
          {locationLinks.map((link) => (
            <EventLinkItem
              key={link.url}
              link={link}
              onPress={() => openLink({ kind: 'messaging', value: link.url })}
            />
          ))}
        </ListGroup>
        {description !== undefined && (
          <Surface>
            <AppText selectable>{description.split('\n').map(isolateText).join('\n')}</AppText>
          </Surface>
        )}
        {descriptionLinks.length > 0 && (
          <ListGroup>
            {descriptionLinks.map((link) => (
              <EventLinkItem
                key={link.url}
                link={link}
                onPress={() => openLink({ kind: 'webPage', value: link.url })}
              />
            ))}
          </ListGroup>
        )}
        {status === 'scheduled' && <AddToCalendarButton openEditor={openEditor} />}
        {address !== undefined && (
          <TextButton
            icon="map-outline"
            label={t('events.openInMaps')}
            appearance="secondary"
            onPress={() => openLink({ kind: 'maps', value: address })}
          />
        )}
      </ScrollContent>
      <PinnedNotice notice={failureNotice} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  removedTitle: { textDecorationLine: 'line-through' },
});
