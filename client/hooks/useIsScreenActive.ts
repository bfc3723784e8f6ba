import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useRuntime().services;
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    lifecycle.subscribeToChanges,
    lifecycle.isInForeground,
  );
  return isFocused && isInForeground;
}
