import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  isInForeground: () => boolean;
  /** Calls listener when the app enters or leaves the foreground. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
}
