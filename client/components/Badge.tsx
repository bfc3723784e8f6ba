import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';

const TONES = {
  green: { background: 'greenTint', foreground: 'green' },
  gold: { background: 'gold', foreground: 'onGold' },
  danger: { background: 'danger', foreground: 'surface' },
} as const;

export type BadgeTone = keyof typeof TONES;

interface Props {
  label: string;
  tone: BadgeTone;
}

export function Badge({ label, tone }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[TONES[tone].background] }]}>
      <AppText variant="badge" color={TONES[tone].foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACING.sm, borderRadius: RADIUS.tile },
});
