import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useLayoutDirection } from '@/i18n/localizerContext';
import iconGlyphs from '@/theme/iconGlyphs.json';
import type { ColorToken } from '@/theme/palettes';
import { FONT_FAMILY } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

/** `npm run font:build -- <name>` adds an icon of Ionicons. */
export type IconName = keyof typeof iconGlyphs;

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
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { color: palette[color], fontSize: size }]}
    >
      {String.fromCodePoint(iconGlyphs[mirroredName ?? name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: FONT_FAMILY.icons, userSelect: 'none' },
});
