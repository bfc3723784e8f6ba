import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { LinkItem } from '@/components/LinkItem';
import { ListGroup } from '@/components/ListGroup';
import { PinnedNotice } from '@/components/PinnedNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollContent } from '@/components/ScrollContent';
import { useHandoff } from '@/hooks/useHandoff';
import { useReminderNotice } from '@/hooks/useReminderNotice';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';

import { BackupGroup } from './backup/BackupGroup';
import { BankTransferItem } from './BankTransferItem';
import { IdentityBanner } from './IdentityBanner';
import { PreferencesGroup } from './PreferencesGroup';
import { QuickActions } from './QuickActions';
import { ReminderSettingsGroup } from './ReminderSettingsGroup';

export function MoreTabScreen(): ReactNode {
  const navigation = useNavigation();
  const { config, appVersion } = useRuntime();
  const { t, isolateText } = useLocalizer();
  const { failureNotice, openLink } = useHandoff();
  const reminderNotice = useReminderNotice();
  return (
    <ScreenFrame title={t('tabs.more')}>
      <ScrollContent>
        <IdentityBanner title={isolateText(config.name)} subtitle={isolateText(config.address)} />
        <QuickActions onOpenLink={openLink} />
        {config.bankAccount && (
          <ListGroup>
            <BankTransferItem bankAccount={config.bankAccount} />
          </ListGroup>
        )}
        <ReminderSettingsGroup />
        <AfterFirstFrame>
          <PreferencesGroup />
          <BackupGroup />
          <ListGroup title={t('about.section')}>
            <LinkItem
              icon="information-circle-outline"
              label={t('about.title')}
              subtitle={t('about.version', { version: appVersion })}
              onPress={() => navigation.navigate('AppInfo')}
            />
          </ListGroup>
        </AfterFirstFrame>
      </ScrollContent>
      <PinnedNotice notice={failureNotice ?? reminderNotice} />
    </ScreenFrame>
  );
}
