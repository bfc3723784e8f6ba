import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { ListItem, type ListItemContent } from './ListItem';

interface Props extends ListItemContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A tap anywhere on the row toggles the switch. A screen reader operates the switch itself. */
export function SwitchItem({ isOn, onChange, ...content }: Props): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={styles.label}
      >
        <ListItem {...content} />
      </Pressable>
      <Switch
        accessible
        aria-label={content.label}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: palette.outline, true: palette.green }}
        ios_backgroundColor={palette.outline}
        thumbColor={palette.onGreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingEnd: SPACING.md },
});
