import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { prayerRowStyles } from '@/components/prayerRowStyles';
import { TapTarget } from '@/components/TapTarget';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import type { PrayerOnDate } from '@/lib/prayer/prayerKeys';
import { usePalette } from '@/theme/usePalette';

import { usePrayerLog } from './usePrayerLog';

const APPEARANCES = {
  done: {
    background: 'highlight',
    text: 'onGreen',
    icon: 'checkmark-circle',
    iconColor: 'onGreen',
  },
  open: { background: 'surface', text: 'text', icon: 'ellipse-outline', iconColor: 'green' },
  future: {
    background: 'mutedSurface',
    text: 'secondaryText',
    icon: 'time-outline',
    iconColor: 'outline',
  },
} as const;

interface Props extends PrayerOnDate {
  label: string;
  time: Date;
  hasStarted: boolean;
}

export function PrayerCheckbox({ label, prayer, date, time, hasStarted }: Props): ReactNode {
  const { services, stores } = useRuntime();
  const { formatTimeOfDay } = useLocalizer();
  const palette = usePalette();
  const isDone = usePrayerLog(date).done[prayer];
  const appearance = isDone ? APPEARANCES.done : APPEARANCES[hasStarted ? 'open' : 'future'];

  function togglePrayer(): void {
    services.haptics.playLightImpact();
    void stores.prayerLogs.setPrayerDone({ date, prayer }, !isDone);
  }

  return (
    <TapTarget
      role="checkbox"
      aria-label={label}
      aria-checked={isDone}
      accessibilityHint={formatTimeOfDay(time)}
      disabled={!hasStarted && !isDone}
      onPress={togglePrayer}
      style={[prayerRowStyles.row, { backgroundColor: palette[appearance.background] }]}
    >
      <View style={prayerRowStyles.texts}>
        <AppText variant="name" color={appearance.text}>
          {label}
        </AppText>
        <AppText variant="time" color={appearance.text}>
          {formatTimeOfDay(time)}
        </AppText>
      </View>
      <Icon name={appearance.icon} color={appearance.iconColor} size={28} />
    </TapTarget>
  );
}
