import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function Surface({ style, ...viewProps }: ViewProps): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, boxShadow: `0 3px 14px ${palette.shadow}` };
  return <View style={[styles.surface, colors, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  surface: { borderRadius: RADIUS.group, padding: SPACING.lg },
});
