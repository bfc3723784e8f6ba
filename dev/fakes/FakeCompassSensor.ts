import { convertToRadians } from '@/lib/angles';
import type { CompassSample } from '@/lib/qibla/compassSample';
import type { GeomagneticField } from '@/lib/qibla/geomagneticField';
import type { CompassSensor } from '@/services/CompassSensor';
import type { Unsubscribe } from '@/services/Unsubscribe';

import { Emitter } from './Emitter';

/** Returns what a phone measures in field when it lies flat with its top at headingDegrees. */
export function createFlatSample(headingDegrees: number, field: GeomagneticField): CompassSample {
  const radians = convertToRadians(headingDegrees - field.declinationDegrees);
  return {
    up: { x: 0, y: 0, z: 1 },
    magneticField: {
      x: -field.horizontalMicrotesla * Math.sin(radians),
      y: field.horizontalMicrotesla * Math.cos(radians),
      z: -field.downwardMicrotesla,
    },
  };
}

export class FakeCompassSensor implements CompassSensor {
  isAvailable = true;
  readonly samples = new Emitter<CompassSample>();

  subscribeToSamples(
    onSample: (sample: CompassSample) => void,
    onUnavailable: () => void,
  ): Unsubscribe {
    if (!this.isAvailable) onUnavailable();
    return this.samples.addListener(onSample);
  }
}
