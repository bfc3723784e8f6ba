import { getPosition } from 'suncalc';

import { convertToDegrees, convertToRadians } from '@/lib/angles';
import type { Coordinates } from '@/lib/coordinates';
import { SECOND_MS } from '@/lib/time/durations';

import type { Night, SolarDay } from './solarDay';

// Fajr, Asr and Isha are found by bisection on the sun's altitude. adhan's results for them use
// the declination at 00:00 UTC, so its Asr is up to 4 minutes off in Alaska, and it misjudges the
// first and last nights on which a twilight angle is reached.

export type AsrFactor = 1 | 2;

// suncalc adds this refraction to every altitude below the horizon.
const HORIZON_REFRACTION_DEGREES = 0.484;
const PRECISION_MS = 4 * SECOND_MS;

/** Returns the geometric altitude: suncalc's apparent one minus refraction (Bennett's formula). */
function calculateAltitudeDegrees({ latitude, longitude }: Coordinates, epochMs: number): number {
  const { altitude } = getPosition(new Date(epochMs), latitude, longitude);
  const clamped = Math.max(altitude, HORIZON_REFRACTION_DEGREES);
  const refractionArcMinutes = 1 / Math.tan(convertToRadians(clamped + 7.31 / (clamped + 4.4)));
  return altitude - refractionArcMinutes / 60;
}

/** The sun must be above altitudeDegrees at bounds.aboveMs, and below it at bounds.belowMs. */
function calculateCrossingMs(
  coordinates: Coordinates,
  altitudeDegrees: number,
  bounds: { aboveMs: number; belowMs: number },
): number {
  let { aboveMs, belowMs } = bounds;
  while (Math.abs(belowMs - aboveMs) > PRECISION_MS) {
    const middleMs = (aboveMs + belowMs) / 2;
    if (calculateAltitudeDegrees(coordinates, middleMs) > altitudeDegrees) aboveMs = middleMs;
    else belowMs = middleMs;
  }
  return (aboveMs + belowMs) / 2;
}

export function getSolarMidnightMs(night: Night): number {
  return (night.sunsetMs + night.sunriseMs) / 2;
}

/** Returns null when the sun's altitude never reaches -angleDegrees during night. */
export function findTwilightMs(
  coordinates: Coordinates,
  night: Night,
  twilight: 'dawn' | 'dusk',
  angleDegrees: number,
): number | null {
  const aboveMs = twilight === 'dawn' ? night.sunriseMs : night.sunsetMs;
  const belowMs = getSolarMidnightMs(night);
  const isReached = calculateAltitudeDegrees(coordinates, belowMs) <= -angleDegrees;
  return isReached ? calculateCrossingMs(coordinates, -angleDegrees, { aboveMs, belowMs }) : null;
}

/** Asr starts when an object's shadow is asrFactor times its height plus its noon shadow. */
export function calculateAsrMs(
  coordinates: Coordinates,
  { noonMs, sunsetMs }: SolarDay,
  asrFactor: AsrFactor,
): number {
  const noonShadow = 1 / Math.tan(convertToRadians(calculateAltitudeDegrees(coordinates, noonMs)));
  const altitudeDegrees = convertToDegrees(Math.atan(1 / (asrFactor + noonShadow)));
  return calculateCrossingMs(coordinates, altitudeDegrees, { aboveMs: noonMs, belowMs: sunsetMs });
}
