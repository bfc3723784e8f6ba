import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { TapTarget } from '@/components/TapTarget';
import { joinLabel } from '@/i18n/joinText';
import { SPACING } from '@/theme/metrics';

export interface StepperControl {
  label: string;
  /** undefined disables the control. */
  onPress: (() => void) | undefined;
}

interface Props {
  title: string;
  subtitle: string;
  previous: StepperControl;
  next: StepperControl;
  picker: StepperControl;
}

export function DateStepper({ title, subtitle, previous, next, picker }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton icon="chevron-back" appearance="surface" {...previous} />
      <TapTarget
        role="button"
        aria-label={joinLabel([title, subtitle, picker.label])}
        onPress={picker.onPress}
        style={styles.picker}
      >
        <View style={styles.titleRow}>
          <AppText variant="compactLabel" color="green" isCentered>
            {title}
          </AppText>
          <Icon name="chevron-down" size={14} />
        </View>
        <AppText variant="rowCaption" color="secondaryText" isCentered>
          {subtitle}
        </AppText>
      </TapTarget>
      <IconButton icon="chevron-forward" appearance="surface" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  picker: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
