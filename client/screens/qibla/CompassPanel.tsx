import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeTone } from '@/components/Badge';
import { useLocalizer } from '@/i18n/localizerContext';
import type { Coordinates } from '@/lib/coordinates';
import type { CompassAccuracy } from '@/lib/qibla/calculateGuidance';
import type { Qibla } from '@/lib/qibla/findQibla';
import { SPACING } from '@/theme/metrics';

import { HintPill } from './HintPill';
import { QiblaDial } from './QiblaDial';
import { useCompassGuidance } from './useCompassGuidance';

const ACCURACY_TONES: Record<CompassAccuracy, BadgeTone> = {
  high: 'green',
  medium: 'gold',
  low: 'danger',
};

interface Props {
  coordinates: Coordinates;
  qibla: Qibla;
}

export function CompassPanel({
  coordinates,
  qibla: { bearingDegrees, distanceKm },
}: Props): ReactNode {
  const { t, formatDecimal } = useLocalizer();
  const { headingDegrees, state } = useCompassGuidance(coordinates, bearingDegrees);
  const guidance = typeof state === 'string' ? null : state;
  const roundedDistanceKm = Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0));

  return (
    <View style={styles.panel}>
      <HintPill hint={typeof state === 'string' ? state : state.hint} />
      {state !== 'unavailable' && (
        <QiblaDial
          headingDegrees={headingDegrees}
          bearingDegrees={bearingDegrees}
          hasHeading={guidance !== null}
          isAligned={guidance?.hint === 'aligned'}
        />
      )}
      <View accessible>
        <AppText variant="bearing" isCentered>
          {t('qibla.degrees', { degrees: Math.round(bearingDegrees) % 360 })}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered style={styles.bearingCaption}>
          {t('qibla.fromNorth')}
        </AppText>
      </View>
      <View style={styles.facts}>
        <AppText>{t('qibla.distance', { distance: formatDecimal(roundedDistanceKm) })}</AppText>
        {guidance && (
          <Badge
            tone={ACCURACY_TONES[guidance.accuracy]}
            label={t(`qibla.accuracy.${guidance.accuracy}`)}
          />
        )}
      </View>
      {guidance?.accuracy === 'low' && (
        <AppText color="danger" isCentered>
          {t('qibla.calibrate')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center' },
  bearingCaption: { marginTop: -SPACING.lg },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'stretch',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
