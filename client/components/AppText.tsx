import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useLocalizer } from '@/i18n/localizerContext';
import type { ColorToken } from '@/theme/palettes';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactNode {
  const palette = usePalette();
  const { textDirection } = useLocalizer();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxFontScale}
      style={[
        styles.text,
        TEXT_VARIANTS[variant].style,
        { color: palette[color], writingDirection: textDirection },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
