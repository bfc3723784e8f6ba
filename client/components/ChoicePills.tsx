import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

// The gap between two pills as a share of the narrowest container, rounded up.
const GAP_PERCENT = 3.5;

export interface ChoicePillsProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  /** A row holds fewer pills when their labels need the width. */
  columnCount?: number;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function ChoicePills<Value extends string | number>({
  label,
  values,
  selectedValue,
  columnCount = 1,
  formatValue,
  onSelect,
}: ChoicePillsProps<Value>): ReactNode {
  const palette = usePalette();
  const minWidth = `${(100 - GAP_PERCENT * (columnCount - 1)) / columnCount}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        const colors = isSelected
          ? { backgroundColor: palette.gold, borderColor: palette.gold }
          : { backgroundColor: palette.mutedSurface, borderColor: palette.divider };
        return (
          <TapTarget
            key={value}
            role="radio"
            aria-label={formatValue(value)}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.pill, colors, { minWidth }]}
          >
            <AppText
              variant={isSelected ? 'label' : 'body'}
              color={isSelected ? 'onGold' : 'text'}
              isCentered
            >
              {formatValue(value)}
            </AppText>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: 56,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.group,
    borderWidth: 1,
  },
});
