export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the shortest turn in [-180, 180); clockwise is positive. */
export function calculateTurnDegrees(fromDegrees: number, toDegrees: number): number {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}
