import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/metrics';

interface Props extends Omit<PressableProps, 'style'> {
  role: Role;
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a role and a label, and shows that it is pressed. */
export function TapTarget({ style, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.65 },
});
