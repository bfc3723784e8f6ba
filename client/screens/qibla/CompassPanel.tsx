import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, type BadgeTone } from '@/components/Badge';
import { useLocalizer } from '@/i18n/localizerContext';
import { normalizeDegrees } from '@/lib/angles';
import type { Coordinates } from '@/lib/coordinates';
import type { CompassAccuracy } from '@/lib/qibla/calculateGuidance';
import type { Qibla } from '@/lib/qibla/findQibla';
import { getCompassDirection } from '@/lib/qibla/getCompassDirection';
import { SPACING } from '@/theme/metrics';

import { HintPill } from './HintPill';
import { QiblaDial } from './QiblaDial';
import { useCompassGuidance } from './useCompassGuidance';

const ACCURACY_TONES: Record<CompassAccuracy, BadgeTone> = {
  high: 'green',
  medium: 'gold',
  low: 'danger',
};

// Shorter distances have one decimal place.
const MIN_INTEGER_DISTANCE_KM = 10;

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
  const roundedDistanceKm = Number(
    distanceKm.toFixed(distanceKm < MIN_INTEGER_DISTANCE_KM ? 1 : 0),
  );
  const degrees = normalizeDegrees(Math.round(bearingDegrees));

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
          {t('qibla.degrees', { degrees })}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered style={styles.bearingCaption}>
          {t('qibla.fromNorth')}
        </AppText>
        {state === 'unavailable' && (
          <AppText variant="title" color="green" isCentered>
            {t(`qibla.directions.${getCompassDirection(bearingDegrees)}`)}
          </AppText>
        )}
      </View>
      <View style={styles.facts}>
        <AppText isCentered>
          {t('qibla.distance', { distance: formatDecimal(roundedDistanceKm) })}
        </AppText>
        {guidance && (
          <Badge
            tone={ACCURACY_TONES[guidance.accuracy]}
            label={t(`qibla.accuracy.${guidance.accuracy}`)}
          />
        )}
      </View>
      {state === 'unavailable' && (
        <AppText color="secondaryText" isCentered style={styles.instruction}>
          {t('qibla.withoutCompass', { degrees })}
        </AppText>
      )}
      {(state === 'uncalibrated' || guidance?.accuracy === 'low') && (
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
  instruction: { marginTop: SPACING.md },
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
