import type { Coordinates } from '@/lib/coordinates';
import { calculateGeomagneticField } from '@/lib/qibla/geomagneticField';
import type { Clock } from '@/services/Clock';
import type { CompassSensor } from '@/services/CompassSensor';

import { createFlatSample } from './FakeCompassSensor';

const SAMPLE_INTERVAL_MS = 50;
const SWEEP_DEGREES_PER_SAMPLE = 0.5;

/** heading is a number of degrees, "none" for a phone without a compass, or null for a sweep. */
export function createPreviewCompass(
  heading: string | null,
  coordinates: Coordinates,
  clock: Clock,
): CompassSensor {
  return {
    subscribeToSamples(onSample, onUnavailable) {
      const field = calculateGeomagneticField(coordinates, clock.getNow());
      let sweepDegrees = 0;
      const interval = setInterval(() => {
        sweepDegrees += SWEEP_DEGREES_PER_SAMPLE;
        if (heading === 'none') onUnavailable();
        else onSample(createFlatSample(Number(heading ?? sweepDegrees), field));
      }, SAMPLE_INTERVAL_MS);
      return () => clearInterval(interval);
    },
  };
}
