import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLocalizer } from '@/i18n/localizerContext';
import { padNumber } from '@/lib/text';
import { countUnitsUntil, SECOND_MS, splitSeconds } from '@/lib/time/durations';
import { LEFT_TO_RIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

const UNITS = ['hours', 'minutes', 'seconds'] as const;
// Cairo's Arabic-Indic digits differ in width, so the boxes have a fixed one.
const BOX_WIDTH = 44;
const SEPARATOR_WIDTH = 12;

interface Props {
  target: Date;
}

export function PrayerCountdown({ target }: Props): ReactNode {
  return (
    <View style={LEFT_TO_RIGHT}>
      <CountdownDigits target={target} />
      <UnitLabels />
    </View>
  );
}

function CountdownDigits({ target }: Props): ReactNode {
  const { t } = useLocalizer();
  const now = useCurrentTime(SECOND_MS);
  const { hours, minutes, seconds } = splitSeconds(countUnitsUntil(target, now, SECOND_MS));

  // The label omits the seconds and is no live region, so it never interrupts a screen reader.
  return (
    <View
      accessible
      role="timer"
      aria-label={t('today.timeLeft', {
        hours: t('today.hoursLeft', { count: hours }),
        minutes: t('today.minutesLeft', { count: minutes }),
      })}
      style={styles.boxes}
    >
      <DigitBox value={hours} />
      <Separator />
      <DigitBox value={minutes} />
      <Separator />
      <DigitBox value={seconds} />
    </View>
  );
}

function DigitBox({ value }: { value: number }): ReactNode {
  const palette = usePalette();
  const { formatDigits } = useLocalizer();
  const { fontScale } = useWindowDimensions();
  const minWidth = BOX_WIDTH * Math.min(fontScale, TEXT_VARIANTS.countdown.maxFontScale);
  return (
    <View aria-hidden style={[styles.box, { minWidth, backgroundColor: palette.greenTint }]}>
      <AppText variant="countdown" isCentered>
        {formatDigits(padNumber(value))}
      </AppText>
    </View>
  );
}

function Separator(): ReactNode {
  return (
    <AppText variant="countdown" color="secondaryText" isCentered style={styles.separator}>
      :
    </AppText>
  );
}

function UnitLabels(): ReactNode {
  const { t } = useLocalizer();
  return (
    <View aria-hidden style={styles.labels}>
      {UNITS.map((unit) => (
        <AppText
          key={unit}
          variant="cellCaption"
          color="secondaryText"
          isCentered
          style={styles.label}
        >
          {t(`today.${unit}`)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', marginTop: SPACING.xs },
  box: { paddingHorizontal: 6, borderRadius: RADIUS.box },
  separator: { width: SEPARATOR_WIDTH },
  labels: { flexDirection: 'row', gap: SEPARATOR_WIDTH },
  label: { flex: 1 },
});
