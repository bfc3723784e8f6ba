import { useStore } from 'zustand';

import { isReminderEnabled, type ReminderSubject } from '@/lib/reminders/reminderSettings';
import { isPermissionMissing } from '@/runtime/createReminderPermissionController';

import { useRuntime } from './useRuntime';

interface ReminderSwitch {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** Without the permission every reminder shows as off, although the stored choices are kept. */
export function useReminderSwitch(subject: ReminderSubject): ReminderSwitch {
  const { reminderPermission, services, stores } = useRuntime();
  const isEnabled = useStore(stores.reminderSettings, ({ data }) =>
    isReminderEnabled(data, subject),
  );
  const lacksPermission = useStore(reminderPermission.status, isPermissionMissing);

  function setEnabled(isOn: boolean): void {
    services.haptics.playLightImpact();
    void reminderPermission.setReminderEnabled(subject, isOn);
  }

  return { isOn: isEnabled && !lacksPermission, onChange: setEnabled };
}
