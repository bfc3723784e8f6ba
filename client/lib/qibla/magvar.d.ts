declare module 'magvar' {
  /** declination is in degrees; h (horizontal) and z (downward) are in nanotesla. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; h: number; z: number };
}
