import type { ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';

import { useLocalizer } from '@/i18n/localizerContext';
import type { ColorToken } from '@/theme/palettes';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
}

function getIosCenteringStyle(variant: TextVariant): TextStyle {
  const { iosOffset, maxFontScale } = TEXT_VARIANTS[variant];
  return { top: iosOffset * Math.min(PixelRatio.getFontScale(), maxFontScale) };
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
        Platform.OS === 'ios' && getIosCenteringStyle(variant),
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
