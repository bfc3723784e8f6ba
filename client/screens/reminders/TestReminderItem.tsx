import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { LinkItem } from '@/components/LinkItem';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { getReminderChannel } from '@/services/ReminderScheduler';

export function TestReminderItem(): ReactNode {
  const { reminderPermission, reminderSchedule, services } = useRuntime();
  const { t } = useLocalizer();
  const [status, setStatus] = useState<'idle' | 'sent' | 'failed'>('idle');
  const isMuted = useStore(reminderPermission.status, ({ mutedChannels }) =>
    mutedChannels.includes(getReminderChannel('test')),
  );

  async function sendReminder(): Promise<void> {
    services.haptics.playLightImpact();
    const result = (await reminderSchedule.sendTestReminder()) ? 'sent' : 'failed';
    setStatus(result);
    AccessibilityInfo.announceForAccessibility(t(`reminders.test.${result}`));
  }

  return (
    <LinkItem
      icon="notifications-outline"
      label={t('reminders.test.label')}
      subtitle={t(isMuted ? 'reminders.mutedTitle' : `reminders.test.${status}`)}
      onPress={sendReminder}
    />
  );
}
