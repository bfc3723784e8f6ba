import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

const APPEARANCES = {
  surface: { background: 'surface', foreground: 'green', borderRadius: RADIUS.row },
  tinted: { background: 'greenTint', foreground: 'green', borderRadius: RADIUS.row },
  header: { background: 'headerButton', foreground: 'onGreen', borderRadius: RADIUS.round },
  quiet: { background: 'surface', foreground: 'secondaryText', borderRadius: RADIUS.round },
} as const;

interface Props {
  icon: IconName;
  label: string;
  appearance?: keyof typeof APPEARANCES;
  /** undefined disables the button. */
  onPress: (() => void) | undefined;
}

export function IconButton({ icon, label, appearance = 'tinted', onPress }: Props): ReactNode {
  const palette = usePalette();
  const { background, foreground, borderRadius } = APPEARANCES[appearance];
  return (
    <TapTarget
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: palette[background], borderRadius },
        !onPress && styles.disabled,
      ]}
    >
      <Icon name={icon} color={foreground} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
