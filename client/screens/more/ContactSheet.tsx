import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { LinkItem } from '@/components/LinkItem';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useHandoff } from '@/hooks/useHandoff';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';

interface Props {
  onClose: () => void;
}

export function ContactSheet({ onClose }: Props): ReactNode {
  const { config } = useRuntime();
  const { t, isolateText } = useLocalizer();
  const { failureNotice, openLink } = useHandoff();
  const channels = [
    { kind: 'phone', icon: 'call-outline', value: config.contactPhone },
    { kind: 'email', icon: 'mail-outline', value: config.contactEmail },
    { kind: 'messaging', icon: 'chatbubble-ellipses-outline', value: config.contactMessagingUrl },
  ] as const;

  return (
    <BottomSheet title={t('more.contact')} onClose={onClose}>
      {failureNotice && <NoticeBanner {...failureNotice} />}
      <View>
        {channels.map(
          ({ kind, icon, value }) =>
            value !== undefined && (
              <LinkItem
                key={kind}
                icon={icon}
                label={t(`more.${kind}`)}
                subtitle={isolateText(value)}
                onPress={() => openLink({ kind, value })}
              />
            ),
        )}
      </View>
    </BottomSheet>
  );
}
