import { convertToDegrees } from '@/lib/angles';

import type { FieldStrength } from './geomagneticField';

/** In the phone's axes: x to the right, y to the top, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface CompassSample {
  /** In microtesla. */
  magneticField: Vector;
  /** A unit vector that points away from the ground. */
  up: Vector;
}

export interface CompassMeasurement extends FieldStrength {
  /** The direction of the phone's top, clockwise from magnetic north. */
  magneticHeadingDegrees: number;
}

function calculateCrossProduct(left: Vector, right: Vector): Vector {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}

/** At rest, Android's accelerometer points up and iOS's points down. */
export function calculateUpVector({ x, y, z }: Vector, platform: string): Vector {
  const scale = (platform === 'ios' ? -1 : 1) / (Math.hypot(x, y, z) || 1);
  return { x: x * scale, y: y * scale, z: z * scale };
}

/** The result does not depend on how the phone is tilted. */
export function calculateMeasurement({ magneticField, up }: CompassSample): CompassMeasurement {
  const east = calculateCrossProduct(magneticField, up);
  const north = calculateCrossProduct(up, east);
  return {
    magneticHeadingDegrees: convertToDegrees(Math.atan2(east.y, north.y)),
    horizontalMicrotesla: Math.hypot(east.x, east.y, east.z),
    downwardMicrotesla: -(magneticField.x * up.x + magneticField.y * up.y + magneticField.z * up.z),
  };
}
