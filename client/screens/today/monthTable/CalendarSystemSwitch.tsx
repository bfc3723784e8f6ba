import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TapTarget } from '@/components/TapTarget';
import { useLocalizer } from '@/i18n/localizerContext';
import { CALENDAR_SYSTEMS, type CalendarSystem } from '@/lib/hijri/calendarMonth';
import { RADIUS, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  selectedSystem: CalendarSystem;
  onSelect: (system: CalendarSystem) => void;
}

export function CalendarSystemSwitch({ selectedSystem, onSelect }: Props): ReactNode {
  const palette = usePalette();
  const { t } = useLocalizer();
  return (
    <View
      role="radiogroup"
      aria-label={t('month.calendar')}
      style={[styles.track, { backgroundColor: palette.surface }]}
    >
      {CALENDAR_SYSTEMS.map((system) => {
        const isSelected = system === selectedSystem;
        const label = t(`month.systems.${system}`);
        return (
          <TapTarget
            key={system}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(system)}
            style={[
              styles.segment,
              { borderColor: palette.surface },
              isSelected && { backgroundColor: palette.gold },
            ]}
          >
            <AppText
              variant="cellStrong"
              color={isSelected ? 'onGold' : 'secondaryText'}
              isCentered
            >
              {label}
            </AppText>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.row },
  segment: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.row,
    borderWidth: SPACING.xs,
  },
});
