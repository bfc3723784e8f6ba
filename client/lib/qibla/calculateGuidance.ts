import { calculateTurnDegrees } from '@/lib/angles';

import type { HeadingEstimate } from './headingEstimate';

export type CompassAccuracy = 'high' | 'medium' | 'low';

export interface Guidance {
  accuracy: CompassAccuracy;
  /** "uncertain" replaces "aligned" while the accuracy is low. */
  hint: 'left' | 'right' | 'aligned' | 'uncertain';
}

const HIGH_ACCURACY_MAX_ERROR_DEGREES = 15;
const MEDIUM_ACCURACY_MAX_ERROR_DEGREES = 30;
// The two thresholds differ, so that a hand's tremor does not repeat the haptic.
const ALIGNMENT_START_DEGREES = 3;
const ALIGNMENT_END_DEGREES = 6;

function getAccuracy(errorDegrees: number): CompassAccuracy {
  if (errorDegrees <= HIGH_ACCURACY_MAX_ERROR_DEGREES) return 'high';
  return errorDegrees <= MEDIUM_ACCURACY_MAX_ERROR_DEGREES ? 'medium' : 'low';
}

export function calculateGuidance(
  previous: Guidance | null,
  { headingDegrees, errorDegrees }: HeadingEstimate,
  bearingDegrees: number,
): Guidance {
  const accuracy = getAccuracy(errorDegrees);
  const turnDegrees = calculateTurnDegrees(headingDegrees, bearingDegrees);
  const wasOnTarget = previous?.hint === 'aligned' || previous?.hint === 'uncertain';
  const toleranceDegrees = wasOnTarget ? ALIGNMENT_END_DEGREES : ALIGNMENT_START_DEGREES;
  if (Math.abs(turnDegrees) > toleranceDegrees) {
    return { accuracy, hint: turnDegrees < 0 ? 'left' : 'right' };
  }
  return { accuracy, hint: accuracy === 'low' ? 'uncertain' : 'aligned' };
}
