import { useCallback, useSyncExternalStore } from 'react';

import { combineSubscriptions, type Unsubscribe } from '@/services/Unsubscribe';

/** Like useStore, for a value that depends on several stores. getValue must return a primitive. */
export function useCombinedStores<Value>(
  stores: { subscribe: (listener: () => void) => Unsubscribe }[],
  getValue: () => Value,
): Value {
  const subscribeToStores = useCallback(
    (listener: () => void) =>
      combineSubscriptions(stores.map((store) => store.subscribe(listener))),
    [stores],
  );
  return useSyncExternalStore(subscribeToStores, getValue);
}
