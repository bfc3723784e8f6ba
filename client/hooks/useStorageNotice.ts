import { useCallback, useSyncExternalStore } from 'react';

import type { Notice } from '@/components/Notice';
import { useLocalizer } from '@/i18n/localizerContext';
import { combineSubscriptions } from '@/services/Unsubscribe';
import { findStorageError, listStores, syncAllStores } from '@/stores/createStores';

import { useRuntime } from './useRuntime';

export function useStorageNotice(): Notice | null {
  const { stores } = useRuntime();
  const { t } = useLocalizer();
  const subscribeToStores = useCallback(
    (listener: () => void) =>
      combineSubscriptions(listStores(stores).map((store) => store.subscribe(listener))),
    [stores],
  );
  const error = useSyncExternalStore(subscribeToStores, () => findStorageError(stores));
  if (!error) return null;

  const retryAction = { label: t('common.retry'), onPress: () => syncAllStores(stores) };
  return {
    title: t(`storage.${error}.title`),
    message: t(`storage.${error}.message`),
    action: error === 'newerVersion' ? undefined : retryAction,
  };
}
