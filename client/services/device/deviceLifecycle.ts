import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services/AppLifecycle';

export const deviceLifecycle: AppLifecycle = {
  // The screen is still visible in iOS's "inactive" state, for example under a permission prompt.
  isInForeground: () => AppState.currentState !== 'background',
  subscribeToChanges(listener) {
    // "inactive" also precedes suspension and termination, when no job should start.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener();
    });
    return () => subscription.remove();
  },
};
