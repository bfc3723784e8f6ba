import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { TapTarget } from '@/components/TapTarget';
import { useReminderSwitch } from '@/hooks/useReminderSwitch';
import { useLocalizer } from '@/i18n/localizerContext';
import type { PrayerKey } from '@/lib/prayer/prayerKeys';
import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface Props {
  prayer: PrayerKey;
  isHighlighted: boolean;
}

export function ReminderBell({ prayer, isHighlighted }: Props): ReactNode {
  const { t } = useLocalizer();
  const palette = usePalette();
  const { isOn, onChange } = useReminderSwitch(prayer);
  const offColor = isHighlighted ? 'onGreen' : 'secondaryText';

  return (
    <TapTarget
      role="switch"
      aria-label={t('today.reminderFor', { prayer: t(`prayers.${prayer}`) })}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.centered}
    >
      <View style={[styles.centered, styles.tile, isOn && { backgroundColor: palette.gold }]}>
        <Icon
          name={isOn ? 'notifications' : 'notifications-off-outline'}
          color={isOn ? 'onGold' : offColor}
          size={20}
        />
      </View>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  tile: { width: 36, height: 36, borderRadius: RADIUS.tile },
});
