import { useStore } from 'zustand';

import type { Notice } from '@/components/Notice';
import { useLocalizer } from '@/i18n/localizerContext';
import { findUnreportedCopy } from '@/stores/createDamagedCopyStore';
import { findStorageError, listStores, syncAllStores } from '@/stores/createStores';

import { useCombinedStores } from './useCombinedStores';
import { useRuntime } from './useRuntime';

// The other stores hold nothing that the member would have to enter again.
const REPORTED_STORES = ['prayerLogs', 'reminderSettings', 'preferences'] as const;

/** Reports a failure of the storage, or else a stored value that was damaged. */
export function useStorageNotice(): Notice | null {
  const { stores } = useRuntime();
  const { t } = useLocalizer();
  const error = useCombinedStores(listStores(stores), () => findStorageError(stores));
  const copies = useStore(stores.damagedCopies, ({ data }) => data);

  if (error) {
    const retryAction = { label: t('common.retry'), onPress: () => syncAllStores(stores) };
    return {
      title: t(`storage.${error}.title`),
      message: t(`storage.${error}.message`),
      action: error === 'newerVersion' ? undefined : retryAction,
    };
  }

  for (const storeName of REPORTED_STORES) {
    const copyKey = findUnreportedCopy(copies, stores[storeName].format.key);
    if (copyKey === undefined) continue;
    return {
      title: t(`storage.damaged.${storeName}.title`),
      message: t(`storage.damaged.${storeName}.message`),
      onDismiss: () => stores.damagedCopies.closeNotice(copyKey),
    };
  }
  return null;
}
