import type { ReactNode } from 'react';

import { joinLabel } from '@/i18n/joinText';

import { Icon } from './Icon';
import { ListItem, type ListItemContent } from './ListItem';
import { TapTarget } from './TapTarget';

interface Props extends ListItemContent {
  onPress: () => void;
}

export function LinkItem({ onPress, ...content }: Props): ReactNode {
  return (
    <TapTarget
      role="button"
      aria-label={joinLabel([content.label, content.subtitle])}
      onPress={onPress}
    >
      <ListItem {...content}>
        <Icon name="chevron-forward" color="secondaryText" size={18} />
      </ListItem>
    </TapTarget>
  );
}
