import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface ListItemContent {
  icon?: IconName;
  label: string;
  subtitle?: string;
}

interface Props extends ListItemContent {
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function ListItem({ icon, label, subtitle, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 13 },
  texts: { flex: 1 },
});
