import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

/**
 * While this is false every reminder shows as off, although the stored choices are kept.
 * It is true until the permission has been read, so the bells do not flicker at launch.
 */
export function useCanNotify(): boolean {
  const { reminders } = useRuntime();
  return useStore(
    reminders.status,
    ({ permission }) => permission === 'granted' || permission === null,
  );
}
