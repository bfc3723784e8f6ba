import type { ReactNode } from 'react';

import { LinkItem } from '@/components/LinkItem';
import { useLocalizer } from '@/i18n/localizerContext';
import type { EventLink } from '@/lib/events/eventLinks';
import { truncateText } from '@/lib/events/truncateText';

interface Props {
  link: EventLink;
  onPress: () => void;
}

const MAX_PATH_LENGTH = 40;

/** The path distinguishes two links to one host. */
export function EventLinkItem({ link: { host, path }, onPress }: Props): ReactNode {
  const { t, isolateText } = useLocalizer();
  return (
    <LinkItem
      icon="link-outline"
      label={t('events.openLink', { host: isolateText(host) })}
      subtitle={path === '' ? undefined : isolateText(truncateText(path, MAX_PATH_LENGTH))}
      onPress={onPress}
    />
  );
}
