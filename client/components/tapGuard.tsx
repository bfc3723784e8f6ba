import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

// When a tap replaces the controls on screen, the second tap of a double tap would press a
// control that the member has not seen. The guard discards taps for a moment after such a change.

const GUARD_DURATION_MS = 400;

const StartGuardContext = createContext<() => void>(() => undefined);
const IsGuardActiveContext = createContext(false);

export function TapGuardProvider({ children }: { children: ReactNode }): ReactNode {
  const [requestCount, setRequestCount] = useState(0);
  const startGuard = useCallback(() => setRequestCount((count) => count + 1), []);

  useEffect(() => {
    if (requestCount === 0) return undefined;
    const timeout = setTimeout(() => setRequestCount(0), GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [requestCount]);

  return (
    <StartGuardContext value={startGuard}>
      <IsGuardActiveContext value={requestCount > 0}>
        {children}
        <TapGuardOverlay />
      </IsGuardActiveContext>
    </StartGuardContext>
  );
}

/** A Modal is a separate window, so it needs an overlay of its own. */
export function TapGuardOverlay(): ReactNode {
  return use(IsGuardActiveContext) && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Starts the guard when the calling component mounts or unmounts, and when contentKey changes. */
export function useTapGuard(contentKey?: string | boolean): void {
  const startGuard = use(StartGuardContext);
  useLayoutEffect(() => {
    startGuard();
    return startGuard;
  }, [startGuard, contentKey]);
}
