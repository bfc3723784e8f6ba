import { useStore } from 'zustand';

import { findResumeDate } from '@/lib/reminders/reminderPause';
import type { IsoDate } from '@/lib/time/isoDate';
import { updateFields } from '@/stores/createPersistedStore';

import { useRuntime } from './useRuntime';
import { useToday } from './useToday';

interface ReminderPause {
  /** null unless the reminders are paused. */
  resumeDate: IsoDate | null;
  /** null ends the pause. */
  setResumeDate: (date: IsoDate | null) => void;
}

export function useReminderPause(): ReminderPause {
  const { services, stores } = useRuntime();
  const today = useToday();
  const pausedUntil = useStore(stores.reminderState, ({ data }) => data.pausedUntil);

  function setResumeDate(date: IsoDate | null): void {
    services.haptics.playLightImpact();
    void updateFields(stores.reminderState, { pausedUntil: date });
  }

  return { resumeDate: findResumeDate(pausedUntil, today), setResumeDate };
}
