import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  caption: string | null;
}

/** A gold line that says what is special about the date in view. */
export function InfoBanner({ icon, title, caption }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.banner, { backgroundColor: palette.gold }]}>
      <View style={styles.title}>
        <Icon name={icon} color="onGold" size={16} />
        <AppText variant="section" color="onGold" isCentered>
          {title}
        </AppText>
      </View>
      {caption !== null && (
        <AppText variant="rowCaption" color="onGold" isCentered>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.row,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
});
