import { useCallback, useSyncExternalStore } from 'react';

import { useLocalizer } from '@/i18n/localizerContext';
import type { Notice } from '@/i18n/Notice';
import { combineSubscriptions } from '@/services/Unsubscribe';
import { findStorageFault, listStores, syncAllStores } from '@/stores/createStores';

import { useRuntime } from './useRuntime';

export function useStorageNotice(): Notice | null {
  const { stores } = useRuntime();
  const { t } = useLocalizer();
  const subscribeToStores = useCallback(
    (listener: () => void) =>
      combineSubscriptions(listStores(stores).map((store) => store.subscribe(listener))),
    [stores],
  );
  const fault = useSyncExternalStore(subscribeToStores, () => findStorageFault(stores));
  if (!fault) return null;

  const retryAction = { label: t('common.retry'), onPress: () => syncAllStores(stores) };
  return {
    title: t(`storage.${fault}.title`),
    message: t(`storage.${fault}.message`),
    action: fault === 'newerVersion' ? undefined : retryAction,
  };
}
