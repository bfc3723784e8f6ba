import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { ListItem, type ListItemContent } from './ListItem';
import { TapTarget } from './TapTarget';

interface Props extends ListItemContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch; the track only shows its state. */
export function SwitchItem({ isOn, onChange, ...content }: Props): ReactNode {
  const palette = usePalette();
  return (
    <TapTarget
      role="switch"
      aria-label={content.label}
      aria-checked={isOn}
      accessibilityHint={content.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListItem {...content}>
        <View
          style={[
            styles.track,
            isOn && styles.trackOn,
            { backgroundColor: isOn ? palette.green : palette.outline },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: palette.onGreen }]} />
        </View>
      </ListItem>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: RADIUS.round },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round },
});
