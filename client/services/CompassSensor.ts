import type { CompassSample } from '@/lib/qibla/compassSample';

import type { Unsubscribe } from './Unsubscribe';

export interface CompassSensor {
  /** The sensors run until the subscription ends. Samples may still follow onUnavailable. */
  subscribeToSamples(
    onSample: (sample: CompassSample) => void,
    onUnavailable: () => void,
  ): Unsubscribe;
}
