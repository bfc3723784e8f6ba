import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

const APPEARANCES = {
  primary: { background: 'button', border: 'button', foreground: 'onGreen' },
  secondary: { background: 'greenTint', border: 'green', foreground: 'green' },
  danger: { background: 'danger', border: 'danger', foreground: 'surface' },
} as const;

interface Props {
  label: string;
  icon?: IconName;
  appearance?: keyof typeof APPEARANCES;
  /** A compact button is as wide as its label. */
  isCompact?: boolean;
  onPress: () => void;
}

export function TextButton({
  label,
  icon,
  appearance = 'primary',
  isCompact,
  onPress,
}: Props): ReactNode {
  const palette = usePalette();
  const { background, border, foreground } = APPEARANCES[appearance];
  const colors = { backgroundColor: palette[background], borderColor: palette[border] };
  return (
    <TapTarget
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, colors]}
    >
      {icon && <Icon name={icon} color={foreground} size={20} />}
      <AppText variant="label" color={foreground} isCentered>
        {label}
      </AppText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  compact: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: SPACING.xs },
});
