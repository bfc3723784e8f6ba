import { createContext, type ReactNode, use, useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

// When a tap replaces the controls on screen, the second tap of a double tap would press a
// control that the member has not seen. The guard discards taps for a moment after such a change.

const GUARD_DURATION_MS = 400;

/** The store counts the changes since the guard became active, and is 0 while it is inactive. */
const TapGuardContext = createContext<StoreApi<number> | null>(null);

function useChangeCountStore(): StoreApi<number> {
  const store = use(TapGuardContext);
  if (!store) throw new Error('The tap guard requires a TapGuardProvider');
  return store;
}

export function TapGuardProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore(() => 0));
  return (
    <TapGuardContext value={store}>
      {children}
      <TapGuardOverlay />
    </TapGuardContext>
  );
}

/** A Modal is a separate window, so it needs an overlay of its own. */
export function TapGuardOverlay(): ReactNode {
  const store = useChangeCountStore();
  const changeCount = useStore(store);

  useEffect(() => {
    if (changeCount === 0) return undefined;
    const timeout = setTimeout(() => store.setState(0), GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [changeCount, store]);

  return changeCount > 0 && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Starts the guard when the calling component mounts or unmounts, and when contentKey changes. */
export function useTapGuard(contentKey?: string | boolean): void {
  const store = useChangeCountStore();
  useLayoutEffect(() => {
    const startGuard = (): void => store.setState((changeCount) => changeCount + 1);
    startGuard();
    return startGuard;
  }, [store, contentKey]);
}
