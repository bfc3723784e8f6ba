import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useLayoutDirection } from '@/i18n/localizerContext';
import type { ColorToken } from '@/theme/palettes';
import { usePalette } from '@/theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

const RIGHT_TO_LEFT_NAMES: Partial<Record<IconName, IconName>> = {
  'chevron-back': 'chevron-forward',
  'chevron-forward': 'chevron-back',
};

/** An icon is decorative: the control around it carries the accessibility label. */
export function Icon({ name, color = 'green', size = 22 }: Props): ReactNode {
  const palette = usePalette();
  const mirroredName = useLayoutDirection() === 'rtl' ? RIGHT_TO_LEFT_NAMES[name] : undefined;
  return <Ionicons aria-hidden name={mirroredName ?? name} color={palette[color]} size={size} />;
}
