import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { calculateUpVector, type Vector } from '@/lib/qibla/compassSample';
import type { CompassSensor } from '@/services/CompassSensor';

const SAMPLE_INTERVAL_MS = 50;
const FIRST_SAMPLE_TIMEOUT_MS = 2000;

export const deviceCompassSensor: CompassSensor = {
  subscribeToSamples(onSample, onUnavailable) {
    // The timeout covers both a missing sensor and one that is available but never emits.
    const timeout = setTimeout(onUnavailable, FIRST_SAMPLE_TIMEOUT_MS);
    let up: Vector | undefined;

    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const accelerometerSubscription = Accelerometer.addListener((acceleration) => {
      up = calculateUpVector(acceleration, Platform.OS);
    });
    const magnetometerSubscription = Magnetometer.addListener((magneticField) => {
      if (!up) return;
      clearTimeout(timeout);
      onSample({ magneticField, up });
    });

    return () => {
      clearTimeout(timeout);
      accelerometerSubscription.remove();
      magnetometerSubscription.remove();
    };
  },
};
