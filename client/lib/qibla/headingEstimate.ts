import { calculateTurnDegrees, convertToDegrees, convertToRadians } from '@/lib/angles';

import { calculateMeasurement, type CompassSample } from './compassSample';
import type { FieldStrength, GeomagneticField } from './geomagneticField';

export interface HeadingEstimate {
  /** Low-pass filtered, from true north. It is not normalised, so it is continuous at 360°. */
  headingDegrees: number;
  /** expo-sensors reports no calibration level, so the error is estimated from the samples. */
  errorDegrees: number;
  lastRawDegrees: number;
  lastStepDegrees: number;
}

const HEADING_SMOOTHING_FACTOR = 0.2;
const ERROR_SMOOTHING_FACTOR = 0.1;
// Near the vertical the phone's top points at the sky, and past it the heading reverses.
const MAX_TILT_DEGREES = 80;
const OVERTILT_ERROR_DEGREES = 180;

// The part of a disturbance that turns the heading cannot be observed. It is assumed to be as
// large as the observable part, which changes the field's strength and inclination.
function calculateFieldErrorDegrees(measured: FieldStrength, expected: FieldStrength): number {
  const disturbanceMicrotesla = Math.hypot(
    measured.horizontalMicrotesla - expected.horizontalMicrotesla,
    measured.downwardMicrotesla - expected.downwardMicrotesla,
  );
  return convertToDegrees(Math.atan2(disturbanceMicrotesla, expected.horizontalMicrotesla));
}

/** Returns null if sample has no horizontal field. An uncalibrated iPhone reports (0, 0, 0). */
export function calculateHeadingEstimate(
  previous: HeadingEstimate | null,
  sample: CompassSample,
  field: GeomagneticField,
): HeadingEstimate | null {
  const measurement = calculateMeasurement(sample);
  if (measurement.horizontalMicrotesla === 0) return null;

  const rawDegrees = measurement.magneticHeadingDegrees + field.declinationDegrees;
  const isOvertilted = sample.up.z < Math.cos(convertToRadians(MAX_TILT_DEGREES));
  const biasDegrees = isOvertilted
    ? OVERTILT_ERROR_DEGREES
    : calculateFieldErrorDegrees(measurement, field);
  if (!previous) {
    return {
      headingDegrees: rawDegrees,
      errorDegrees: biasDegrees,
      lastRawDegrees: rawDegrees,
      lastStepDegrees: 0,
    };
  }

  // A steady turn has equal steps, so only the change between steps counts as jitter.
  const stepDegrees = calculateTurnDegrees(previous.lastRawDegrees, rawDegrees);
  const jitterDegrees = Math.abs(stepDegrees - previous.lastStepDegrees) / 2;
  const headingChange = calculateTurnDegrees(previous.headingDegrees, rawDegrees);
  const errorChange = Math.hypot(biasDegrees, jitterDegrees) - previous.errorDegrees;
  return {
    headingDegrees: previous.headingDegrees + HEADING_SMOOTHING_FACTOR * headingChange,
    errorDegrees: previous.errorDegrees + ERROR_SMOOTHING_FACTOR * errorChange,
    lastRawDegrees: rawDegrees,
    lastStepDegrees: stepDegrees,
  };
}
