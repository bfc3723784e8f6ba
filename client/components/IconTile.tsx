import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, size = 36, isRound }: Props): ReactNode {
  const palette = usePalette();
  const borderRadius = isRound ? RADIUS.round : RADIUS.tile;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: palette.greenTint },
      ]}
    >
      <Icon name={icon} size={Math.max(20, size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
