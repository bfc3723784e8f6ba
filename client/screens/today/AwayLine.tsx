import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TapTarget } from '@/components/TapTarget';
import { useIsAway } from '@/hooks/useIsAway';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

/** Tells a member who is away whose times Today shows, and opens the local times. */
export function AwayLine(): ReactNode {
  const navigation = useNavigation();
  const { city } = useRuntime().config;
  const palette = usePalette();
  const { t, isolateText } = useLocalizer();
  const isAway = useIsAway();
  if (!isAway) return null;

  // Every language puts the city last, so an ellipsis shortens only its name.
  const label = t('travel.awayLine', { city: isolateText(city) });
  return (
    <TapTarget
      role="button"
      aria-label={label}
      accessibilityHint={t('travel.title')}
      onPress={() => navigation.navigate('LocalTimes')}
      style={[styles.line, { backgroundColor: palette.goldTint }]}
    >
      <Icon name="airplane-outline" color="text" size={18} />
      <AppText variant="compactLabel" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" color="text" size={16} />
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.row,
  },
  label: { flex: 1 },
});
