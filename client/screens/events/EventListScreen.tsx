import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';

import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';

import { EventSections } from './EventSections';
import { FeedStatusMessage } from './FeedStatusMessage';

export function EventListScreen(): ReactNode {
  const { eventFeed, stores } = useRuntime();
  const { t } = useLocalizer();
  const cache = useStore(stores.eventCache, ({ data }) => data);

  useFocusEffect(useCallback(() => void eventFeed.refreshStaleEvents(), [eventFeed]));

  return (
    <ScreenFrame title={t('tabs.events')}>
      {cache ? (
        <EventSections cache={cache} />
      ) : (
        <ScrollContent>
          <FeedStatusMessage cacheState="missing" />
        </ScrollContent>
      )}
    </ScreenFrame>
  );
}
