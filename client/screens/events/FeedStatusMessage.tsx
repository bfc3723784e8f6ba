import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { StatusMessage } from '@/components/StatusMessage';
import { TextButton } from '@/components/TextButton';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';

interface Props {
  cacheState: 'missing' | 'outdated';
}

/** The loading or error state, shown while the cache cannot tell which events are upcoming. */
export function FeedStatusMessage({ cacheState }: Props): ReactNode {
  const { eventFeed } = useRuntime();
  const { t } = useLocalizer();
  const { isRefreshing, failure } = useStore(eventFeed.status);
  const isBeforeFirstRequest = cacheState === 'missing' && failure === null;
  if (isRefreshing || isBeforeFirstRequest) {
    return <StatusMessage icon="spinner" title={t('events.loading')} />;
  }

  const isConnectionFailure = failure === 'unreachable' || failure === 'timeout';
  const message = t(isConnectionFailure ? 'events.connectionError' : 'events.calendarError');
  return (
    <StatusMessage
      icon="cloud-offline-outline"
      title={t(cacheState === 'missing' ? 'events.errorTitle' : 'events.outdatedTitle')}
      message={failure === null ? undefined : message}
    >
      <TextButton label={t('common.retry')} onPress={eventFeed.refreshEvents} />
    </StatusMessage>
  );
}
