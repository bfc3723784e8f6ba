import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';

import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { StatusMessage } from '@/components/StatusMessage';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';

import { EventSections } from './EventSections';

export function EventListScreen(): ReactNode {
  const { eventFeed, stores } = useRuntime();
  const { t } = useLocalizer();
  const fetchedAt = useStore(stores.eventCache, ({ data }) => data?.fetchedAt);

  useFocusEffect(useCallback(() => void eventFeed.refreshStaleEvents(), [eventFeed]));

  return (
    <ScreenFrame title={t('tabs.events')}>
      {fetchedAt === undefined ? (
        <ScrollContent>
          <FirstLoadStatus />
        </ScrollContent>
      ) : (
        <EventSections fetchedAt={fetchedAt} />
      )}
    </ScreenFrame>
  );
}

function FirstLoadStatus(): ReactNode {
  const { eventFeed } = useRuntime();
  const { t } = useLocalizer();
  const { isRefreshing, failure } = useStore(eventFeed.status);
  if (isRefreshing || failure === null) {
    return <StatusMessage icon="spinner" title={t('events.loading')} />;
  }

  const isConnectionFailure = failure === 'unreachable' || failure === 'timeout';
  return (
    <StatusMessage
      icon="cloud-offline-outline"
      title={t('events.errorTitle')}
      message={t(isConnectionFailure ? 'events.connectionError' : 'events.calendarError')}
    >
      <TextButton label={t('common.retry')} onPress={eventFeed.refreshEvents} />
    </StatusMessage>
  );
}
