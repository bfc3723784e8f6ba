import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocalizer } from '@/i18n/localizerContext';
import type { Coordinates } from '@/lib/coordinates';
import { calculateGuidance, type Guidance } from '@/lib/qibla/calculateGuidance';
import type { CompassSample } from '@/lib/qibla/compassSample';
import { calculateGeomagneticField } from '@/lib/qibla/geomagneticField';
import { calculateHeadingEstimate, type HeadingEstimate } from '@/lib/qibla/headingEstimate';

export type CompassState = Guidance | 'starting' | 'uncalibrated' | 'unavailable';

interface Compass {
  headingDegrees: SharedValue<number>;
  state: CompassState;
}

// Interpolates between two samples.
const DIAL_TIMING = { duration: 80, easing: Easing.linear };

/** A sample moves headingDegrees; it causes a render only if the hint or the accuracy changes. */
export function useCompassGuidance(coordinates: Coordinates, bearingDegrees: number): Compass {
  const { clock, compassSensor, haptics } = useRuntime().services;
  const { t } = useLocalizer();
  const isActive = useIsScreenActive();
  const headingDegrees = useSharedValue(0);
  const [state, setState] = useState<CompassState>('starting');

  const announceHint = useEffectEvent((hint: Guidance['hint'] | 'uncalibrated') => {
    if (hint === 'aligned') haptics.playLightImpact();
    AccessibilityInfo.announceForAccessibility(t(`qibla.hints.${hint}`));
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const field = calculateGeomagneticField(coordinates, clock.getNow());
    let previousEstimate: HeadingEstimate | null = null;
    let previousGuidance: Guidance | null = null;
    let isCalibrated = true;

    function resetGuidance(): void {
      announceHint('uncalibrated');
      setState('uncalibrated');
      previousEstimate = null;
      previousGuidance = null;
    }

    function updateGuidance(estimate: HeadingEstimate): void {
      const guidance = calculateGuidance(previousGuidance, estimate, bearingDegrees);
      const hasNewHint = guidance.hint !== previousGuidance?.hint;

      // The first heading is not animated: the last subscription's may be several turns away.
      headingDegrees.set(
        previousEstimate
          ? withTiming(estimate.headingDegrees, DIAL_TIMING)
          : estimate.headingDegrees,
      );
      if (hasNewHint) announceHint(guidance.hint);
      if (hasNewHint || guidance.accuracy !== previousGuidance?.accuracy) setState(guidance);
      previousEstimate = estimate;
      previousGuidance = guidance;
    }

    function handleSample(sample: CompassSample): void {
      const estimate = calculateHeadingEstimate(previousEstimate, sample, field);
      if (estimate) updateGuidance(estimate);
      else if (isCalibrated) resetGuidance();
      isCalibrated = estimate !== null;
    }

    return compassSensor.subscribeToSamples(handleSample, () => setState('unavailable'));
  }, [bearingDegrees, clock, compassSensor, coordinates, headingDegrees, isActive]);

  return { headingDegrees, state };
}
