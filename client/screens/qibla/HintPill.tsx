import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useLocalizer } from '@/i18n/localizerContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

// Left and right are physical directions, so their icons are not mirrored in Arabic.
const HINT_ICONS = {
  left: 'arrow-undo-outline',
  right: 'arrow-redo-outline',
  aligned: 'checkmark-circle',
  uncertain: 'help-circle-outline',
  starting: 'compass-outline',
  uncalibrated: 'infinite-outline',
  unavailable: 'alert-circle-outline',
} as const;

interface Props {
  hint: keyof typeof HINT_ICONS;
}

export function HintPill({ hint }: Props): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();
  const isAligned = hint === 'aligned';
  return (
    <View
      style={[styles.pill, { backgroundColor: isAligned ? palette.highlight : palette.surface }]}
    >
      <Icon name={HINT_ICONS[hint]} color={isAligned ? 'onGreen' : 'green'} size={20} />
      <AppText variant="label" color={isAligned ? 'onGreen' : 'text'}>
        {t(`qibla.hints.${hint}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.card,
  },
});
